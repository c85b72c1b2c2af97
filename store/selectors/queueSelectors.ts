import { createSelector } from "@reduxjs/toolkit";

import { applyChange } from "../../domain/replication/overlay";
import { listWriteFiles } from "../../domain/replication/writeFiles";
import {
  findRejectedDependencyId,
  isNotAccepted,
  isUnsent,
  listBlockedWrites,
} from "../../domain/replication/writeQueue";
import type { AnyRecord } from "../../types/records";
import type { QueuedUpload, QueuedWrite } from "../../types/replication";
import type { RootState } from "../types";
import { selectTable } from "./recordSelectors";

export function selectWrites(state: RootState): readonly QueuedWrite[] {
  return state.writeQueue.writes;
}

export const selectUploads = createSelector(
  [(state: RootState) => state.fileQueue.uploads],
  (uploads) => Object.values(uploads),
);

export const selectUnsentWrites = createSelector([selectWrites], (writes) =>
  writes.filter(isUnsent),
);

export const selectRejectedWrites = createSelector([selectWrites], (writes) =>
  writes.filter((write) => write.status.name === "rejected"),
);

export function selectRejectedDependencyId(
  state: RootState,
  write: QueuedWrite,
): string | undefined {
  return findRejectedDependencyId(
    selectWrites(state),
    write,
    ({ collection, scopeId, recordId }) => recordId in selectTable(state, collection, scopeId),
  );
}

export const selectFailedUploads = createSelector([selectUploads], (uploads) =>
  uploads.filter((upload) => upload.error !== null),
);

export function filterReferencedUploads(
  uploads: readonly QueuedUpload[],
  writes: readonly QueuedWrite[],
): QueuedUpload[] {
  const fileRefs = new Set(listWriteFiles(writes).map((file) => file.fileRef));
  return uploads.filter((upload) => fileRefs.has(upload.fileRef));
}

/** A record and its file count as one change, as they do for the user. */
export const selectUnsentCount = createSelector(
  [selectUnsentWrites, selectUploads],
  (writes, uploads) => {
    const waitingUploads = uploads.filter((upload) => upload.error === null);
    const referencedCount = filterReferencedUploads(waitingUploads, writes).length;
    return writes.length + waitingUploads.length - referencedCount;
  },
);

export function selectNotAcceptedCount(state: RootState): number {
  return selectRejectedWrites(state).length + selectFailedUploads(state).length;
}

/**
 * Returns the record that a write is about, as the user last entered it. Unlike the record
 * selectors it includes input that was not accepted, and it ignores deletions.
 */
export function selectWriteRecord(state: RootState, writeId: string): AnyRecord | undefined {
  const writes = selectWrites(state);
  const selectedWrite = writes.find((write) => write.id === writeId);
  if (!selectedWrite) {
    return undefined;
  }
  const [target] = selectedWrite.changes;
  const blockedWrites = listBlockedWrites(writes, writeId);
  const confirmedTable = state.records.scopes[target.scopeId]?.tables[target.collection];
  return writes
    .filter(
      (write) => write.id === writeId || blockedWrites.includes(write) || !isNotAccepted(write),
    )
    .flatMap((write) => write.changes)
    .filter((change) => change.recordId === target.recordId && change.operation !== "delete")
    .reduce(applyChange, confirmedTable?.[target.recordId] ?? selectedWrite.baseRecord);
}
