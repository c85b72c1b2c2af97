import type { ReactElement, ReactNode } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";

import { ChipRow, FormSheet, FormTextField } from "../../components";
import type { DraftItem } from "../../domain/measurementDrafts";
import { listRecentFreeItems } from "../../domain/measurements";
import { useCompanyRecord, useProjectRecords } from "../../hooks/useRecords";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import type { ProjectProps } from "../../types/navigation";
import { requiredText } from "../../utils/validators";
import { FormulaField, UnitField } from "../catalog/FormulaFields";
import { applyDefaultFormula, formulaSchema } from "../catalog/formulaSchema";

const draftItemSchema = formulaSchema.extend({ freeName: requiredText.nullable() });

type DraftItemValues = z.input<typeof draftItemSchema>;

/** Repeats a free item exactly, so that its measurements add up to one line of a quote. */
function RecentFreeItems({ projectId }: ProjectProps): ReactElement | null {
  const { t } = useTranslation();
  const { control, reset } = useFormContext<DraftItemValues>();
  const selectedName = useWatch({ control, name: "freeName" });
  const freeItems = listRecentFreeItems(useProjectRecords("measurements", projectId));
  if (freeItems.length === 0) {
    return null;
  }
  return (
    <ChipRow
      label={t("measurements.recentFreeItems")}
      options={freeItems.map(({ freeName }) => ({ value: freeName, label: freeName ?? "" }))}
      value={selectedName}
      onChange={(name) => reset(freeItems.find(({ freeName }) => freeName === name))}
    />
  );
}

interface DraftItemSheetProps extends ProjectProps {
  item: DraftItem;
  footer: ReactNode;
  onSave(item: DraftItem): void;
  onClose(): void;
}

/** Edits a free item, or the formula with which a catalogue item is measured here. */
export function DraftItemSheet({
  projectId,
  item,
  footer,
  onSave,
  onClose,
}: DraftItemSheetProps): ReactElement {
  const { t } = useTranslation();
  const catalogItem = useCompanyRecord("catalogItems", item.itemId);
  const form = useValidatedForm(draftItemSchema, item);
  return (
    <FormSheet
      form={form}
      title={catalogItem?.name ?? t("catalog.freeItem")}
      submitLabel={t("common.done")}
      footer={footer}
      onSubmit={(fields) => {
        onSave({ ...item, ...applyDefaultFormula(fields) });
      }}
      onClose={onClose}
    >
      {item.itemId === null && (
        <>
          <RecentFreeItems projectId={projectId} />
          <FormTextField control={form.control} name="freeName" label={t("common.name")} />
          <UnitField />
        </>
      )}
      <FormulaField />
    </FormSheet>
  );
}
