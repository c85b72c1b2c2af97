/** Replays the write queue in order. */
import { listWriteFiles } from "../../domain/replication/writeFiles";
import { getSharedScopeId, isUnsent } from "../../domain/replication/writeQueue";
import { ConnectionError } from "../../services/apiErrors";
import { sendWrite } from "../../services/replicationService";
import type { QueuedWrite, WriteStatus } from "../../types/replication";
import { selectRejectedDependencyId, selectWrites } from "../selectors/queueSelectors";
import type { AppThunk } from "../types";
import { requestPull } from "./pullThunks";
import { insertWrite, saveWrite } from "./queueEntryThunks";
import { requestTask } from "./taskThunks";
import { requeueMissingFile } from "./uploadThunks";

/** Puts a fallback directly behind its write, so that it cannot overwrite a later edit. */
const FALLBACK_SEQUENCE_OFFSET = 0.5;

/** A blocked write is due again once the write that blocked it was retried or corrected. */
function isDue(write: QueuedWrite, writes: readonly QueuedWrite[]): boolean {
  const { status } = write;
  if (status.name !== "blocked") {
    return isUnsent(write);
  }
  return writes.find(({ id }) => id === status.rejectedWriteId)?.status.name !== "rejected";
}

function findNextWrite(writes: readonly QueuedWrite[]): QueuedWrite | undefined {
  const write = writes.find((candidate) => isDue(candidate, writes));
  // A write that is still being saved holds back those behind it; saving it requests another push.
  return write?.status.name === "saving" ? undefined : write;
}

/** The push may lose its connection before it reaches them, and a correction must cover them. */
function blockDependentWrites(): AppThunk {
  return async (dispatch, getState) => {
    for (const write of selectWrites(getState()).filter(
      ({ status }) => status.name === "waiting",
    )) {
      const rejectedWriteId = selectRejectedDependencyId(getState(), write);
      if (rejectedWriteId) {
        await dispatch(saveWrite({ ...write, status: { name: "blocked", rejectedWriteId } }));
      }
    }
  };
}

function pushWrite(write: QueuedWrite): AppThunk {
  return async (dispatch, getState, { api }) => {
    const rejectedWriteId = selectRejectedDependencyId(getState(), write);
    const status: WriteStatus = rejectedWriteId
      ? { name: "blocked", rejectedWriteId }
      : await sendWrite(api, write);
    if (status.name === "acknowledged") {
      // Saving the status ends the protection of these files, so they are queued first.
      for (const file of listWriteFiles([write])) {
        await dispatch(requeueMissingFile(file));
      }
    }
    if (status.name === "rejected" && write.fallback) {
      await dispatch(insertWrite(write.fallback, write.sequence + FALLBACK_SEQUENCE_OFFSET));
      await dispatch(saveWrite({ ...write, status, fallback: undefined }));
    } else {
      await dispatch(saveWrite({ ...write, status }));
    }
    if (status.name === "rejected") {
      await dispatch(blockDependentWrites());
    }
    if (status.name === "waiting") {
      throw new ConnectionError(`server deferred the write with sequence=${write.sequence}`);
    }
    // The reason for a rejection or a missing record, such as a closed project, needs a full pull.
    const isApplied = status.name === "acknowledged" && status.revision > 0;
    void dispatch(
      isApplied ? requestPull(getSharedScopeId(write), status.revision) : requestPull(),
    );
  };
}

/** Resolves to whether every write that was waiting has been answered. */
export function requestPush(): AppThunk<Promise<boolean>> {
  return requestTask("push", async (dispatch, getState) => {
    let write = findNextWrite(selectWrites(getState()));
    while (write) {
      await dispatch(pushWrite(write));
      write = findNextWrite(selectWrites(getState()));
    }
  });
}
