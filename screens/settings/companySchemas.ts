import { t } from "i18next";
import { z } from "zod";

import type { Numbering } from "../../domain/companySettings";
import { isValidIban } from "../../domain/iban";
import {
  addressFields,
  noteText,
  optionalAmount,
  optionalEmail,
  requiredText,
  requireNumber,
  shortText,
} from "../../utils/validators";

const MAX_TAX_RATE_PCT = 100;
const MAX_MARKUP_PCT = 1000;
const MAX_DAY_COUNT = 365;
const MAX_DOCUMENT_COUNTER = 999_999;

const VAT_ID_PATTERN = /^(DE\d{9}|(?!DE)[A-Z]{2}[A-Z\d]{2,14})$/;
const BIC_PATTERN = /^[A-Z]{6}[A-Z\d]{2}([A-Z\d]{3})?$/;
const PREFIX_PATTERN = /^[A-Za-z\d]{1,10}$/;

function limitPercentage(max: number): z.ZodType<string, string> {
  return requireNumber(optionalAmount).refine((percentage) => Number(percentage) <= max, {
    error: () => t("settings.validation.percentage", { max }),
  });
}

function limitInteger(min: number, max: number): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .refine((text) => /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max, {
      error: () => t("settings.validation.integer", { min, max }),
    })
    .transform(Number);
}

/** An optional identifier that people write in groups and in either case. */
function checkIdentifier(
  name: "vatId" | "iban" | "bic",
  isValid: (identifier: string) => boolean,
): z.ZodType<string, string> {
  return shortText
    .transform((text) => text.replace(/[\s.-]/g, "").toUpperCase())
    .refine((identifier) => identifier === "" || isValid(identifier), {
      error: () => t(`settings.validation.${name}`),
    });
}

const numberPrefix = shortText.regex(PREFIX_PATTERN, {
  error: () => t("settings.validation.prefix"),
});

export const companySchema = z.object({
  name: requiredText,
  ...addressFields,
  contactName: shortText,
  phone: shortText,
  email: optionalEmail,
  website: shortText,
  legalNotice: shortText,
  logoRef: z.string().nullable(),
  /** A temporary file that replaces `logoRef` on saving. */
  pickedLogoUri: z.string().nullable(),
  language: z.enum(["de", "en"]),
  timeZone: z.string(),
});

export const billingSchema = z.object({
  taxNumber: shortText,
  vatId: checkIdentifier("vatId", (vatId) => VAT_ID_PATTERN.test(vatId)),
  taxRatePct: limitPercentage(MAX_TAX_RATE_PCT),
  isSmallBusiness: z.boolean(),
  bankName: shortText,
  iban: checkIdentifier("iban", isValidIban),
  bic: checkIdentifier("bic", (bic) => BIC_PATTERN.test(bic)),
});

export const termsSchema = z.object({
  hourlyRate: optionalAmount,
  materialMarkupPct: limitPercentage(MAX_MARKUP_PCT),
  quoteValidityDays: limitInteger(0, MAX_DAY_COUNT),
  quoteOpeningText: noteText,
  quoteClosingText: noteText,
  paymentTermDays: limitInteger(0, MAX_DAY_COUNT),
  invoiceOpeningText: noteText,
  invoiceClosingText: noteText,
});

export const numberingSchema = z.object({
  quotePrefix: numberPrefix,
  nextQuoteNo: limitInteger(1, MAX_DOCUMENT_COUNTER),
  invoicePrefix: numberPrefix,
  nextInvoiceNo: limitInteger(1, MAX_DOCUMENT_COUNTER),
});

/** A lower counter would issue a number twice. */
export function forbidLowerNumbers(current: Numbering): typeof numberingSchema {
  return numberingSchema.superRefine((values, context) => {
    for (const name of ["nextQuoteNo", "nextInvoiceNo"] as const) {
      if (values[name] < current[name]) {
        const message = t("errors.codes.next_number_too_low", { minimum: current[name] });
        context.addIssue({ code: "custom", path: [name], message });
      }
    }
  });
}
