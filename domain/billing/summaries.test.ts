import {
  calculateOpenAmount,
  getCalcDocState,
  sortSummaries,
  summarizeCalcDoc,
  summarizeCalcDocs,
  sumOutstanding,
  sumProgressPayments,
} from "./summaries";
import {
  buildDraftOf,
  buildFinalQuote,
  buildIssuedInvoice,
  buildPayment,
} from "../../test/billingFactories";
import vectors from "../../test/vectors/openAmounts.json";

it.each(vectors)("the open amount $name", ({ invoice, paidAmount, expected }) => {
  expect(calculateOpenAmount({ ...buildIssuedInvoice(invoice), paidAmount })).toBe(expected);
});

it.each([
  ["0.00", "2027-01-26", "open"],
  ["118.99", "2027-01-27", "overdue"],
  ["119.00", "2027-01-27", "paid"],
  ["120.00", "2027-01-27", "overpaid"],
])("an invoice over 119.00 with %s paid is on %s %s", (paidAmount, today, expected) => {
  expect(getCalcDocState({ ...buildIssuedInvoice(), paidAmount }, today)).toBe(expected);
});

it.each([
  [null, "2027-02-11", "pending"],
  [null, "2027-02-12", "expired"],
  ["accepted", "2027-02-12", "accepted"],
])("a quote with the decision %s is on %s %s", (quoteDecision, today, expected) => {
  expect(getCalcDocState(summarizeCalcDoc(buildFinalQuote({ quoteDecision }), []), today)).toBe(
    expected,
  );
});

it("leaves a credit out of the outstanding sum", () => {
  const invoices = [buildIssuedInvoice(), buildIssuedInvoice()];

  const summaries = summarizeCalcDocs(invoices, [buildPayment(invoices[0], "200.00")]);

  expect(sumOutstanding(summaries)).toBe("119.00");
});

it("counts only payments on unsettled progress invoices as progress payments", () => {
  const invoices = [
    buildIssuedInvoice({ invoiceType: "progress" }),
    buildIssuedInvoice({ invoiceType: "progress", settledById: "final" }),
    buildIssuedInvoice(),
  ];
  const payments = invoices.map((invoice) => buildPayment(invoice, "50.00"));

  expect(sumProgressPayments(invoices, payments)).toBe("50.00");
});

it("counts a payment on a cancelled progress invoice as a progress payment", () => {
  const invoice = buildIssuedInvoice({ invoiceType: "progress", cancelledById: "cancellation" });

  expect(sumProgressPayments([invoice], [buildPayment(invoice, "50.00")])).toBe("50.00");
});

it("sorts drafts first and then the newest document", () => {
  const [older, newer] = ["2026-12-01", "2027-01-05"].map((issueDate) =>
    buildFinalQuote({ issueDate }),
  );
  const draft = buildDraftOf("quote");

  expect(sortSummaries([older, draft, newer])).toEqual([draft, newer, older]);
});
