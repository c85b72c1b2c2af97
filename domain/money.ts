/** Decimal arithmetic on amounts and quantities. Mirrors the server's lotwerk/money.py. */
import { Decimal } from "decimal.js";

// 28 significant digits are the default of Python's decimal module.
const ExactDecimal = Decimal.clone({ precision: 28, rounding: Decimal.ROUND_HALF_EVEN });

export function toDecimal(value: Decimal.Value): Decimal {
  return new ExactDecimal(value);
}

function roundHalfAwayFromZero(value: Decimal.Value, decimalPlaces: number): string {
  return toDecimal(value)
    .toDecimalPlaces(decimalPlaces, Decimal.ROUND_HALF_UP)
    .toFixed(decimalPlaces);
}

export function roundMoney(amount: Decimal.Value): string {
  return roundHalfAwayFromZero(amount, 2);
}

export function roundQuantity(quantity: Decimal.Value): string {
  return roundHalfAwayFromZero(quantity, 3);
}

export function sumDecimals(values: readonly Decimal.Value[]): Decimal {
  return values.reduce<Decimal>((sum, value) => sum.plus(value), toDecimal(0));
}

export function calculateLineTotal(line: { qty: string; unitPrice: string }): string {
  return roundMoney(toDecimal(line.qty).times(line.unitPrice));
}

export function calculatePercentage(amount: string, percentage: string): string {
  return roundMoney(toDecimal(amount).times(percentage).dividedBy(100));
}
