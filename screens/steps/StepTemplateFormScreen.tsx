import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { createTemplateStep, TemplateStepList } from "./TemplateStepList";
import { BottomBar, Button, IconButton, ScreenLayout, TopBar } from "../../components";
import { MAX_LIST_LENGTH } from "../../constants/limits";
import { buildCreateWrite, buildUpdateWrite } from "../../domain/replication/changes";
import { useAction } from "../../hooks/useAction";
import { useConfirmedDeletion } from "../../hooks/useConfirmedDeletion";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useFormatter } from "../../hooks/useFormatter";
import { useRecordEditor } from "../../hooks/useRecordEditor";
import { useCompanyRecords } from "../../hooks/useRecords";
import { createRefusal } from "../../services/apiErrors";
import type { RecordEditorParams } from "../../types/navigation";

/** Not a `FormScreen`, because a virtualized list cannot stand inside its scroll view. */
export function StepTemplateFormScreen({
  route,
}: StaticScreenProps<RecordEditorParams & { trade?: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { recordId, initialRecord, saveWrite } = useRecordEditor("stepTemplates", route.params);
  const { trade = "" } = initialRecord ?? route.params;
  const tradeName = useFormatter().formatTrade(trade);
  const template = useCompanyRecords("stepTemplates").find((other) => other.trade === trade);
  const [initialSteps] = useState(
    () => (initialRecord ?? template)?.titles.map(createTemplateStep) ?? [],
  );
  const [steps, setSteps] = useState(initialSteps);
  const hasChanges = steps !== initialSteps;
  const allowLeaving = useDiscardGuard(hasChanges);
  const confirmDeletion = useConfirmedDeletion("stepTemplates", template, {
    title: t("steps.templates.deletion.title"),
    message: t("steps.templates.deletion.message", { trade: tradeName }),
  });

  function leaveScreen(): void {
    allowLeaving();
    navigation.goBack();
  }

  const [saveTemplate, isSaving] = useAction(async () => {
    if (steps.length > MAX_LIST_LENGTH) {
      throw createRefusal("limit_exceeded", { limit: String(MAX_LIST_LENGTH) });
    }
    // The screen stays mounted while it slides away, and must not save a second time.
    if (navigation.isFocused()) {
      const titles = steps.map((step) => step.title);
      await saveWrite(
        template
          ? buildUpdateWrite("stepTemplates", template, { titles })
          : buildCreateWrite("stepTemplates", { id: recordId, trade, titles }),
      );
      leaveScreen();
    }
  });

  const [deleteTemplate] = useAction(async () => {
    if (await confirmDeletion?.()) {
      leaveScreen();
    }
  });

  const deleteButton = template && (
    <IconButton icon="trash-can-outline" label={t("common.delete")} onPress={deleteTemplate} />
  );
  const subtitle = t("steps.templates.template");
  return (
    <ScreenLayout topBar={<TopBar title={tradeName} subtitle={subtitle} actions={deleteButton} />}>
      <TemplateStepList steps={steps} onChange={setSteps} />
      {(hasChanges || steps.length > 0) && (
        <BottomBar>
          <Button label={t("steps.templates.save")} isBusy={isSaving} onPress={saveTemplate} />
        </BottomBar>
      )}
    </ScreenLayout>
  );
}
