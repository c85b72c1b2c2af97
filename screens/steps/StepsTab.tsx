import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { StepList } from "./StepList";
import { TemplateChoiceSheet } from "./TemplateChoiceSheet";
import { type Action, Button, EmptyState, FloatingButton, TextPromptSheet } from "../../components";
import { useIsProjectWritable, useProjectRecords } from "../../hooks/useRecords";
import { useAppDispatch } from "../../hooks/useStore";
import { appendSteps } from "../../store/thunks/stepThunks";
import type { ProjectProps } from "../../types/navigation";

export function StepsTab({ projectId }: ProjectProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const steps = useProjectRecords("steps", projectId);
  const isWritable = useIsProjectWritable(projectId);
  const [openSheet, setOpenSheet] = useState<"newStep" | "templates" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const hasSteps = steps.length > 0;
  const addAction: Action = {
    label: t("steps.add"),
    icon: "plus",
    onPress: () => setOpenSheet("newStep"),
  };
  const templateAction: Action = {
    label: t("steps.addFromTemplate"),
    onPress: () => setOpenSheet("templates"),
  };

  return (
    <>
      {hasSteps ? (
        <StepList
          steps={steps}
          isWritable={isWritable}
          footer={isWritable && <Button variant="text" {...templateAction} />}
        />
      ) : (
        <EmptyState
          illustration="format-list-checks"
          title={t("steps.empty.title")}
          message={t("steps.empty.message")}
          action={isWritable && addAction}
          secondaryAction={isWritable && templateAction}
        />
      )}
      {hasSteps && isWritable && <FloatingButton {...addAction} />}
      {openSheet === "newStep" && (
        <TextPromptSheet
          title={t("steps.add")}
          label={t("steps.step")}
          onSave={(title) => dispatch(appendSteps(projectId, [title]))}
          onClose={closeSheet}
        />
      )}
      {openSheet === "templates" && (
        <TemplateChoiceSheet projectId={projectId} onClose={closeSheet} />
      )}
    </>
  );
}
