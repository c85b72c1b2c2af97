import { type ReactElement, useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ChipGroup } from "./ChipGroup";
import { DeductionSheet } from "./DeductionSheet";
import type { DraftProps, MeasurementInput } from "./measurementForm";
import { Chip, Icon, ListRow, RowGroup, SectionHeader } from "../../components";
import { listAreaItems, listDeductedKeys } from "../../domain/measurementDrafts";
import {
  calculateDeductionArea,
  type Deduction,
  formatDeduction,
  getItemName,
  isDeducted,
} from "../../domain/measurements";
import { useFormatter } from "../../hooks/useFormatter";
import { useCompanyTable } from "../../hooks/useRecords";
import { toggleItem } from "../../utils/collections";

function DeductionRow({
  draft,
  deduction,
  onPress,
}: DraftProps & { deduction: Deduction; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const { formatInput, formatQuantity } = useFormatter();
  const deductedKeys = listDeductedKeys(draft.items);
  const thresholds = draft.items
    .filter(({ key }) => deductedKeys.includes(key))
    .map((item) => item.deductionThreshold);
  const isApplied = thresholds.some((threshold) => isDeducted(deduction, threshold));
  const arithmetic = formatDeduction(deduction, formatInput);
  const note = t("measurements.deduction.belowThreshold", {
    threshold: formatInput(thresholds[0]),
  });
  return (
    <ListRow
      title={deduction.label || t("measurements.deduction.opening")}
      subtitle={isApplied ? arithmetic : `${arithmetic}\n${note}`}
      value={isApplied ? `−${formatQuantity(calculateDeductionArea(deduction), "m2")}` : undefined}
      onPress={onPress}
    />
  );
}

/** Chooses which of several areas have the openings: the walls, but not the ceiling. */
function DeductedItemChips(): ReactElement {
  const { t } = useTranslation();
  const catalogItems = useCompanyTable("catalogItems");
  const { field } = useController<MeasurementInput, "items">({ name: "items" });
  const deductedKeys = listDeductedKeys(field.value);

  function toggleDeductions(key: string): void {
    const nextKeys = toggleItem(deductedKeys, key);
    if (nextKeys.length > 0) {
      field.onChange(
        field.value.map((item) => ({ ...item, takesDeductions: nextKeys.includes(item.key) })),
      );
    }
  }

  return (
    <>
      <SectionHeader title={t("measurements.deduction.items")} />
      <ChipGroup>
        {listAreaItems(field.value).map((item) => {
          const isSelected = deductedKeys.includes(item.key);
          return (
            <Chip
              key={item.key}
              role="checkbox"
              icon={isSelected ? "check" : undefined}
              label={getItemName(item, catalogItems)}
              isSelected={isSelected}
              onPress={() => toggleDeductions(item.key)}
            />
          );
        })}
      </ChipGroup>
    </>
  );
}

export function DeductionsSection({ draft }: DraftProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController<MeasurementInput, "deductions">({ name: "deductions" });
  // The index after the last deduction stands for a new one.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const deductions = field.value;

  function replaceDeduction(index: number, replacements: Deduction[]): void {
    field.onChange([
      ...deductions.slice(0, index),
      ...replacements,
      ...deductions.slice(index + 1),
    ]);
    setEditedIndex(null);
  }

  return (
    <>
      {deductions.length > 0 && <SectionHeader title={t("measurements.deduction.section")} />}
      <RowGroup>
        {deductions.map((deduction, index) => (
          <DeductionRow
            key={index}
            draft={draft}
            deduction={deduction}
            onPress={() => setEditedIndex(index)}
          />
        ))}
        <ListRow
          title={t("measurements.deduction.add")}
          titleColor="primary"
          leading={<Icon name="minus-circle-outline" color="primary" />}
          trailing={null}
          onPress={() => setEditedIndex(deductions.length)}
        />
      </RowGroup>
      {deductions.length > 0 && listAreaItems(draft.items).length > 1 && <DeductedItemChips />}
      {editedIndex !== null && (
        <DeductionSheet
          deduction={deductions[editedIndex]}
          onSave={(deduction) => replaceDeduction(editedIndex, [deduction])}
          onRemove={() => replaceDeduction(editedIndex, [])}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
