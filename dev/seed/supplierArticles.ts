import type { DemoCompany } from "./demoCompany";

export async function seedSupplierArticles(_company: DemoCompany): Promise<void> {}
