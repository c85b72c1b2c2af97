import { createSlice, original, type PayloadAction } from "@reduxjs/toolkit";

import { sessionClosed, sessionOpened } from "./sessionSlice";
import { isNotAccepted } from "../domain/replication/writeQueue";
import type { CollectionName } from "../types/records";
import type { QueuedWrite, RecordChange } from "../types/replication";
import { groupBy } from "../utils/collections";

/** The queued changes by collection and scope id, in queue order. */
type ChangeIndex = Partial<Record<CollectionName, Record<string, RecordChange[]>>>;

interface WriteQueueState {
  /** In sequence order. */
  writes: QueuedWrite[];
  changeIndex: ChangeIndex;
  nextSequence: number;
  unreadableCount: number;
}

const initialState: WriteQueueState = {
  writes: [],
  changeIndex: {},
  nextSequence: 1,
  unreadableCount: 0,
};

function haveSameItems<Item>(first: readonly Item[], second: readonly Item[]): boolean {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

/** Reuses the parts of `previousIndex` that are unchanged, so that their selectors stay memoized. */
function indexChanges(writes: readonly QueuedWrite[], previousIndex: ChangeIndex): ChangeIndex {
  const changes = writes.filter((write) => !isNotAccepted(write)).flatMap((write) => write.changes);
  const index: ChangeIndex = {};
  for (const [collection, collectionChanges] of groupBy(changes, (change) => change.collection)) {
    const previousScopes = previousIndex[collection] ?? {};
    const scopes: Record<string, RecordChange[]> = {};
    for (const [scopeId, scopeChanges] of groupBy(collectionChanges, (change) => change.scopeId)) {
      const previousChanges = previousScopes[scopeId] ?? [];
      scopes[scopeId] = haveSameItems(previousChanges, scopeChanges)
        ? previousChanges
        : scopeChanges;
    }
    const isUnchanged = haveSameItems(Object.values(previousScopes), Object.values(scopes));
    index[collection] = isUnchanged ? previousScopes : scopes;
  }
  return index;
}

/** Works on the plain state, because iterating over Immer drafts is slow for a long queue. */
function transformWrites(
  draft: WriteQueueState,
  getNextWrites: (writes: QueuedWrite[]) => QueuedWrite[],
): WriteQueueState {
  const state = original(draft) ?? draft;
  const writes = getNextWrites(state.writes);
  return { ...state, writes, changeIndex: indexChanges(writes, state.changeIndex) };
}

export const writeQueueSlice = createSlice({
  name: "writeQueue",
  initialState,
  reducers: {
    /** As on disk, a sequence holds one write. */
    writeInserted: (state, { payload: write }: PayloadAction<QueuedWrite>) => ({
      ...transformWrites(state, (writes) => [
        ...writes.filter(({ sequence }) => sequence < write.sequence),
        write,
        ...writes.filter(({ sequence }) => sequence > write.sequence),
      ]),
      nextSequence: Math.max(state.nextSequence, write.sequence + 1),
    }),
    /** Replaces the write that has the same sequence. */
    writeReplaced: (state, { payload: write }: PayloadAction<QueuedWrite>) =>
      transformWrites(state, (writes) =>
        writes.map((other) => (other.sequence === write.sequence ? write : other)),
      ),
    writesRemoved: (state, { payload: writeIds }: PayloadAction<string[]>) =>
      transformWrites(state, (writes) => writes.filter((write) => !writeIds.includes(write.id))),
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionOpened, (_state, { payload: { queues } }) => ({
        writes: queues.writes,
        changeIndex: indexChanges(queues.writes, {}),
        nextSequence: queues.nextSequence,
        unreadableCount: queues.unreadableCount,
      }))
      .addCase(sessionClosed, () => initialState),
});

export const { writeInserted, writeReplaced, writesRemoved } = writeQueueSlice.actions;
