/** Keeps the entries of the write queue on disk and in the store in step. */
import { v4 as createUuid } from "uuid";

import type { QueuedWrite, WriteDraft } from "../../types/replication";
import { selectWrites } from "../selectors/queueSelectors";
import { selectMemberId } from "../selectors/sessionSelectors";
import type { AppThunk } from "../types";
import { writeInserted, writeReplaced, writesRemoved } from "../writeQueueSlice";

export function saveWrite(write: QueuedWrite): AppThunk {
  return async (dispatch, getState, { queueStorage }) => {
    await queueStorage.saveWrite(selectMemberId(getState()), write);
    dispatch(writeReplaced(write));
  };
}

export function requeueWrite(write: QueuedWrite): AppThunk {
  return saveWrite({ ...write, status: { name: "waiting", serverErrorCount: 0 } });
}

/** Without `requestedSequence`, the write goes to the end of the queue. */
export function insertWrite(draft: WriteDraft, requestedSequence?: number): AppThunk {
  return async (dispatch, getState) => {
    const sequence = requestedSequence ?? getState().writeQueue.nextSequence;
    const write: QueuedWrite = { ...draft, id: createUuid(), sequence, status: { name: "saving" } };
    dispatch(writeInserted(write));
    try {
      await dispatch(requeueWrite(write));
    } catch (error) {
      dispatch(writesRemoved([write.id]));
      throw error;
    }
  };
}

export function removeWrites(writes: readonly QueuedWrite[]): AppThunk {
  return async (dispatch, getState, { queueStorage }) => {
    if (writes.length === 0) {
      return;
    }
    for (const write of writes) {
      await queueStorage.removeWrite(selectMemberId(getState()), write);
    }
    dispatch(writesRemoved(writes.map((write) => write.id)));
  };
}

/** They go with the replica, because a restored server's feeds may not reach their revisions. */
export function removeAcknowledgedWrites(): AppThunk {
  return (dispatch, getState) => {
    const writes = selectWrites(getState());
    return dispatch(removeWrites(writes.filter((write) => write.status.name === "acknowledged")));
  };
}
