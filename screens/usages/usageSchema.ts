import { t } from "i18next";
import { z } from "zod";

import { UNITS } from "../../constants/units";
import { roundQuantity } from "../../domain/money";
import { deriveHours, USAGE_KINDS, type UsageFields } from "../../domain/usages";
import type { Usage } from "../../types/records";
import type { Formatter } from "../../utils/formatter";
import { optionalPrice, optionalQuantity, requireNumber, shortText } from "../../utils/validators";

export const usageSchema = z
  .object({
    date: z.string(),
    kind: z.enum(USAGE_KINDS),
    itemId: z.string().nullable(),
    freeName: shortText,
    qty: requireNumber(optionalQuantity),
    unit: z.enum(UNITS),
    hours: optionalQuantity,
    unitPrice: optionalPrice,
  })
  .refine(({ itemId, freeName }) => itemId !== null || freeName !== "", {
    path: ["freeName"],
    error: () => t("validation.required"),
    // By default, an error in another field would hide this one.
    when: () => true,
  })
  .transform(({ freeName, hours, ...fields }): UsageFields => ({
    ...fields,
    qty: roundQuantity(fields.qty),
    freeName: fields.itemId === null ? freeName : null,
    hours: deriveHours({ ...fields, hours: hours === null ? null : Number(hours) }),
  }));

export type UsageInput = z.input<typeof usageSchema>;

export function toUsageInput(
  usage: Partial<Usage> & Pick<Usage, "date">,
  { formatInput, formatPriceInput }: Formatter,
): UsageInput {
  const { date, kind = "material", itemId = null, unit = "pc" } = usage;
  return {
    date,
    kind,
    itemId,
    unit,
    freeName: usage.freeName ?? "",
    qty: formatInput(usage.qty),
    hours: formatInput(usage.hours),
    unitPrice: formatPriceInput(usage.unitPrice),
  };
}
