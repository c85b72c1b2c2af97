import type { DemoCompany } from "./demoCompany";

export async function seedTimeEntries(_company: DemoCompany): Promise<void> {}
