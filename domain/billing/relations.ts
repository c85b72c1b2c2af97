/** How the documents of a project refer to each other. */
import { isEffectiveInvoice } from "./summaries";
import type { CalcDoc } from "../../types/records";

function hasReference({ quoteId, originalId, settledById }: CalcDoc, target: CalcDoc): boolean {
  return [quoteId, originalId, settledById].includes(target.id);
}

export function isRelated(first: CalcDoc, second: CalcDoc): boolean {
  return hasReference(first, second) || hasReference(second, first);
}

/** True once an invoice, or the draft of one, covers the whole quote. */
function isQuoteInvoiced(quote: CalcDoc, calcDocs: readonly CalcDoc[]): boolean {
  return calcDocs.some(
    (invoice) =>
      invoice.quoteId === quote.id &&
      invoice.invoiceType !== "progress" &&
      (invoice.status === "draft" || isEffectiveInvoice(invoice)),
  );
}

export function isInvoiceableQuote(calcDoc: CalcDoc, calcDocs: readonly CalcDoc[]): boolean {
  return (
    calcDoc.kind === "quote" &&
    calcDoc.status === "final" &&
    calcDoc.quoteDecision !== "declined" &&
    !isQuoteInvoiced(calcDoc, calcDocs)
  );
}
