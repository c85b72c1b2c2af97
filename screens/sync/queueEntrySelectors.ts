/** The rows of the Sync screen. */
import { createSelector } from "@reduxjs/toolkit";

import {
  filterReferencedUploads,
  selectFailedUploads,
  selectRejectedWrites,
  selectUnsentWrites,
  selectUploads,
} from "../../store/selectors/queueSelectors";
import type { QueuedUpload, QueuedWrite } from "../../types/replication";

export type QueueEntry = QueuedWrite | (QueuedUpload & { id: string });

function toQueueEntry(upload: QueuedUpload): QueueEntry {
  return { ...upload, id: upload.fileRef };
}

export const selectNotAcceptedEntries = createSelector(
  [selectRejectedWrites, selectFailedUploads],
  (writes, uploads) => [...writes, ...uploads.map(toQueueEntry)],
);

/** A waiting file also stands for the write of its record. */
export const selectWaitingEntries = createSelector(
  [selectUnsentWrites, selectUploads],
  (writes, uploads) => {
    const waitingUploads = uploads.filter(({ error }) => error === null);
    return [
      ...waitingUploads.map(toQueueEntry),
      ...writes.filter((write) => filterReferencedUploads(waitingUploads, [write]).length === 0),
    ];
  },
);
