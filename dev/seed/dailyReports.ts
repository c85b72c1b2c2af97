import type { DemoCompany } from "./demoCompany";

export async function seedDailyReports(_company: DemoCompany): Promise<void> {}
