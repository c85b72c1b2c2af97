import type { DemoCompany } from "./demoCompany";

export async function seedPlanning(_company: DemoCompany): Promise<void> {}
