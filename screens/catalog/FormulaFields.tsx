/** Fields for a form whose schema extends `formulaSchema`. */
import type { ReactElement } from "react";
import { useController, useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { applyDefaultFormula, describeFormulaError, type FormulaValues } from "./formulaSchema";
import { ChipRow, EnumField, type FieldProps, FormTextField, Notice } from "../../components";
import { UNITS } from "../../constants/units";
import { getDefaultFormula, PRESET_FORMULAS, PRESETS_BY_UNIT } from "../../domain/catalog";
import {
  catchFormulaError,
  evaluateFormula,
  formatFormula,
  FormulaError,
} from "../../domain/formula";
import { roundQuantity } from "../../domain/money";
import { useFormatter } from "../../hooks/useFormatter";
import type { Unit } from "../../types/records";

const EXAMPLE_DIMS = { l: 4, w: 3, h: 2.5, n: 2 };

/** Changing the unit also replaces a preset formula with the new unit's default. */
export function UnitField({ style }: Pick<FieldProps, "style">): ReactElement {
  const { t } = useTranslation();
  const { getValues, setValue } = useFormContext<FormulaValues>();
  const { field } = useController<FormulaValues, "unit">({ name: "unit" });

  function changeUnit(unit: Unit): void {
    const formula = getValues("formula");
    if (PRESETS_BY_UNIT[field.value].some((name) => PRESET_FORMULAS[name] === formula)) {
      setValue("formula", getDefaultFormula(unit));
    }
    field.onChange(unit);
  }

  return (
    <EnumField
      label={t("common.unit")}
      options={UNITS.map((value) => ({ value, label: t(`common.units.${value}`) }))}
      value={field.value}
      onChange={changeUnit}
      style={style}
    />
  );
}

function FormulaExample({ formula, unit }: FormulaValues): ReactElement {
  const { t } = useTranslation();
  const { formatInput, formatQuantity } = useFormatter();
  const result = catchFormulaError(() => evaluateFormula(formula, EXAMPLE_DIMS));
  if (result instanceof FormulaError) {
    return <Notice tone="warning" message={describeFormulaError(result)} />;
  }
  const message = t("catalog.formula.example", {
    arithmetic: formatFormula(formula, formatInput, EXAMPLE_DIMS),
    quantity: formatQuantity(roundQuantity(result), unit),
  });
  return <Notice tone="primary" icon="calculator-variant-outline" message={message} />;
}

/** Presets, the formula's text and a live example. */
export function FormulaField(): ReactElement {
  const { t } = useTranslation();
  const unit = useWatch<FormulaValues, "unit">({ name: "unit" });
  const { field, fieldState } = useController<FormulaValues, "formula">({ name: "formula" });
  const presets = PRESETS_BY_UNIT[unit].map((name) => ({
    value: PRESET_FORMULAS[name],
    label: t(`catalog.formula.presets.${name}`),
  }));
  return (
    <>
      <ChipRow<string>
        label={t("catalog.formula.presetsLabel")}
        options={presets}
        value={field.value}
        onChange={field.onChange}
      />
      <FormTextField
        name="formula"
        kind="verbatim"
        label={t("catalog.formula.label")}
        hint={t("catalog.formula.legend")}
      />
      {!fieldState.error && (
        <FormulaExample {...applyDefaultFormula({ unit, formula: field.value })} />
      )}
    </>
  );
}
