import { selectionAsync } from "expo-haptics";
import { type ReactElement, type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { StepProgress } from "./StepProgress";
import { StepSheet } from "./StepSheet";
import { CheckRow, ReorderableList, showErrorToast, showUndoToast } from "../../components";
import { toLocalDate } from "../../domain/calendar";
import { sortSteps } from "../../domain/steps";
import { useAction } from "../../hooks/useAction";
import { useFormatter } from "../../hooks/useFormatter";
import { useAppDispatch } from "../../hooks/useStore";
import { reorderSteps, restoreStep, toggleStep } from "../../store/thunks/stepThunks";
import { deleteRecord, updateRecord } from "../../store/thunks/writeThunks";
import type { Step } from "../../types/records";

interface StepListProps {
  steps: readonly Step[];
  isWritable: boolean;
  footer: ReactNode;
}

export function StepList({ steps, isWritable, footer }: StepListProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatDate, timeZone } = useFormatter();
  const [editedStepId, setEditedStepId] = useState<string | null>(null);
  const editedStep = steps.find((step) => step.id === editedStepId);
  const orderedSteps = useMemo(() => sortSteps(steps), [steps]);

  const [saveOrder] = useAction((nextSteps: Step[]) => dispatch(reorderSteps(nextSteps)));
  const [deleteStep] = useAction(async (step: Step) => {
    await dispatch(deleteRecord("steps", step));
    showUndoToast(t("steps.deleted"), () => dispatch(restoreStep(step)));
  });

  function renderStep(step: Step, handle: ReactNode): ReactElement {
    const date = step.doneAt && formatDate(toLocalDate(step.doneAt, timeZone), "dayMonth");
    const handlers = {
      onPress: (): void => setEditedStepId(step.id),
      onToggle(): void {
        void selectionAsync();
        dispatch(toggleStep(step)).catch(showErrorToast);
      },
    };
    return (
      <CheckRow
        title={step.title}
        subtitle={date ? t("steps.doneOn", { date }) : undefined}
        isChecked={step.done}
        accessory={handle}
        {...(isWritable && handlers)}
      />
    );
  }

  return (
    <>
      <ReorderableList
        items={orderedSteps}
        getLabel={(step) => step.title}
        renderItem={renderStep}
        onReorder={isWritable ? saveOrder : undefined}
        header={<StepProgress steps={steps} isProjectClosed={!isWritable} />}
        footer={footer}
      />
      {editedStep && (
        <StepSheet
          title={editedStep.title}
          onRename={(title) => dispatch(updateRecord("steps", editedStep, { title }))}
          onDelete={() => deleteStep(editedStep)}
          onClose={() => setEditedStepId(null)}
        />
      )}
    </>
  );
}
