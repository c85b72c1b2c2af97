import { summarizeCalcDoc } from "./billing/summaries";
import { findNextStep } from "./nextStep";
import {
  buildDraftOf,
  buildFinalQuote,
  buildIssuedInvoice,
  buildPayment,
} from "../test/billingFactories";
import { buildProject } from "../test/factories";

function summarizePaidInvoice(invoice) {
  return summarizeCalcDoc(invoice, [buildPayment(invoice, invoice.amountDue)]);
}

const EMPTY = { nodeCount: 0, measurementCount: 0, steps: [], summaries: [] };
const DONE_STEPS = [{ done: true }];
const OPEN_STEPS = [{ done: true }, { done: false }];
const DRAFT = summarizeCalcDoc(buildDraftOf("quote"), []);
const PENDING_QUOTE = summarizeCalcDoc(buildFinalQuote({ quoteDecision: null }), []);
const ACCEPTED_QUOTE = summarizeCalcDoc(buildFinalQuote({ quoteDecision: "accepted" }), []);
const DECLINED_QUOTE = summarizeCalcDoc(buildFinalQuote({ quoteDecision: "declined" }), []);
const UNPAID_INVOICE = summarizeCalcDoc(buildIssuedInvoice(), []);
const PAID_INVOICE = summarizePaidInvoice(buildIssuedInvoice());
const PAID_PROGRESS_INVOICE = summarizePaidInvoice(buildIssuedInvoice({ invoiceType: "progress" }));

it.each([
  ["nothing", {}, { name: "rooms" }],
  ["rooms", { nodeCount: 1 }, { name: "measurements" }],
  ["measurements", { nodeCount: 1, measurementCount: 1 }, { name: "quote" }],
  ["a draft", { summaries: [DRAFT] }, { name: "draft", calcDocId: DRAFT.id }],
  [
    "a pending quote",
    { summaries: [PENDING_QUOTE] },
    { name: "answer", calcDocId: PENDING_QUOTE.id },
  ],
  ["a declined quote", { summaries: [DECLINED_QUOTE] }, undefined],
  ["an accepted quote", { summaries: [PENDING_QUOTE, ACCEPTED_QUOTE] }, { name: "schedule" }],
])("finds the next step of a new project with %s", (_, contents, expected) => {
  const project = buildProject({ status: "draft", start: null, memberIds: [] });

  expect(findNextStep(project, { ...EMPTY, ...contents })).toEqual(expected);
});

it("has no next step once an accepted project has a date and a team", () => {
  const project = buildProject({ status: "planned", start: "2027-03-01", memberIds: ["member"] });

  expect(findNextStep(project, { ...EMPTY, summaries: [ACCEPTED_QUOTE] })).toBeUndefined();
});

it.each([
  ["no steps", [], [], undefined],
  ["open steps", OPEN_STEPS, [ACCEPTED_QUOTE], undefined],
  ["open steps and a paid invoice", OPEN_STEPS, [PAID_INVOICE], undefined],
  ["all steps done", DONE_STEPS, [], { name: "invoice" }],
  [
    "all steps done and a paid progress invoice",
    DONE_STEPS,
    [ACCEPTED_QUOTE, PAID_PROGRESS_INVOICE],
    { name: "invoice", calcDocId: ACCEPTED_QUOTE.id },
  ],
  [
    "an unpaid invoice",
    OPEN_STEPS,
    [DRAFT, UNPAID_INVOICE],
    { name: "payment", calcDocId: UNPAID_INVOICE.id },
  ],
  ["all steps done and a paid invoice", DONE_STEPS, [PAID_INVOICE], { name: "close" }],
])("finds the next step of an active project with %s", (_, steps, summaries, expected) => {
  const project = buildProject({ status: "active" });

  expect(findNextStep(project, { ...EMPTY, steps, summaries })).toEqual(expected);
});

it("has no next step for a closed project", () => {
  const project = buildProject({ status: "done" });

  expect(findNextStep(project, { ...EMPTY, summaries: [UNPAID_INVOICE] })).toBeUndefined();
});
