import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Language } from "../types/records";

/** Settings of this phone. They outlast a sign-out. */
export interface Preferences {
  /** Null follows the device. */
  language: Language | null;
  isAppLockEnabled: boolean;
  isCrashReportingEnabled: boolean;
}

const initialState: Preferences = {
  language: null,
  isAppLockEnabled: false,
  isCrashReportingEnabled: true,
};

export const preferencesSlice = createSlice({
  name: "preferences",
  initialState,
  reducers: {
    preferencesChanged: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
