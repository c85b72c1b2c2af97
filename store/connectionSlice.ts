import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { sessionClosed } from "./sessionSlice";

interface PullProgress {
  loadedCount: number;
  totalCount: number;
}

interface ConnectionState {
  hasNetwork: boolean;
  /** Whether the server answered the latest request. */
  isServerReachable: boolean;
  isSocketConnected: boolean;
  /** Counts project feeds while they are being pulled. */
  pullProgress: PullProgress | null;
  lastSyncedAt: string | null;
  /** Set while received data cannot be written to the phone's storage. */
  hasStorageFailure: boolean;
}

const initialState: ConnectionState = {
  hasNetwork: true,
  isServerReachable: true,
  isSocketConnected: false,
  pullProgress: null,
  lastSyncedAt: null,
  hasStorageFailure: false,
};

export const connectionSlice = createSlice({
  name: "connection",
  initialState,
  reducers: {
    networkChanged(state, { payload }: PayloadAction<boolean>) {
      state.hasNetwork = payload;
    },
    reachabilityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isServerReachable = payload;
    },
    socketConnectionChanged(state, { payload }: PayloadAction<boolean>) {
      state.isSocketConnected = payload;
    },
    pullProgressed(state, { payload }: PayloadAction<PullProgress>) {
      state.pullProgress = payload;
    },
    pullSucceeded(state, { payload: syncedAt }: PayloadAction<string>) {
      state.pullProgress = null;
      state.lastSyncedAt = syncedAt;
      state.hasStorageFailure = false;
    },
    pullFailed(state, { payload }: PayloadAction<{ isStorageFailure: boolean }>) {
      state.pullProgress = null;
      state.hasStorageFailure = payload.isStorageFailure;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionClosed, ({ hasNetwork }) => ({ ...initialState, hasNetwork })),
  selectors: {
    selectIsOnline: (state) => state.hasNetwork && state.isServerReachable,
  },
});

export const {
  networkChanged,
  reachabilityChanged,
  socketConnectionChanged,
  pullProgressed,
  pullSucceeded,
  pullFailed,
} = connectionSlice.actions;
export const { selectIsOnline } = connectionSlice.selectors;
