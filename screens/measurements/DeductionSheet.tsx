import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { deductionSchema } from "./measurementForm";
import { Button, ChipRow, FormSheet, FormTextField } from "../../components";
import { layout } from "../../constants/styles";
import type { Deduction } from "../../domain/measurements";
import { useFormatter } from "../../hooks/useFormatter";
import { useValidatedForm } from "../../hooks/useValidatedForm";

const OPENING_KINDS = ["window", "door", "niche"] as const;
const SIZE_FIELDS = ["width", "height"] as const;

interface DeductionSheetProps {
  /** Undefined for a new deduction. */
  deduction: Deduction | undefined;
  onSave(deduction: Deduction): void;
  onRemove(): void;
  onClose(): void;
}

export function DeductionSheet({
  deduction,
  onSave,
  onRemove,
  onClose,
}: DeductionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatInput } = useFormatter();
  const form = useValidatedForm(deductionSchema, {
    label: deduction?.label ?? t("measurements.deduction.window"),
    width: formatInput(deduction?.width, 2),
    height: formatInput(deduction?.height, 2),
    count: formatInput(deduction?.count ?? 1),
  });
  const { control } = form;
  const { field: labelField } = useController({ control, name: "label" });
  const labels = OPENING_KINDS.map((kind): string => t(`measurements.deduction.${kind}`));

  return (
    <FormSheet
      form={form}
      title={t("measurements.deduction.title")}
      submitLabel={t("common.done")}
      footer={
        deduction && <Button variant="destructive" label={t("common.remove")} onPress={onRemove} />
      }
      onSubmit={onSave}
      onClose={onClose}
    >
      <ChipRow
        label={t("measurements.deduction.opening")}
        options={labels.map((label) => ({ value: label, label }))}
        value={labelField.value}
        onChange={labelField.onChange}
      />
      <FormTextField control={control} name="label" label={t("common.name")} />
      <View style={layout.fieldRow}>
        {SIZE_FIELDS.map((name) => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            kind="decimal"
            label={t(`measurements.deduction.${name}`)}
            suffix={t("common.units.m")}
            style={layout.fill}
          />
        ))}
        <FormTextField
          control={control}
          name="count"
          kind="integer"
          label={t("measurements.deduction.count")}
          style={layout.fill}
        />
      </View>
    </FormSheet>
  );
}
