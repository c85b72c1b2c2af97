/** Keeps the entries of the write queue on disk and in the store in step. */
import { v4 as createUuid } from "uuid";

import type { QueuedWrite, WriteDraft } from "../../types/replication";
import { selectMemberId } from "../selectors/sessionSelectors";
import type { AppThunk } from "../types";
import { writeAppended, writeReplaced, writesRemoved } from "../writeQueueSlice";

export function saveWrite(write: QueuedWrite): AppThunk {
  return async (dispatch, getState, { queueStorage }) => {
    await queueStorage.saveWrite(selectMemberId(getState()), write);
    dispatch(writeReplaced(write));
  };
}

export function requeueWrite(write: QueuedWrite): AppThunk {
  return saveWrite({ ...write, status: { name: "waiting", serverErrorCount: 0 } });
}

export function appendWrite(draft: WriteDraft): AppThunk {
  return async (dispatch, getState) => {
    const sequence = getState().writeQueue.nextSequence;
    const write: QueuedWrite = { ...draft, id: createUuid(), sequence, status: { name: "saving" } };
    dispatch(writeAppended(write));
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
