import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { Button, FormSheet, FormTextField } from "../../components";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import { requiredText } from "../../utils/validators";

const stepSchema = z.object({ title: requiredText });

interface StepSheetProps {
  title: string;
  onRename(title: string): Promise<void> | void;
  onDelete(): void;
  onClose(): void;
}

/** Renames or deletes a step of a project or of a template. */
export function StepSheet({ title, onRename, onDelete, onClose }: StepSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useValidatedForm(stepSchema, { title });
  const deleteButton = (
    <Button
      variant="destructive"
      icon="trash-can-outline"
      label={t("steps.delete")}
      onPress={() => {
        onClose();
        onDelete();
      }}
    />
  );
  return (
    <FormSheet
      form={form}
      title={t("steps.edit")}
      footer={deleteButton}
      onSubmit={(values) => onRename(values.title)}
      onClose={onClose}
    >
      <FormTextField control={form.control} name="title" label={t("steps.step")} />
    </FormSheet>
  );
}
