import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormSheet, FormTextField } from "../../components";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import type { ProjectProps } from "../../types/navigation";
import { requiredText } from "../../utils/validators";
import { NodeField } from "../structure/NodeField";

const detailsSchema = z.object({ name: requiredText, nodeId: z.string().nullable() });

export type SketchDetails = z.output<typeof detailsSchema>;

interface SketchDetailsSheetProps extends ProjectProps {
  details: SketchDetails;
  onSubmit(details: SketchDetails): Promise<void> | void;
  onClose(): void;
}

export function SketchDetailsSheet({
  projectId,
  details: { name, nodeId },
  ...sheetProps
}: SketchDetailsSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useValidatedForm(detailsSchema, { name, nodeId });
  const { field } = useController({ control: form.control, name: "nodeId" });
  return (
    <FormSheet
      {...sheetProps}
      form={form}
      title={t("sketches.details")}
      submitLabel={t("common.done")}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t("common.name")}
        selectTextOnFocus
      />
      <NodeField projectId={projectId} value={field.value} onChange={field.onChange} isOptional />
    </FormSheet>
  );
}
