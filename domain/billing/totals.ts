/** The arithmetic of a quote or an invoice. Mirrors the server's lotwerk/calcdocs/totals.py. */
import { MAX_DECIMAL_VALUE } from "../../constants/limits";
import type { CalcDoc } from "../../types/records";
import { calculatePercentage, roundMoney, sumDecimals, toDecimal } from "../money";

type TotalsInput = Pick<CalcDoc, "discountPct" | "taxRatePct" | "taxTreatment"> & {
  lines: readonly { total: string }[];
};
type Totals = Pick<CalcDoc, "subtotal" | "discount" | "net" | "tax" | "gross">;

export function sumAmounts(amounts: readonly string[]): string {
  return roundMoney(sumDecimals(amounts));
}

export function subtractAmount(minuend: string, subtrahend: string): string {
  return roundMoney(toDecimal(minuend).minus(subtrahend));
}

/** Rounds discount and tax once each, on the sum and not per line. */
export function calculateTotals(input: TotalsInput): Totals {
  const subtotal = sumAmounts(input.lines.map((line) => line.total));
  const discount = calculatePercentage(subtotal, input.discountPct);
  const net = subtractAmount(subtotal, discount);
  const tax = calculatePercentage(net, input.taxTreatment === "standard" ? input.taxRatePct : "0");
  return { subtotal, discount, net, tax, gross: sumAmounts([net, tax]) };
}

export function areAmountsInRange(input: TotalsInput): boolean {
  const amounts = [
    ...input.lines.map((line) => line.total),
    ...Object.values(calculateTotals(input)),
  ];
  return amounts.every((amount) => Math.abs(Number(amount)) <= MAX_DECIMAL_VALUE);
}
