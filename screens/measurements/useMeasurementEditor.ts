import { useState } from "react";
import { v4 as createUuid } from "uuid";

import type { MeasurementOutput } from "./measurementForm";
import { buildMeasurements, type MeasurementIdentity } from "../../domain/measurementDrafts";
import { listGroupMembers } from "../../domain/measurements";
import { buildMeasurementWrite } from "../../domain/measurementWrites";
import { overlayChanges } from "../../domain/replication/overlay";
import { useRecordEditor } from "../../hooks/useRecordEditor";
import { useCurrentMember } from "../../hooks/useSession";
import { useAppStore } from "../../hooks/useStore";
import { selectWrites } from "../../store/selectors/queueSelectors";
import { selectTable } from "../../store/selectors/recordSelectors";
import type { RootState } from "../../store/types";
import type { ProjectRecordEditorParams } from "../../types/navigation";
import type { Measurement } from "../../types/records";

interface EditedMeasurements {
  /** What the editor shows first, including rejected input. Empty for a new measurement. */
  initialMeasurements: Measurement[];
  /** The measurement, or its whole group, at the time the editor opened. */
  savedMeasurements: Measurement[];
}

interface MeasurementEditor extends EditedMeasurements {
  isDeletedElsewhere: boolean;
  saveDraft(draft: MeasurementOutput): Promise<void>;
  deleteMeasurements(): Promise<void>;
}

function selectEditedMeasurements(
  state: RootState,
  { projectId, recordId = "", rejectedWriteId }: ProjectRecordEditorParams,
): EditedMeasurements {
  const table = selectTable(state, "measurements", projectId);
  const rejectedChanges = selectWrites(state).find(({ id }) => id === rejectedWriteId)?.changes;
  const initialTable = rejectedChanges
    ? (overlayChanges(table, rejectedChanges) as typeof table)
    : table;
  const measurement = initialTable[recordId];
  return {
    initialMeasurements: measurement ? listGroupMembers(initialTable, measurement) : [],
    savedMeasurements: measurement ? listGroupMembers(table, measurement) : [],
  };
}

/** Like `useRecordEditor`, for a single measurement or the group that it belongs to. */
export function useMeasurementEditor(params: ProjectRecordEditorParams): MeasurementEditor {
  const store = useAppStore();
  const member = useCurrentMember();
  const { recordId, isDeletedElsewhere, saveWrite } = useRecordEditor("measurements", params);
  const [{ initialMeasurements, savedMeasurements }] = useState(() =>
    selectEditedMeasurements(store.getState(), params),
  );

  function saveDraft(draft: MeasurementOutput): Promise<void> {
    const groupId =
      draft.mode === "group" ? (initialMeasurements[0]?.groupId ?? createUuid()) : null;
    const createIdentity = (): MeasurementIdentity => ({
      id: groupId ? createUuid() : recordId,
      revision: 0,
      projectId: params.projectId,
      groupId,
      createdBy: member.id,
      createdAt: new Date().toISOString(),
    });
    const measurements = buildMeasurements(draft, initialMeasurements, createIdentity);
    return saveWrite(buildMeasurementWrite(savedMeasurements, measurements));
  }

  return {
    initialMeasurements,
    savedMeasurements,
    isDeletedElsewhere,
    saveDraft,
    deleteMeasurements: () => saveWrite(buildMeasurementWrite(savedMeasurements, [])),
  };
}
