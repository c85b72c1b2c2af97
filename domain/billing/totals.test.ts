import { array, assert, bigInt, integer, property, record } from "fast-check";

import { areAmountsInRange, calculateTotals, sumAmounts } from "./totals";
import vectors from "../../test/vectors/totals.json";
import { calculateLineTotal, toDecimal } from "../money";

const toDecimalString = (scaled: number | bigint, places: number) =>
  toDecimal(`${scaled}e-${places}`).toFixed(places);
const toLines = (cents: number[]) => cents.map((value) => ({ total: toDecimalString(value, 2) }));

const percentages = integer({ min: 0, max: 10_000 }).map((value) => toDecimalString(value, 2));
const rates = record({ discountPct: percentages, taxRatePct: percentages });

it.each(vectors)("$name", ({ lines, expected, ...terms }) => {
  const totalLines = lines.map(([qty, unitPrice]) => ({
    total: calculateLineTotal({ qty, unitPrice }),
  }));

  expect(calculateTotals({ ...terms, lines: totalLines })).toEqual(expected);
});

it("computes every line total as exact integer arithmetic does", () => {
  assert(
    property(bigInt(0n, 10n ** 12n), bigInt(0n, 10n ** 14n), (qty, unitPrice) => {
      const expectedCents = (qty * unitPrice + 500_000n) / 1_000_000n;
      const line = { qty: toDecimalString(qty, 3), unitPrice: toDecimalString(unitPrice, 5) };

      expect(calculateLineTotal(line)).toBe(toDecimalString(expectedCents, 2));
    }),
  );
});

it("reverses any gross amount to the cent when the lines are negated", () => {
  assert(
    property(array(integer()), rates, (cents, terms) => {
      const grossAmounts = [cents, cents.map((value) => -value)].map(
        (values) =>
          calculateTotals({ ...terms, taxTreatment: "standard", lines: toLines(values) }).gross,
      );

      expect(sumAmounts(grossAmounts)).toBe("0.00");
    }),
  );
});

it("refuses a net amount that exceeds the limit once tax is added", () => {
  const terms = { discountPct: "0", taxRatePct: "19", taxTreatment: "standard" };

  expect(areAmountsInRange({ ...terms, lines: [{ total: "999999999.00" }] })).toBe(false);
});
