import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DeductionsSection } from "./DeductionsSection";
import { DimensionsSection } from "./DimensionsSection";
import { ItemsSection } from "./ItemsSection";
import {
  formatDimensions,
  type MeasurementInput,
  type MeasurementOutput,
  measurementSchema,
  MODES,
  useLiveDraft,
} from "./measurementForm";
import { ResultSummary } from "./ResultSummary";
import { RoomsSection } from "./RoomsSection";
import { useConfirmDeletion } from "./useConfirmDeletion";
import { useMeasurementEditor } from "./useMeasurementEditor";
import { FormScreen, Notice, SegmentedControl } from "../../components";
import { MAX_LIST_LENGTH } from "../../constants/limits";
import {
  findQuantityError,
  listAreaItems,
  listDraftCells,
  toDraft,
} from "../../domain/measurementDrafts";
import { getItemName } from "../../domain/measurements";
import { findOnlyRoom, findTreeNode } from "../../domain/structure";
import { useFormatter } from "../../hooks/useFormatter";
import { useCompanyRecord, useCompanyTable, useProjectRecords } from "../../hooks/useRecords";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import type { ProjectRecordEditorParams } from "../../types/navigation";
import type { Measurement } from "../../types/records";
import { sortByName } from "../../utils/collections";

type MeasurementEditorParams = ProjectRecordEditorParams & {
  /** The room of a new measurement. */
  nodeId?: string;
};

function useInitialValues(
  measurements: readonly Measurement[],
  { projectId, nodeId }: MeasurementEditorParams,
): MeasurementInput {
  const formatter = useFormatter();
  const nodes = useProjectRecords("structureNodes", projectId);
  const catalogItems = useCompanyTable("catalogItems");
  const { nodeIds, items, dims, deductions } = toDraft(measurements);
  const defaultNodeId = measurements.length === 0 && (nodeId ?? findOnlyRoom(nodes)?.id);
  return {
    mode: measurements[0]?.groupId ? "group" : "single",
    // A rejected write may name a room that has been deleted meanwhile.
    nodeIds: defaultNodeId ? [defaultNodeId] : nodeIds.filter((id) => findTreeNode(nodes, id)),
    items: sortByName(items, (item) => getItemName(item, catalogItems)),
    dims: formatDimensions(dims, formatter),
    deductions,
  };
}

export function MeasurementEditorScreen({
  route,
}: StaticScreenProps<MeasurementEditorParams>): ReactElement {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const confirmDeletion = useConfirmDeletion();
  const project = useCompanyRecord("projects", projectId);
  const editor = useMeasurementEditor(route.params);
  const { initialMeasurements, savedMeasurements } = editor;
  const form = useValidatedForm(
    measurementSchema,
    useInitialValues(initialMeasurements, route.params),
  );
  const draft = useLiveDraft(form.control);
  const measurementCount = listDraftCells(draft, initialMeasurements).length;
  const isSaved = savedMeasurements.length > 0;

  function changeMode(mode: MeasurementInput["mode"]): void {
    form.setValue("mode", mode);
    if (mode === "single") {
      form.setValue("nodeIds", draft.nodeIds.slice(0, 1));
      form.setValue("items", draft.items.slice(0, 1));
    }
  }

  async function saveMeasurements(values: MeasurementOutput): Promise<boolean> {
    if (measurementCount === 0 || measurementCount > MAX_LIST_LENGTH) {
      form.setError("nodeIds", {
        message: t("measurements.groupLimit", { limit: MAX_LIST_LENGTH }),
      });
      return false;
    }
    // `ResultSummary` already shows this error.
    if (findQuantityError(values)) {
      return false;
    }
    await editor.saveDraft(values);
    return true;
  }

  async function deleteMeasurements(): Promise<boolean> {
    const isConfirmed = await confirmDeletion(savedMeasurements);
    if (isConfirmed) {
      await editor.deleteMeasurements();
    }
    return isConfirmed;
  }

  return (
    <FormScreen
      form={form}
      title={isSaved ? t(`measurements.edit.${draft.mode}`) : t("measurements.new")}
      subtitle={project?.name}
      submitLabel={t("measurements.save", { count: Math.max(measurementCount, 1) })}
      summary={<ResultSummary draft={draft} measurementCount={measurementCount} />}
      isDeletedElsewhere={editor.isDeletedElsewhere || !project}
      onSubmit={saveMeasurements}
      onDelete={isSaved ? deleteMeasurements : undefined}
    >
      {initialMeasurements.length === 0 && (
        <SegmentedControl
          label={t("measurements.mode")}
          options={MODES.map((value) => ({ value, label: t(`measurements.modes.${value}`) }))}
          value={draft.mode}
          onChange={changeMode}
        />
      )}
      {savedMeasurements.length > 1 && (
        <Notice
          tone="primary"
          icon="link-variant"
          message={t("measurements.groupNotice", { count: savedMeasurements.length })}
        />
      )}
      <RoomsSection projectId={projectId} draft={draft} />
      <ItemsSection projectId={projectId} draft={draft} />
      {draft.items.length === 0 && <Notice message={t(`measurements.modeHints.${draft.mode}`)} />}
      <DimensionsSection projectId={projectId} draft={draft} />
      {listAreaItems(draft.items).length > 0 && <DeductionsSection draft={draft} />}
    </FormScreen>
  );
}
