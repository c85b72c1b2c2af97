import type { DemoCompany } from "./demoCompany";

export async function seedSiteWork(_company: DemoCompany): Promise<void> {}
