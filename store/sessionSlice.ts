import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { StoredQueues } from "../services/storage/queueStorage";
import type { ScopeReplica } from "../types/replication";

export interface Account {
  memberId: string;
  companyId: string;
  email: string;
}

interface SessionState {
  isRestored: boolean;
  account: Account | null;
  /** Set when the server ended the session, so that the sign-in screen can say so. */
  expiredEmail: string | null;
}

interface OpenedSession {
  account: Account;
  queues: StoredQueues;
  companyReplica: ScopeReplica | null;
}

const initialState: SessionState = { isRestored: false, account: null, expiredEmail: null };

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    sessionOpened: (_state, { payload }: PayloadAction<OpenedSession>) => ({
      isRestored: true,
      account: payload.account,
      expiredEmail: null,
    }),
    sessionClosed: (_state, { payload }: PayloadAction<Pick<SessionState, "expiredEmail">>) => ({
      isRestored: true,
      account: null,
      expiredEmail: payload.expiredEmail,
    }),
    emailChanged: (state, { payload }: PayloadAction<string>) => ({
      ...state,
      account: state.account && { ...state.account, email: payload },
    }),
  },
});

export const { sessionOpened, sessionClosed, emailChanged } = sessionSlice.actions;
