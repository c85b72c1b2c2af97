/** Changes entries of the write queue on disk first, and then in the store. */
import type { QueuedWrite } from "../../types/replication";
import { selectMemberId } from "../selectors/sessionSelectors";
import type { AppThunk } from "../types";
import { writeReplaced, writesRemoved } from "../writeQueueSlice";

export function saveWrite(write: QueuedWrite): AppThunk {
  return async (dispatch, getState, { queueStorage }) => {
    await queueStorage.saveWrite(selectMemberId(getState()), write);
    dispatch(writeReplaced(write));
  };
}

export function requeueWrite(write: QueuedWrite): AppThunk {
  return saveWrite({ ...write, status: { name: "waiting", serverErrorCount: 0 } });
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
