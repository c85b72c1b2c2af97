import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { DraftProps } from "./measurementForm";
import { AppText, Notice } from "../../components";
import { layout } from "../../constants/styles";
import {
  type DraftItem,
  findQuantityError,
  previewQuantity,
  toQuantityInput,
} from "../../domain/measurementDrafts";
import { formatArithmetic, getItemName } from "../../domain/measurements";
import { roundQuantity, toDecimal } from "../../domain/money";
import { useFormatter } from "../../hooks/useFormatter";
import { useCompanyTable } from "../../hooks/useRecords";
import { describeFormulaError } from "../catalog/formulaSchema";

/** The live result above the editor's Save button. */
export function ResultSummary({
  draft,
  measurementCount,
}: DraftProps & { measurementCount: number }): ReactElement | null {
  const { t } = useTranslation();
  const { formatInput, formatQuantity } = useFormatter();
  const catalogItems = useCompanyTable("catalogItems");
  const [firstItem, ...otherItems] = draft.items;
  const failure = findQuantityError(draft);

  function formatResult(item: DraftItem, roomCount = 1): string {
    const quantity = previewQuantity(draft, item);
    return typeof quantity === "string"
      ? formatQuantity(roundQuantity(toDecimal(quantity).times(roomCount)), item.unit)
      : `– ${t(`common.units.${item.unit}`)}`;
  }

  if (!firstItem) {
    return null;
  }
  if (failure) {
    const prefix = otherItems.length > 0 ? `${getItemName(failure.item, catalogItems)}: ` : "";
    return <Notice tone="error" message={prefix + describeFormulaError(failure.error)} />;
  }
  if (otherItems.length > 0) {
    return (
      <View role="status">
        <AppText variant="caption" color="textSecondary">
          {t("measurements.perRoom")}
        </AppText>
        <AppText weight="semibold" numberOfLines={2} isNumeric>
          {draft.items.map((item) => formatResult(item).replace(" ", "\u00A0")).join(" · ")}
        </AppText>
      </View>
    );
  }
  return (
    <View role="status" style={layout.row}>
      <View style={layout.fill}>
        <AppText variant="small" color="textSecondary" numberOfLines={2}>
          {formatArithmetic(toQuantityInput(draft, firstItem), formatInput)}
        </AppText>
        {measurementCount > 1 && (
          <AppText variant="small" color="textSecondary">
            {t("measurements.groupTotal", {
              count: measurementCount,
              total: formatResult(firstItem, measurementCount),
            })}
          </AppText>
        )}
      </View>
      <AppText variant="headline" isNumeric>
        {formatResult(firstItem)}
      </AppText>
    </View>
  );
}
