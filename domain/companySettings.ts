import { buildUpdateWrite } from "./replication/changes";
import type { Company, Schemas } from "../types/records";
import type { WriteDraft } from "../types/replication";
import { pickChangedFields } from "../utils/collections";

export type Numbering = Pick<Company, "numberingYear" | "nextQuoteNo" | "nextInvoiceNo">;

/** Numbers restart each year, but the stored counters do so only when they are next written. */
export function getNumbering(company: Company, year: number): Numbering {
  const { numberingYear, nextQuoteNo, nextInvoiceNo } = company;
  return numberingYear >= year
    ? { numberingYear, nextQuoteNo, nextInvoiceNo }
    : { numberingYear: year, nextQuoteNo: 1, nextInvoiceNo: 1 };
}

/** Sends only the fields that differ, so that a number taken meanwhile is not set back. */
export function buildCompanyWrite(
  company: Company,
  fields: Schemas["CompanyUpdate"],
  year: number,
): WriteDraft {
  const numbering = getNumbering(company, year);
  const changes = pickChangedFields({ ...company, ...numbering }, fields);
  const derivedFields = { ...pickChangedFields(company, numbering), ...changes };
  return buildUpdateWrite("companies", company, changes, derivedFields);
}

/** "RE-2027-0001", as a preview of the number that the server assigns on finalising. */
export function formatDocumentNumber(prefix: string, year: number, counter: number): string {
  return `${prefix}-${year}-${String(counter).padStart(4, "0")}`;
}
