import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";

import { ConditionField } from "./ConditionField";
import { entrySchema } from "./entrySchema";
import { PhotosField } from "./PhotosField";
import { useSurveyItems } from "./useSurveyItems";
import { AppText, FormScreen, FormTextField } from "../../components";
import { findTreeNode, getNodePath } from "../../domain/structure";
import {
  buildEntryCreation,
  buildEntryUpdate,
  findNextItem,
  getPhotoChoices,
  resolvePhotoChoices,
} from "../../domain/survey";
import { useConfirmedDeletion } from "../../hooks/useConfirmedDeletion";
import { useFormatter } from "../../hooks/useFormatter";
import { useRecordEditor } from "../../hooks/useRecordEditor";
import { useProjectRecords } from "../../hooks/useRecords";
import { usePermissions } from "../../hooks/useSession";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import type { ProjectRecordEditorParams } from "../../types/navigation";
import { NodeField } from "../structure/NodeField";

/** The Sync screen names the entry; every other caller names the node. */
export type SurveyEntryParams = ProjectRecordEditorParams & { nodeId?: string };

const NO_FINDINGS = { notes: "", photoIds: [] };

export function SurveyEntryForm(params: SurveyEntryParams): ReactElement {
  const { projectId, rejectedWriteId } = params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatInput } = useFormatter();
  const { canManage } = usePermissions();
  const nodes = useProjectRecords("structureNodes", projectId);
  const photos = useProjectRecords("photos", projectId);
  const items = useSurveyItems(projectId);
  const { initialRecord, ...editor } = useRecordEditor("surveyEntries", params);
  // An entry that was deleted elsewhere while it was open is created again.
  const savedEntry = editor.isDeletedElsewhere ? undefined : editor.savedRecord;

  const form = useValidatedForm(entrySchema, {
    nodeId: initialRecord?.nodeId ?? params.nodeId ?? "",
    condition: initialRecord?.condition ?? "",
    notes: initialRecord?.notes ?? "",
    photoChoices: initialRecord ? getPhotoChoices(photos, initialRecord) : {},
    estimate: formatInput(initialRecord?.estimate, 2),
  });
  const { control } = form;
  const { field: nodeField, fieldState: nodeState } = useController({ control, name: "nodeId" });
  const node = findTreeNode(nodes, nodeField.value);
  const nextItem = initialRecord ? undefined : findNextItem(items, node?.id);
  const deleteEntry = useConfirmedDeletion("surveyEntries", savedEntry, {
    title: t("survey.deleteTitle"),
    message: t("survey.deleteMessage", { room: getNodePath(nodes, savedEntry?.nodeId) }),
  });

  async function saveEntry(values: z.output<typeof entrySchema>): Promise<boolean> {
    if (!node) {
      return false;
    }
    const { nodeId, photoChoices, condition, notes } = values;
    const { photoIds } = resolvePhotoChoices(photos, nodeId, photoChoices);
    const assessment = { condition, notes, photoIds, estimate: canManage ? values.estimate : null };
    await editor.saveWrite(
      savedEntry
        ? // A correction shows the rejected input, so the user has not seen the saved findings.
          buildEntryUpdate(savedEntry, assessment, rejectedWriteId ? NO_FINDINGS : savedEntry)
        : buildEntryCreation({ ...assessment, projectId, nodeId }),
    );
    return true;
  }

  function openNode(nodeId: string): void {
    navigation.dispatch(StackActions.replace("SurveyEntryForm", { projectId, nodeId }));
  }

  return (
    <FormScreen
      form={form}
      title={node?.label ?? t("survey.title")}
      subtitle={getNodePath(nodes, node?.parentId)}
      submitLabel={nextItem && t("survey.saveAndContinue")}
      summary={
        nextItem && (
          <AppText variant="small" color="textSecondary" align="center" numberOfLines={1}>
            {t("survey.upNext", { room: nextItem.path })}
          </AppText>
        )
      }
      onSubmit={saveEntry}
      onSaved={nextItem && ((): void => openNode(nextItem.id))}
      onDelete={deleteEntry}
    >
      {(!node || nodeState.isDirty) && (
        <NodeField
          projectId={projectId}
          value={nodeField.value}
          error={node ? undefined : t("survey.roomDeleted")}
          onChange={nodeField.onChange}
        />
      )}
      <ConditionField />
      <FormTextField
        control={control}
        name="notes"
        label={t("common.notes")}
        placeholder={t("survey.notesPlaceholder")}
        multiline
      />
      {canManage && (
        <FormTextField
          control={control}
          name="estimate"
          label={t("survey.estimate")}
          kind="decimal"
          suffix="€"
        />
      )}
      {node && <PhotosField projectId={projectId} nodeId={node.id} />}
    </FormScreen>
  );
}
