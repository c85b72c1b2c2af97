import type { DemoCompany } from "./demoCompany";

export async function seedMedia(_company: DemoCompany): Promise<void> {}
