/** Where a document stands, given its payments and today's date. */
import { subtractAmount, sumAmounts } from "./totals";
import type { CalcDoc, Payment, Schemas } from "../../types/records";
import { groupBy, sortBy } from "../../utils/collections";
import { getLegalName } from "../contacts";

export type CalcDocSummary = Schemas["CalcDocSummary"];
export type CalcDocState =
  | "draft"
  | "pending"
  | "expired"
  | "accepted"
  | "declined"
  | "open"
  | "overdue"
  | "paid"
  | "overpaid"
  | "settled"
  | "cancelled";

type Standing = Pick<CalcDoc, "kind" | "status" | "invoiceType" | "cancelledById" | "settledById">;

/** True for a finalised invoice that no cancellation or final invoice supersedes. */
export function isEffectiveInvoice(calcDoc: Standing): boolean {
  return (
    calcDoc.kind === "invoice" &&
    calcDoc.status === "final" &&
    calcDoc.invoiceType !== "cancellation" &&
    !calcDoc.cancelledById &&
    !calcDoc.settledById
  );
}

export function isUnsettledProgressInvoice(calcDoc: Standing): boolean {
  return isEffectiveInvoice(calcDoc) && calcDoc.invoiceType === "progress";
}

function sumPayments(payments: readonly Payment[]): string {
  return sumAmounts(payments.map((payment) => payment.amount));
}

/** `payments` are those of `calcDoc`. */
export function summarizeCalcDoc(calcDoc: CalcDoc, payments: readonly Payment[]): CalcDocSummary {
  const buyerName = calcDoc.snapshot && getLegalName(calcDoc.snapshot.buyer);
  return { ...calcDoc, buyerName, paidAmount: sumPayments(payments) };
}

export function summarizeCalcDocs(
  calcDocs: readonly CalcDoc[],
  payments: readonly Payment[],
): CalcDocSummary[] {
  const paymentsById = groupBy(payments, (payment) => payment.calcdocId);
  return calcDocs.map((calcDoc) => summarizeCalcDoc(calcDoc, paymentsById.get(calcDoc.id) ?? []));
}

/** Orders drafts first, then by issue date, the newest first. */
export function sortSummaries(summaries: readonly CalcDocSummary[]): CalcDocSummary[] {
  const newestFirst = sortBy(summaries, ({ createdAt }) => -Date.parse(createdAt));
  return sortBy(newestFirst, ({ issueDate }) => (issueDate ? -Date.parse(issueDate) : -Infinity));
}

/** Returns what the customer still owes. A negative amount is owed to the customer. */
export function calculateOpenAmount(summary: CalcDocSummary): string {
  return isEffectiveInvoice(summary) && summary.amountDue !== null
    ? subtractAmount(summary.amountDue, summary.paidAmount)
    : "0.00";
}

/** A credit of one customer does not reduce what the others owe. */
export function sumOutstanding(summaries: readonly CalcDocSummary[]): string {
  return sumAmounts(summaries.map(calculateOpenAmount).filter((amount) => Number(amount) > 0));
}

/** Returns what a final invoice would deduct now, from cancelled progress invoices too. */
export function sumProgressPayments(
  calcDocs: readonly CalcDoc[],
  payments: readonly Payment[],
): string {
  const invoices = calcDocs.filter((item) => item.invoiceType === "progress" && !item.settledById);
  const invoiceIds = new Set(invoices.map(({ id }) => id));
  return sumPayments(payments.filter((payment) => invoiceIds.has(payment.calcdocId)));
}

function getInvoiceState(summary: CalcDocSummary, today: string): CalcDocState {
  if (!isEffectiveInvoice(summary)) {
    return summary.settledById && !summary.cancelledById ? "settled" : "cancelled";
  }
  const openAmount = Number(calculateOpenAmount(summary));
  if (openAmount <= 0) {
    return openAmount === 0 ? "paid" : "overpaid";
  }
  return summary.dueDate && summary.dueDate < today ? "overdue" : "open";
}

export function getCalcDocState(summary: CalcDocSummary, today: string): CalcDocState {
  if (summary.status === "draft") {
    return "draft";
  }
  if (summary.kind === "invoice") {
    return getInvoiceState(summary, today);
  }
  const isExpired = summary.validUntil !== null && summary.validUntil < today;
  return summary.quoteDecision ?? (isExpired ? "expired" : "pending");
}
