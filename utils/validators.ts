/** Zod schemas for form fields, with the server's limits and messages in the user's language. */
import { t } from "i18next";
import { z } from "zod";

import {
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from "../constants/limits";
import { type ParsedNumber, parseAmount, parseQuantity } from "../domain/numberInput";

function limitText(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, { error: () => t("validation.tooLong", { limit: maxLength }) });
}

export const shortText = limitText(MAX_NAME_LENGTH);
export const noteText = limitText(MAX_NOTE_LENGTH);
export const requiredText = shortText.min(1, { error: () => t("validation.required") });
export const requiredSelection = z.string().min(1, { error: () => t("validation.choose") });

export const optionalEmail = shortText.refine(
  (text) => text === "" || /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(text),
  { error: () => t("validation.email") },
);
export const requiredEmail = requiredText.pipe(optionalEmail);

export const newPassword = limitText(MAX_PASSWORD_LENGTH).min(MIN_PASSWORD_LENGTH, {
  error: () => t("validation.passwordTooShort", { limit: MIN_PASSWORD_LENGTH }),
});

/** Converts the text of a number field to a decimal string, or to null when it is empty. */
function parseWith(parseNumber: (text: string) => ParsedNumber): z.ZodType<string | null, string> {
  return z.string().transform((text, context) => {
    if (text.trim() === "") {
      return null;
    }
    const result = parseNumber(text);
    if (result.error) {
      context.addIssue(t(`validation.number.${result.error}`));
      return z.NEVER;
    }
    return result.value;
  });
}

export function requireNumber(schema: z.ZodType<string | null, string>): z.ZodType<string, string> {
  return schema.pipe(z.string({ error: () => t("validation.required") }));
}

const NOT_NEGATIVE = { error: () => t("validation.number.negative") };

/** An amount of money with two decimal places. */
export const optionalAmount = parseWith((text) => parseAmount(text, 2)).refine(
  (amount) => Number(amount) >= 0,
  NOT_NEGATIVE,
);

/** A price per unit, which may have fractions of a cent. */
export const optionalPrice = parseWith((text) => parseAmount(text, 5)).refine(
  (price) => Number(price) >= 0,
  NOT_NEGATIVE,
);

/** A quantity, a dimension or a number of hours: above zero, with three decimal places. */
export const optionalQuantity = parseWith(parseQuantity).refine(
  (quantity) => quantity === null || Number(quantity) > 0,
  { error: () => t("validation.number.notPositive") },
);

export const addressFields = {
  address: shortText,
  postalCode: shortText,
  city: shortText,
  countryCode: z.string(),
};
