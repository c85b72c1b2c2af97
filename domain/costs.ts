/** What a project has cost so far, and what was quoted for it. All amounts are net. */
import { calculateLineTotal, roundMoney, roundQuantity, sumDecimals, toDecimal } from "./money";
import { calculateWorkedMinutes } from "./time/duration";
import type { CalcDoc, TimeEntry, Usage } from "../types/records";
import { sortBy, sumBy } from "../utils/collections";

export const COST_CATEGORIES = ["labour", "material", "machine"] as const;

export type CostCategory = (typeof COST_CATEGORIES)[number];

export interface ProjectCosts {
  /** Of finished entries: a running timer counts once it has been stopped. */
  hours: string;
  amounts: Record<CostCategory, string>;
  total: string;
  /** Usages that the amounts leave out, because they have no price. */
  unpricedCount: number;
}

export function sumUsageCosts(usages: readonly Usage[], kind: Usage["kind"]): string {
  const usagesOfKind = usages.filter((usage) => usage.kind === kind);
  const totals = usagesOfKind.flatMap(({ qty, unitPrice }) =>
    unitPrice === null ? [] : calculateLineTotal({ qty, unitPrice }),
  );
  return roundMoney(sumDecimals(totals));
}

export function calculateProjectCosts(
  entries: readonly TimeEntry[],
  usages: readonly Usage[],
  hourlyRate: string | null,
): ProjectCosts {
  const minutes = sumBy(entries, (entry) =>
    entry.end === null ? 0 : calculateWorkedMinutes(entry, Date.parse(entry.end)),
  );
  const hours = roundQuantity(toDecimal(minutes).dividedBy(60));
  const amounts = {
    labour: calculateLineTotal({ qty: hours, unitPrice: hourlyRate ?? "0" }),
    material: sumUsageCosts(usages, "material"),
    machine: sumUsageCosts(usages, "machine"),
  };
  return {
    hours,
    amounts,
    total: roundMoney(sumDecimals(Object.values(amounts))),
    unpricedCount: usages.filter((usage) => usage.unitPrice === null).length,
  };
}

/**
 * Returns the sum of the accepted quotes, since a further one is a supplement. While none is
 * accepted, the latest undecided quote counts, since it replaces the earlier ones.
 */
export function calculateQuotedAmount(calcdocs: readonly CalcDoc[]): string | null {
  const quotes = calcdocs.filter(({ kind, status }) => kind === "quote" && status === "final");
  const acceptedQuotes = quotes.filter((quote) => quote.quoteDecision === "accepted");
  if (acceptedQuotes.length > 0) {
    return roundMoney(sumDecimals(acceptedQuotes.map((quote) => quote.net)));
  }
  const undecidedQuotes = quotes.filter((quote) => quote.quoteDecision === null);
  const oldestFirst = sortBy(undecidedQuotes, (quote) => `${quote.issueDate} ${quote.number}`);
  return oldestFirst.at(-1)?.net ?? null;
}

export function compareWithQuote(
  total: string,
  quotedAmount: string,
): { difference: string; isExceeded: boolean } {
  const remainder = toDecimal(quotedAmount).minus(total);
  return { difference: roundMoney(remainder.abs()), isExceeded: remainder.lessThan(0) };
}
