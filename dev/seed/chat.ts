import type { DemoCompany } from "./demoCompany";

export async function seedChat(_company: DemoCompany): Promise<void> {}
