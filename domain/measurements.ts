/** The quantity of a measurement. Mirrors the server's lotwerk/measurements/quantities.py. */
import type { Decimal } from "decimal.js";

import { evaluateFormula, formatFormula, type FormatNumber, FormulaError } from "./formula";
import { roundQuantity, sumDecimals, toDecimal } from "./money";
import { MAX_DECIMAL_VALUE } from "../constants/limits";
import type { CatalogItem, Measurement, RecordTable, Schemas } from "../types/records";
import { groupBy, sortBy } from "../utils/collections";

export type Deduction = Schemas["Deduction"];
type ItemReference = Pick<Measurement, "itemId" | "freeName">;
export type QuantityInput = Pick<
  Measurement,
  "formula" | "dims" | "deductions" | "deductionThreshold"
>;

/** Returns the name of what a measurement or a usage refers to. */
export function getItemName(
  { itemId, freeName }: ItemReference,
  catalogItems: RecordTable<CatalogItem>,
): string {
  return catalogItems[itemId ?? ""]?.name ?? freeName ?? "";
}

function calculateOpeningArea({ width, height }: Deduction): Decimal {
  return toDecimal(width).times(height);
}

/** An opening is deducted in full when it alone is larger than `threshold`. */
export function isDeducted(deduction: Deduction, threshold: string | null): boolean {
  return calculateOpeningArea(deduction).greaterThan(threshold ?? 0);
}

/** Rounded, so that the printed lines of a measurement sheet add up exactly. */
export function calculateDeductionArea(deduction: Deduction): string {
  return roundQuantity(calculateOpeningArea(deduction).times(deduction.count));
}

function listAppliedDeductions({ deductions, deductionThreshold }: QuantityInput): Deduction[] {
  return deductions.filter((deduction) => isDeducted(deduction, deductionThreshold));
}

/** Throws a `FormulaError` unless the quantity is above 0 and within the limit. */
export function calculateQuantity(input: QuantityInput): string {
  const deductedArea = sumDecimals(listAppliedDeductions(input).map(calculateDeductionArea));
  const exactQuantity = evaluateFormula(input.formula, input.dims).minus(deductedArea);
  if (exactQuantity.greaterThan(MAX_DECIMAL_VALUE)) {
    throw new FormulaError("quantity_too_large");
  }
  const quantity = roundQuantity(exactQuantity);
  if (Number(quantity) <= 0) {
    throw new FormulaError("quantity_not_positive");
  }
  return quantity;
}

export function sumQuantities(measurements: readonly Pick<Measurement, "quantity">[]): string {
  return roundQuantity(sumDecimals(measurements.map(({ quantity }) => quantity)));
}

/** Returns "1.26 × 1.4", or "2 × 1.26 × 1.4" for two openings. */
export function formatDeduction(
  { count, width, height }: Deduction,
  formatNumber: FormatNumber,
): string {
  const factors = count > 1 ? [count, width, height] : [width, height];
  return factors.map((factor) => formatNumber(factor)).join(" × ");
}

/** Returns "2 × (3 + 3) × 2.5 − 1.5 × 2". Pass the formatter's `formatInput`, which never rounds. */
export function formatArithmetic(
  input: QuantityInput,
  formatNumber: FormatNumber,
  deductionSeparator = " ",
): string {
  return [
    formatFormula(input.formula, formatNumber, input.dims),
    ...listAppliedDeductions(input).map((deduction) => formatDeduction(deduction, formatNumber)),
  ].join(`${deductionSeparator}− `);
}

/** Returns the measurement together with the others of its group, if it has one. */
export function listGroupMembers(
  table: RecordTable<Measurement>,
  { id, groupId }: Measurement,
): Measurement[] {
  return Object.values(table).filter((other) =>
    groupId ? other.groupId === groupId : other.id === id,
  );
}

function sortLatestFirst(measurements: readonly Measurement[]): Measurement[] {
  return sortBy(measurements, ({ createdAt }) => createdAt).reverse();
}

/** Returns the latest measurement of each free item, the latest first. */
export function listRecentFreeItems(measurements: readonly Measurement[]): Measurement[] {
  const freeItems = sortLatestFirst(measurements).filter(({ itemId }) => itemId === null);
  return [...groupBy(freeItems, ({ freeName }) => freeName).values()].flatMap(
    ([latest]) => latest ?? [],
  );
}

/** Returns the measured catalogue items, the latest first. */
export function listRecentItemIds(measurements: readonly Measurement[]): string[] {
  return [...new Set(sortLatestFirst(measurements).flatMap(({ itemId }) => itemId ?? []))];
}
