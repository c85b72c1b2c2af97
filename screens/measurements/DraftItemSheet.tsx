import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { FormSheet, FormTextField } from "../../components";
import type { DraftItem } from "../../domain/measurementDrafts";
import { useCompanyRecord } from "../../hooks/useRecords";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import { requiredText } from "../../utils/validators";
import { FormulaField, UnitField } from "../catalog/FormulaFields";
import { applyDefaultFormula, formulaSchema } from "../catalog/formulaSchema";

const draftItemSchema = formulaSchema.extend({ freeName: requiredText.nullable() });

interface DraftItemSheetProps {
  item: DraftItem;
  footer: ReactNode;
  onSave(item: DraftItem): void;
  onClose(): void;
}

/** Edits a free item, or the formula with which a catalogue item is measured here. */
export function DraftItemSheet({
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
          <FormTextField
            control={form.control}
            name="freeName"
            label={t("common.name")}
            autoFocus={item.freeName === ""}
          />
          <UnitField />
        </>
      )}
      <FormulaField />
    </FormSheet>
  );
}
