import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { v4 as createUuid } from "uuid";

import { StepSheet } from "./StepSheet";
import {
  type Action,
  AppText,
  Button,
  EmptyState,
  ListRow,
  ReorderableList,
  TextPromptSheet,
} from "../../components";

/** A template stores only titles. The id identifies a row while the editor is open. */
interface TemplateStep {
  id: string;
  title: string;
}

export function createTemplateStep(title: string): TemplateStep {
  return { id: createUuid(), title };
}

interface TemplateStepListProps {
  steps: readonly TemplateStep[];
  onChange(steps: TemplateStep[]): void;
}

export function TemplateStepList({ steps, onChange }: TemplateStepListProps): ReactElement {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const [editedStep, setEditedStep] = useState<TemplateStep | null>(null);
  const addAction: Action = {
    label: t("steps.add"),
    icon: "plus",
    onPress: () => setIsAdding(true),
  };

  function renameStep(title: string): void {
    onChange(steps.map((step) => (step === editedStep ? { ...step, title } : step)));
  }

  return (
    <>
      {steps.length === 0 ? (
        <EmptyState
          illustration="format-list-checks"
          title={t("steps.empty.title")}
          message={t("steps.templates.emptyMessage")}
          action={addAction}
        />
      ) : (
        <ReorderableList
          items={steps}
          getLabel={(step) => step.title}
          onReorder={onChange}
          footer={<Button variant="tonal" {...addAction} />}
          renderItem={(step, handle) => (
            <ListRow
              title={step.title}
              leading={
                <AppText weight="semibold" color="primary" isNumeric style={styles.position}>
                  {steps.indexOf(step) + 1}
                </AppText>
              }
              accessory={handle}
              onPress={() => setEditedStep(step)}
            />
          )}
        />
      )}
      {isAdding && (
        <TextPromptSheet
          title={t("steps.add")}
          label={t("steps.step")}
          onSave={(title) => onChange([...steps, createTemplateStep(title)])}
          onClose={() => setIsAdding(false)}
        />
      )}
      {editedStep && (
        <StepSheet
          title={editedStep.title}
          onRename={renameStep}
          onDelete={() => onChange(steps.filter((step) => step !== editedStep))}
          onClose={() => setEditedStep(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  position: { minWidth: 20, textAlign: "center" },
});
