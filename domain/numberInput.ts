/** Reads numbers as people type them, with a decimal comma or a decimal point. */
import { toDecimal } from "./money";
import { MAX_DECIMAL_VALUE } from "../constants/limits";

export type ParsedNumber =
  | { value: string; error?: undefined }
  | { error: "invalid" | "ambiguous" | "tooPrecise" | "tooLarge" };

const UNGROUPED_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const POINT_GROUPED_PATTERN = /^-?[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;
const COMMA_GROUPED_PATTERN = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
/** "1.234" is 1234 to a German reader and 1.234 to an English one. */
const AMBIGUOUS_AMOUNT_PATTERN = /^-?[1-9]\d{0,2}[.,]\d{3}$/;

function removeDecoration(text: string): string {
  // "12,-" is the German way to write a whole amount.
  return text
    .replace(/[\s€']/g, "")
    .replace(/[.,][-–]+$/, "")
    .replace(/^[−–]/, "-");
}

function toPointNotation(text: string): string | null {
  if (UNGROUPED_PATTERN.test(text)) {
    return text.replace(",", ".");
  }
  if (POINT_GROUPED_PATTERN.test(text)) {
    return text.replaceAll(".", "").replace(",", ".");
  }
  return COMMA_GROUPED_PATTERN.test(text) ? text.replaceAll(",", "") : null;
}

function parseDecimal(text: string, minPlaces: number, maxPlaces: number): ParsedNumber {
  const pointNotation = toPointNotation(text);
  if (pointNotation === null) {
    return { error: "invalid" };
  }
  const value = toDecimal(pointNotation);
  if (value.abs().greaterThan(MAX_DECIMAL_VALUE)) {
    return { error: "tooLarge" };
  }
  if (value.decimalPlaces() > maxPlaces) {
    return { error: "tooPrecise" };
  }
  return { value: value.toFixed(Math.max(minPlaces, value.decimalPlaces())) };
}

/** Parses a dimension, a quantity or hours, where a single separator is the decimal one. */
export function parseQuantity(text: string): ParsedNumber {
  return parseDecimal(removeDecoration(text), 3, 3);
}

export function parseAmount(text: string, maxDecimalPlaces: number): ParsedNumber {
  const plainText = removeDecoration(text);
  return AMBIGUOUS_AMOUNT_PATTERN.test(plainText)
    ? { error: "ambiguous" }
    : parseDecimal(plainText, 2, maxDecimalPlaces);
}
