import type { DemoCompany } from "./demoCompany";

export async function seedSurveying(_company: DemoCompany): Promise<void> {}
