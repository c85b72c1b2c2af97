import type { ReactElement } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { UsageInput } from "./usageSchema";
import { ChipRow, FormTextField, SegmentedControl } from "../../components";
import { listNameSuggestions, USAGE_KINDS } from "../../domain/usages";
import { useProjectRecords } from "../../hooks/useRecords";
import type { ProjectProps } from "../../types/navigation";
import type { Usage } from "../../types/records";

const DEFAULT_UNITS = { material: "pc", machine: "h" } as const;

export function FreeItemFields({ projectId }: ProjectProps): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<UsageInput>();
  const [kind, freeName] = useWatch({ control, name: ["kind", "freeName"] });
  const usages = useProjectRecords("usages", projectId);
  const assignments = useProjectRecords("assignments", projectId);
  const suggestions = listNameSuggestions(kind, usages, assignments);

  function selectKind(nextKind: Usage["kind"]): void {
    if (nextKind !== kind) {
      setValue("kind", nextKind, { shouldDirty: true });
      setValue("unit", DEFAULT_UNITS[nextKind]);
      setValue("hours", "");
    }
  }

  function applySuggestion(name: string): void {
    const unit = suggestions.find((suggestion) => suggestion.name === name)?.unit;
    setValue("freeName", name, { shouldDirty: true, shouldValidate: true });
    setValue("unit", unit ?? DEFAULT_UNITS[kind]);
  }

  return (
    <>
      <SegmentedControl
        label={t("usages.kind")}
        options={USAGE_KINDS.map((value) => ({ value, label: t(`usages.kinds.${value}`) }))}
        value={kind}
        onChange={selectKind}
      />
      <View>
        <FormTextField control={control} name="freeName" label={t("usages.name")} />
        {suggestions.length > 0 && (
          <ChipRow
            label={t("planning.form.suggestions")}
            options={suggestions.map(({ name }) => ({ value: name, label: name }))}
            value={freeName}
            onChange={applySuggestion}
          />
        )}
      </View>
    </>
  );
}
