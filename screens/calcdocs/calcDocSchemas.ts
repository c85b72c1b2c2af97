import { t } from "i18next";
import { z } from "zod";

import { UNITS } from "../../constants/units";
import { ITEM_KINDS } from "../../domain/catalog";
import {
  noteText,
  optionalAmount,
  optionalPrice,
  optionalQuantity,
  requiredText,
  requireNumber,
} from "../../utils/validators";

export const DRAFT_INVOICE_TYPES = ["standard", "progress", "final"] as const;
export const TAX_TREATMENTS = ["standard", "reverse_charge", "small_business"] as const;
export const DOCUMENT_LANGUAGES = ["de", "en"] as const;

const optionalPercentage = optionalAmount.refine((value) => Number(value) <= 100, {
  error: () => t("calcdocs.details.percentageTooHigh"),
});

/** The fields that decide a line's total. The decimal keypad of iOS has no minus key. */
export const lineAmountSchema = z
  .object({
    qty: requireNumber(optionalQuantity),
    unitPrice: requireNumber(optionalPrice),
    isCredit: z.boolean(),
  })
  .transform(({ qty, unitPrice, isCredit }) => ({
    qty,
    unitPrice: isCredit && Number(unitPrice) > 0 ? `-${unitPrice}` : unitPrice,
  }));

export const lineSchema = z
  .object({
    name: requiredText,
    description: noteText,
    kind: z.enum(ITEM_KINDS),
    unit: z.enum(UNITS),
  })
  .and(lineAmountSchema);

export const detailsSchema = z
  .object({
    invoiceType: z.enum(DRAFT_INVOICE_TYPES).nullable(),
    serviceStart: z.string().nullable(),
    serviceEnd: z.string().nullable(),
    validUntil: z.string().nullable(),
    dueDate: z.string().nullable(),
    discountPct: optionalPercentage.transform((value) => value ?? "0.00"),
    taxTreatment: z.enum(TAX_TREATMENTS),
    taxRatePct: requireNumber(optionalPercentage),
    language: z.enum(DOCUMENT_LANGUAGES),
    openingText: noteText,
    closingText: noteText,
  })
  .refine(({ serviceStart: start, serviceEnd: end }) => !start || !end || start <= end, {
    path: ["serviceEnd"],
    error: () => t("errors.codes.end_before_start"),
  });

export const progressShareSchema = z.object({
  percentage: requireNumber(optionalPercentage).refine((value) => Number(value) > 0, {
    error: () => t("validation.number.notPositive"),
  }),
});
