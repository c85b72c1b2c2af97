import { listAvailableSources } from "./sources";
import {
  buildContext,
  buildDraftOf,
  buildFinalQuote,
  buildIssuedInvoice,
  buildMeasurement,
  buildProjectRecord,
  buildSourcedLines,
  ROOM,
} from "../../test/billingFactories";

const measurements = [buildMeasurement()];
const lines = buildSourcedLines({ measurements });
const { sources } = buildContext({ measurements });

it.each([
  ["a quote", 1, buildFinalQuote({ lines })],
  ["an invoice", 0, buildIssuedInvoice({ lines })],
  ["a progress invoice", 0, buildIssuedInvoice({ lines, invoiceType: "progress" })],
  ["a cancelled invoice", 1, buildIssuedInvoice({ lines, cancelledById: "cancellation" })],
  ["a cancellation", 1, buildIssuedInvoice({ lines, invoiceType: "cancellation" })],
])("offers a measurement on %s to an invoice %i times", (_name, expectedCount, calcDoc) => {
  expect(listAvailableSources(sources, [calcDoc], buildDraftOf("invoice"))).toHaveLength(
    expectedCount,
  );
});

it("offers the work of a progress invoice to the final invoice", () => {
  const progressInvoice = buildIssuedInvoice({ lines, invoiceType: "progress" });
  const draft = buildDraftOf("invoice", { invoiceType: "final" });

  expect(listAvailableSources(sources, [progressInvoice], draft)).toHaveLength(1);
});

it("does not offer what the draft already holds", () => {
  expect(listAvailableSources(sources, [], buildDraftOf("quote", { lines }))).toEqual([]);
});

it("offers no estimate to an invoice", () => {
  const surveyEntries = [buildProjectRecord({ nodeId: ROOM.id, notes: "", estimate: "480.00" })];
  const context = buildContext({ surveyEntries });

  expect(listAvailableSources(context.sources, [], buildDraftOf("invoice"))).toEqual([]);
});
