import type { DemoCompany } from "./demoCompany";

export async function seedBilling(_company: DemoCompany): Promise<void> {}
