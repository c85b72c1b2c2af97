/** Probable mistakes that finalising would freeze. The server refuses only an overdue invoice. */
import type { CalcDoc, Company } from "../../types/records";

export type DraftWarning = "unpricedLines" | "expired" | "overdue" | "senderAddress" | "iban";

export function isUnpriced({ unitPrice }: { unitPrice: string }): boolean {
  return Number(unitPrice) === 0;
}

export function listDraftWarnings(draft: CalcDoc, company: Company, today: string): DraftWarning[] {
  const isQuote = draft.kind === "quote";
  const isPast = (date: string | null): boolean => date !== null && date < today;
  const warnings = [
    draft.lines.some(isUnpriced) && "unpricedLines",
    isQuote && isPast(draft.validUntil) && "expired",
    !isQuote && isPast(draft.dueDate) && "overdue",
    company.address === "" && "senderAddress",
    !isQuote && company.iban === "" && "iban",
  ] as const;
  return warnings.filter((warning) => warning !== false);
}
