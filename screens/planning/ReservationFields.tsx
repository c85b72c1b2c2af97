import type { ReactElement } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { AssignmentInput } from "./assignmentSchema";
import { useReservationSuggestions } from "./useReservationSuggestions";
import { ChipRow, FormEnumField, FormSegmentedControl, FormTextField } from "../../components";
import { layout } from "../../constants/styles";
import { UNITS } from "../../constants/units";

const RESERVATION_KINDS = ["machine", "material"] as const;

export function ReservationFields(): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<AssignmentInput>();
  const [kind, name] = useWatch({ control, name: ["kind", "name"] });
  const suggestions = useReservationSuggestions(kind, name);

  function applySuggestion(suggestedName: string): void {
    const unit = suggestions.find((suggestion) => suggestion.name === suggestedName)?.unit;
    setValue("name", suggestedName, { shouldDirty: true, shouldValidate: true });
    if (unit && kind === "material") {
      setValue("unit", unit);
    }
  }

  return (
    <>
      <FormSegmentedControl
        control={control}
        name="kind"
        label={t("planning.form.reservation")}
        options={RESERVATION_KINDS.map((value) => ({ value, label: t(`planning.form.${value}`) }))}
      />
      <View>
        <FormTextField control={control} name="name" label={t("planning.form.name")} />
        {suggestions.length > 0 && (
          <ChipRow
            label={t("planning.form.suggestions")}
            options={suggestions.map((item) => ({ value: item.name, label: item.name }))}
            value={name}
            onChange={applySuggestion}
          />
        )}
      </View>
      {kind === "material" && (
        <View style={layout.fieldRow}>
          <FormTextField
            control={control}
            name="qty"
            kind="decimal"
            label={t("planning.form.quantity")}
            style={layout.fill}
          />
          <FormEnumField
            control={control}
            name="unit"
            label={t("common.unit")}
            options={UNITS.map((value) => ({ value, label: t(`common.units.${value}`) }))}
            style={layout.fill}
          />
        </View>
      )}
    </>
  );
}
