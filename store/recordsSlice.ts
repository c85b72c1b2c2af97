/** The confirmed records. Only the feeds change them. */
import { createSlice, freeze, type PayloadAction } from "@reduxjs/toolkit";

import { sessionClosed, sessionOpened } from "./sessionSlice";
import { COMPANY_SCOPE_ID } from "../constants/collections";
import type { ScopeReplica } from "../types/replication";

interface RecordsState {
  scopes: Record<string, ScopeReplica>;
  /** The project scopes load after the company's, so that the Projects list appears first. */
  areStoredScopesLoaded: boolean;
  /** Closed projects that the user has opened, and that are therefore replicated. */
  requestedProjectIds: string[];
  /** By scope id, the revision that the next pull must reach. */
  dueRevisions: Record<string, number>;
}

const initialState: RecordsState = {
  scopes: {},
  areStoredScopesLoaded: false,
  requestedProjectIds: [],
  dueRevisions: {},
};

// Replicas are frozen shallowly, which stops Immer from visiting each of their records.
export const recordsSlice = createSlice({
  name: "records",
  initialState,
  reducers: {
    scopesReplaced(state, { payload }: PayloadAction<Record<string, ScopeReplica>>) {
      for (const [scopeId, replica] of Object.entries(payload)) {
        state.scopes[scopeId] = freeze(replica);
      }
    },
    scopeRemoved(state, { payload: scopeId }: PayloadAction<string>) {
      delete state.scopes[scopeId];
    },
    storedScopesLoaded(state) {
      state.areStoredScopesLoaded = true;
    },
    pullRequested(state, { payload }: PayloadAction<{ scopeId: string; revision: number }>) {
      const { scopeId, revision } = payload;
      state.dueRevisions[scopeId] = Math.max(revision, state.dueRevisions[scopeId] ?? 0);
    },
    pullStarted(state) {
      state.dueRevisions = {};
    },
    projectRequested(state, { payload: projectId }: PayloadAction<string>) {
      state.requestedProjectIds.push(projectId);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionOpened, (state, { payload }) => {
        if (payload.companyReplica) {
          state.scopes[COMPANY_SCOPE_ID] = freeze(payload.companyReplica);
        }
      })
      .addCase(sessionClosed, () => initialState),
});

export const {
  scopesReplaced,
  scopeRemoved,
  storedScopesLoaded,
  projectRequested,
  pullRequested,
  pullStarted,
} = recordsSlice.actions;
