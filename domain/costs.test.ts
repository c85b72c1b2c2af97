import { calculateProjectCosts, calculateQuotedAmount, compareWithQuote } from "./costs";
import { buildShift, buildUsage } from "../test/siteWorkFactories";

function buildQuote(net, fields = {}) {
  const defaults = { kind: "quote", status: "final", quoteDecision: null, issueDate: "2027-01-04" };
  return { ...defaults, number: "AN-2027-0001", net, ...fields };
}

describe("calculateProjectCosts", () => {
  it("adds labour, material and machines", () => {
    const usages = [
      buildUsage({ qty: "0.500", unitPrice: "20.25" }),
      buildUsage({ kind: "machine", qty: "2.500", unitPrice: "9.50" }),
    ];

    expect(calculateProjectCosts([buildShift()], usages, "58.00")).toMatchObject({
      amounts: { labour: "464.00", material: "10.13", machine: "23.75" },
      total: "497.88",
    });
  });

  it("prices the rounded hours, as an invoice does", () => {
    const entry = buildShift({ end: "2027-01-05T07:22:00Z", breakMin: 0 });

    const { hours, total } = calculateProjectCosts([entry], [], "100.00");

    expect([hours, total]).toEqual(["0.833", "83.30"]);
  });

  it("leaves out a running timer", () => {
    expect(calculateProjectCosts([buildShift({ end: null })], [], "58.00").total).toBe("0.00");
  });

  it("counts the usages that have no price", () => {
    const usages = [buildUsage(), buildUsage({ unitPrice: "0.00" })];

    expect(calculateProjectCosts([], usages, null).unpricedCount).toBe(1);
  });
});

describe("calculateQuotedAmount", () => {
  it("sums the accepted quotes", () => {
    const accepted = { quoteDecision: "accepted" };
    const quotes = [buildQuote("900.00", accepted), buildQuote("50.50", accepted), buildQuote("7")];

    expect(calculateQuotedAmount(quotes)).toBe("950.50");
  });

  it("takes the latest quote while none is accepted", () => {
    const quotes = [buildQuote("800.00", { number: "AN-2027-0002" }), buildQuote("900.00")];

    expect(calculateQuotedAmount(quotes)).toBe("800.00");
  });

  it.each([{ status: "draft" }, { quoteDecision: "declined" }, { kind: "invoice" }])(
    "ignores a document with %j",
    (fields) => {
      expect(calculateQuotedAmount([buildQuote("900.00", fields)])).toBeNull();
    },
  );
});

it.each([
  ["90.00", { difference: "10.00", isExceeded: false }],
  ["100.00", { difference: "0.00", isExceeded: false }],
  ["100.01", { difference: "0.01", isExceeded: true }],
])("compares costs of %s with a quote of 100.00", (total, expectedComparison) => {
  expect(compareWithQuote(total, "100.00")).toEqual(expectedComparison);
});
