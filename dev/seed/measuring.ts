import type { DemoCompany } from "./demoCompany";

export async function seedMeasuring(_company: DemoCompany): Promise<void> {}
