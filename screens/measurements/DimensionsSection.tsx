import { type ReactElement, useState } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import {
  type DraftProps,
  formatDimensions,
  listItemVariables,
  type MeasurementInput,
} from "./measurementForm";
import { RoomDiagram } from "./RoomDiagram";
import { Card, FormTextField, Notice, SectionHeader } from "../../components";
import { layout } from "../../constants/styles";
import type { Variable } from "../../domain/formula";
import { findLastDimensions } from "../../domain/measurementDrafts";
import { useFormatter } from "../../hooks/useFormatter";
import { useProjectRecords } from "../../hooks/useRecords";
import type { ProjectProps } from "../../types/navigation";

/** Fits a dimension's label at the default text size. */
const MIN_FIELD_WIDTH = 88;

/** Offers the room's last dimensions while any of their fields is still empty. */
function LastDimensionsOffer({ projectId, draft }: ProjectProps & DraftProps): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { setValue } = useFormContext<MeasurementInput>();
  const measurements = useProjectRecords("measurements", projectId);
  const variables = listItemVariables(draft.items);
  const texts = formatDimensions(
    findLastDimensions(measurements, draft.nodeIds, variables),
    formatter,
  );
  const offeredVariables = variables.filter((variable) => texts[variable] !== "");
  if (offeredVariables.every((variable) => variable in draft.dims)) {
    return null;
  }

  function applyDimensions(): void {
    for (const variable of offeredVariables) {
      setValue(`dims.${variable}`, texts[variable], { shouldDirty: true, shouldValidate: true });
    }
  }

  const dimensions = offeredVariables.map((variable) => texts[variable]).join(" × ");
  return (
    <Notice
      icon="history"
      message={t("measurements.lastDimensions", { dimensions })}
      action={{ label: t("measurements.useLastDimensions"), onPress: applyDimensions }}
    />
  );
}

export function DimensionsSection({
  projectId,
  draft,
}: ProjectProps & DraftProps): ReactElement | null {
  const { t } = useTranslation();
  const minWidth = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  const [focusedVariable, setFocusedVariable] = useState<Variable | null>(null);
  const variables = listItemVariables(draft.items);
  if (variables.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t("measurements.dimensions")} />
      <Card>
        <RoomDiagram variables={variables} focusedVariable={focusedVariable} />
        {/* The Next key follows the order of mounting, so the fields mount together. */}
        <View key={variables.join()} style={[layout.fieldRow, styles.fields]}>
          {variables.map((variable) => (
            <FormTextField
              key={variable}
              name={`dims.${variable}`}
              kind="decimal"
              label={t(`measurements.variables.${variable}`)}
              suffix={variable === "n" ? undefined : t("common.units.m")}
              style={[styles.field, { minWidth }]}
              onFocus={() => setFocusedVariable(variable)}
            />
          ))}
        </View>
        <LastDimensionsOffer projectId={projectId} draft={draft} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexWrap: "wrap" },
  field: { flexGrow: 1, width: "30%" },
});
