import {
  buildDraft,
  buildInvoiceFromQuote,
  buildProgressInvoice,
  copyToDraft,
  findEquivalentEmptyDraft,
} from "./drafts";
import { listAvailableSources } from "./sources";
import {
  buildContext,
  buildFinalQuote,
  buildFreeLine,
  buildIssuedInvoice,
  buildMeasurement,
  buildSourcedLines,
  buildTimeEntry,
  PROJECT,
  TILING,
} from "../../test/billingFactories";

const measurement = buildMeasurement();
const laterMeasurement = buildMeasurement({ quantity: "5.300" });
const measuredLines = buildSourcedLines({ measurements: [measurement] });
const quote = buildFinalQuote({ lines: measuredLines, discountPct: "3.00" });

it.each([
  ["2027-01-04", "2027-01-08", "2027-01-04", "2027-01-08"],
  ["2027-01-04", "2027-01-29", "2027-01-04", "2027-01-12"],
  ["2027-02-01", null, "2027-01-12", "2027-01-12"],
  [null, null, "2027-01-12", "2027-01-12"],
])(
  "a project from %s to %s gets the service period %s to %s",
  (start, end, serviceStart, serviceEnd) => {
    const context = buildContext({ project: { ...PROJECT, start, end } });

    expect(buildDraft("invoice", context)).toMatchObject({ serviceStart, serviceEnd });
  },
);

it("takes the service period from the logged work", () => {
  const timeEntries = [
    buildTimeEntry({ start: "2027-01-06T23:30:00Z", end: "2027-01-07T05:00:00Z" }),
    buildTimeEntry({ start: "2027-01-08T07:00:00Z", end: "2027-01-08T15:00:00Z" }),
  ];
  const context = buildContext({ project: { ...PROJECT, start: null, end: null }, timeEntries });

  expect(buildDraft("invoice", context)).toMatchObject({
    serviceStart: "2027-01-07",
    serviceEnd: "2027-01-08",
  });
});

describe("an abandoned empty draft", () => {
  const draft = buildDraft("invoice", buildContext());

  it("is reused for a new one", () => {
    const abandoned = buildDraft("invoice", buildContext());

    expect(findEquivalentEmptyDraft(draft, [abandoned])).toBe(abandoned);
  });

  it("is not reused if its service period differs", () => {
    const abandoned = buildDraft("invoice", buildContext(), { serviceStart: "2026-12-01" });

    expect(findEquivalentEmptyDraft(draft, [abandoned])).toBeUndefined();
  });
});

it("proposes a final invoice after a progress invoice", () => {
  const context = buildContext({ calcDocs: [buildIssuedInvoice({ invoiceType: "progress" })] });

  expect(buildDraft("invoice", context).invoiceType).toBe("final");
});

describe("a copy", () => {
  it("is an unnumbered draft with the same total", () => {
    expect(copyToDraft(quote, buildContext())).toMatchObject({
      status: "draft",
      number: null,
      gross: quote.gross,
    });
  });

  it("refers to no deleted record", () => {
    expect(copyToDraft(quote, buildContext()).lines[0].sources).toEqual([]);
  });
});

describe("an invoice from a quote", () => {
  const measurements = [measurement, laterMeasurement];

  it.each([
    ["quoted", "14.700"],
    ["measured", "20.000"],
  ])("takes the %s quantity", (basis, qty) => {
    const invoice = buildInvoiceFromQuote(quote, basis, buildContext({ measurements }));

    expect(invoice.lines).toMatchObject([{ qty }]);
  });

  it("keeps the discount", () => {
    expect(buildInvoiceFromQuote(quote, "quoted", buildContext()).gross).toBe(quote.gross);
  });

  it("holds the later measurements of a quoted catalogue item", () => {
    const line = buildFreeLine({ itemId: TILING.id, unit: "m2" });
    const context = buildContext({ measurements });

    const invoice = buildInvoiceFromQuote(buildFinalQuote({ lines: [line] }), "quoted", context);

    expect(listAvailableSources(context.sources, [], invoice)).toEqual([]);
  });

  it("leaves out what another invoice holds", () => {
    const calcDocs = [buildIssuedInvoice({ lines: measuredLines })];

    const invoice = buildInvoiceFromQuote(
      quote,
      "quoted",
      buildContext({ measurements, calcDocs }),
    );

    expect(invoice.lines).toMatchObject([{ qty: "5.300" }]);
  });
});

it("splits a progress invoice into labour and material", () => {
  const lines = [buildFreeLine(), buildFreeLine({ kind: "material" }), buildFreeLine()];
  const share = { percentage: "30", getLineName: (kind) => kind };

  const invoice = buildProgressInvoice(buildFinalQuote({ lines }), share, buildContext());

  expect(invoice.lines).toMatchObject([
    { kind: "service", total: "60.00" },
    { kind: "material", total: "30.00" },
  ]);
});
