/**
 * Preferences are stored beside the session. iOS keeps that storage across a reinstall, which
 * would otherwise restore the session without its app lock.
 */
import { PREFERENCES_KEY } from "../../services/storage/keys";
import { type Preferences, preferencesChanged } from "../preferencesSlice";
import type { AppThunk } from "../types";

export function restorePreferences(): AppThunk {
  return async (dispatch, getState, { device: { secretStorage, crashReporting } }) => {
    const json = await secretStorage.readSecret(PREFERENCES_KEY).catch(() => null);
    dispatch(preferencesChanged(JSON.parse(json ?? "{}") as Partial<Preferences>));
    // The app must start even if the crash reporter does not.
    crashReporting
      .setEnabled(getState().preferences.isCrashReportingEnabled)
      .catch(() => undefined);
  };
}

export function savePreferences(changes: Partial<Preferences>): AppThunk {
  return async (dispatch, getState, { device: { secretStorage, crashReporting } }) => {
    const preferences = { ...getState().preferences, ...changes };
    await secretStorage.writeSecret(PREFERENCES_KEY, JSON.stringify(preferences));
    dispatch(preferencesChanged(changes));
    if (changes.isCrashReportingEnabled !== undefined) {
      await crashReporting.setEnabled(changes.isCrashReportingEnabled);
    }
  };
}
