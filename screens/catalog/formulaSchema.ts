import { t } from "i18next";
import { z } from "zod";

import { UNITS } from "../../constants/units";
import { getDefaultFormula } from "../../domain/catalog";
import { catchFormulaError, FormulaError, parseFormula } from "../../domain/formula";

export function describeFormulaError({ reason, token }: FormulaError): string {
  return t(`catalog.formula.errors.${reason}`, { token });
}

/** The fields that `UnitField` and `FormulaField` edit. */
export const formulaSchema = z.object({
  unit: z.enum(UNITS),
  formula: z
    .string()
    .trim()
    .superRefine((formula, context) => {
      const result = catchFormulaError(() => parseFormula(formula));
      if (formula !== "" && result instanceof FormulaError) {
        context.addIssue(describeFormulaError(result));
      }
    }),
});

export type FormulaValues = z.infer<typeof formulaSchema>;

export function applyDefaultFormula<Values extends FormulaValues>(values: Values): Values {
  return { ...values, formula: values.formula.trim() || getDefaultFormula(values.unit) };
}
