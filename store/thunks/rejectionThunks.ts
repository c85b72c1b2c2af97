/** What the user can do with a write that the server did not accept. */
import { v4 as createUuid } from "uuid";

import { listWriteFiles } from "../../domain/replication/writeFiles";
import { listBlockedWrites } from "../../domain/replication/writeQueue";
import type { QueuedWrite, WriteDraft } from "../../types/replication";
import { selectUnsentWriteFiles } from "../selectors/fileSelectors";
import { filterReferencedUploads, selectUploads, selectWrites } from "../selectors/queueSelectors";
import type { AppThunk } from "../types";
import { releaseFile } from "./fileDeletionThunks";
import { requestPush } from "./pushThunks";
import { removeWrites, requeueWrite, saveWrite } from "./queueEntryThunks";
import { retryUpload } from "./uploadThunks";

function resendWrites(rejectedWrite: QueuedWrite, blockedWrites: readonly QueuedWrite[]): AppThunk {
  return async (dispatch, getState) => {
    // `rejectedWrite` goes last: until then, a push in progress cannot send the others.
    const writes = [...blockedWrites, rejectedWrite];
    for (const write of writes) {
      await dispatch(requeueWrite(write));
    }
    void dispatch(requestPush());
    for (const upload of filterReferencedUploads(selectUploads(getState()), writes)) {
      await dispatch(retryUpload(upload.fileRef));
    }
  };
}

export function retryRejectedWrite(write: QueuedWrite): AppThunk {
  return (dispatch, getState) =>
    dispatch(resendWrites(write, listBlockedWrites(selectWrites(getState()), write.id)));
}

/**
 * Puts `correction` at the queue position of the rejected write. It also supersedes the blocked
 * updates of the same record, because the editor showed their values.
 */
export function correctRejectedWrite(write: QueuedWrite, correction: WriteDraft): AppThunk {
  return async (dispatch, getState) => {
    const [{ recordId }] = write.changes;
    const blockedWrites = listBlockedWrites(selectWrites(getState()), write.id);
    const isSuperseded = ({ changes }: QueuedWrite): boolean =>
      changes.every((change) => change.recordId === recordId);
    const correctedWrite = { ...write, ...correction };

    // The correction is on disk before the updates go, and stays rejected until they have gone.
    await dispatch(saveWrite(correctedWrite));
    await dispatch(removeWrites(blockedWrites.filter(isSuperseded)));
    const remainingWrites = blockedWrites.filter((blocked) => !isSuperseded(blocked));
    await dispatch(resendWrites({ ...correctedWrite, id: createUuid() }, remainingWrites));
  };
}

/** Discards the write, the writes that depend on it, and the files that only they refer to. */
export function discardRejectedWrite(write: QueuedWrite): AppThunk {
  return async (dispatch, getState) => {
    const discardedWrites = [...listBlockedWrites(selectWrites(getState()), write.id), write];
    await dispatch(removeWrites(discardedWrites));

    const neededRefs = new Set(selectUnsentWriteFiles(getState()).map((file) => file.fileRef));
    for (const file of listWriteFiles(discardedWrites)) {
      if (!neededRefs.has(file.fileRef)) {
        await dispatch(releaseFile(file));
      }
    }
  };
}
