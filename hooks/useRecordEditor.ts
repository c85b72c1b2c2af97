import { useState } from "react";
import { v4 as createUuid } from "uuid";

import { useAppSelector, useAppStore } from "./useStore";
import { COMPANY_SCOPE_ID } from "../constants/collections";
import { selectWriteRecord, selectWrites } from "../store/selectors/queueSelectors";
import { selectRecord } from "../store/selectors/recordSelectors";
import { correctRejectedWrite } from "../store/thunks/rejectionThunks";
import { enqueueWrite } from "../store/thunks/writeThunks";
import type { RecordEditorParams } from "../types/navigation";
import type { CollectionName, RecordOf } from "../types/records";
import type { WriteDraft } from "../types/replication";

export interface RecordEditor<C extends CollectionName> {
  /** The id of the edited record, or a new id. */
  recordId: string;
  /** The values to show first, including rejected input. Undefined for a new record. */
  initialRecord: RecordOf<C> | undefined;
  /**
   * The saved record at the time the editor opened, or undefined if saving must create it. Send
   * only the fields that differ from it, so that a colleague's change to another field survives.
   */
  savedRecord: RecordOf<C> | undefined;
  isDeletedElsewhere: boolean;
  saveWrite(write: WriteDraft): Promise<void>;
}

/** Lets one form create a record, edit it, or correct a write that was not accepted. */
export function useRecordEditor<C extends CollectionName>(
  collection: C,
  params: RecordEditorParams & { projectId?: string },
): RecordEditor<C> {
  const store = useAppStore();
  const { rejectedWriteId, projectId: scopeId = COMPANY_SCOPE_ID } = params;
  const [recordId] = useState(() => params.recordId ?? createUuid());
  const currentRecord = useAppSelector((state) =>
    selectRecord(state, collection, scopeId, recordId),
  );
  const [savedRecord] = useState(currentRecord);
  const [initialRecord] = useState(() =>
    rejectedWriteId ? selectWriteRecord(store.getState(), rejectedWriteId) : currentRecord,
  );

  function saveWrite(write: WriteDraft): Promise<void> {
    const rejectedWrite = selectWrites(store.getState()).find(({ id }) => id === rejectedWriteId);
    return store.dispatch(
      rejectedWrite ? correctRejectedWrite(rejectedWrite, write) : enqueueWrite(write),
    );
  }

  const isDeletedElsewhere = savedRecord !== undefined && currentRecord === undefined;
  return { recordId, initialRecord, savedRecord, isDeletedElsewhere, saveWrite };
}
