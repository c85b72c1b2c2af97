import { t } from "i18next";
import { type Control, useWatch } from "react-hook-form";
import { z } from "zod";

import { MAX_LIST_LENGTH } from "../../constants/limits";
import { type Dimensions, listVariables, type Variable, VARIABLES } from "../../domain/formula";
import type { DraftItem } from "../../domain/measurementDrafts";
import type { Deduction } from "../../domain/measurements";
import type { Formatter } from "../../utils/formatter";
import { optionalQuantity, requireNumber, shortText } from "../../utils/validators";

export const MODES = ["single", "group"] as const;

const dimensionSchema = requireNumber(optionalQuantity).transform(Number);

export const deductionSchema = z.object({
  label: shortText,
  width: dimensionSchema,
  height: dimensionSchema,
  count: dimensionSchema.refine((count) => Number.isInteger(count) && count <= MAX_LIST_LENGTH, {
    error: () => t("measurements.deduction.invalidCount", { limit: MAX_LIST_LENGTH }),
  }),
});

type DimensionTexts = Record<Variable, string>;

export function listItemVariables(items: readonly DraftItem[]): Variable[] {
  return listVariables(items.map(({ formula }) => formula));
}

/** Returns the valid dimensions that the items' formulas use. */
function parseDimensions(texts: DimensionTexts, items: readonly DraftItem[]): Dimensions {
  const entries = listItemVariables(items).flatMap((variable) => {
    const { data } = dimensionSchema.safeParse(texts[variable]);
    return data === undefined ? [] : [[variable, data] as const];
  });
  return Object.fromEntries(entries);
}

export function formatDimensions(
  { l, w, h, n }: Dimensions,
  { formatInput }: Formatter,
): DimensionTexts {
  return { l: formatInput(l, 2), w: formatInput(w, 2), h: formatInput(h, 2), n: formatInput(n) };
}

export const measurementSchema = z
  .object({
    mode: z.enum(MODES),
    nodeIds: z.array(z.string()).min(1, { error: () => t("validation.choose") }),
    items: z.array(z.custom<DraftItem>()).min(1, { error: () => t("validation.choose") }),
    dims: z.record(z.enum(VARIABLES), z.string()),
    deductions: z.array(z.custom<Deduction>()),
  })
  .superRefine(({ items, dims }, context) => {
    for (const variable of listItemVariables(items)) {
      const message = dimensionSchema.safeParse(dims[variable]).error?.issues[0]?.message;
      if (message) {
        context.addIssue({ code: "custom", path: ["dims", variable], message });
      }
    }
  })
  .transform((values) => ({ ...values, dims: parseDimensions(values.dims, values.items) }));

export type MeasurementInput = z.input<typeof measurementSchema>;
export type MeasurementOutput = z.output<typeof measurementSchema>;

/** Returns the form's current values, without the dimensions that are still missing or invalid. */
export function useLiveDraft(
  control: Control<MeasurementInput, unknown, MeasurementOutput>,
): MeasurementOutput {
  const [mode, nodeIds, items, dims, deductions] = useWatch({
    control,
    name: ["mode", "nodeIds", "items", "dims", "deductions"],
  });
  return { mode, nodeIds, items, deductions, dims: parseDimensions(dims, items) };
}

export interface DraftProps {
  draft: MeasurementOutput;
}
