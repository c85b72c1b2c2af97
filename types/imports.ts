import type { Schemas } from "./records";

export type ImportTarget = "contacts" | "catalogItems" | "supplierArticles";
export type ImportReport = Schemas["ImportReport"];
export type ImportField = Schemas["ContactField"] | Schemas["CatalogField"];

/** The user's corrections to what the preview recognized. */
export type ImportOptions = Schemas["TableOptions"] & { supplierName?: string };
