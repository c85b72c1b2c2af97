import { PREFERENCES_KEY } from "../../services/storage/keys";
import { type Preferences, preferencesChanged } from "../preferencesSlice";
import type { AppThunk } from "../types";

export function restorePreferences(): AppThunk {
  return async (dispatch, _getState, { jsonStorage }) => {
    const stored = await jsonStorage.readValue<Preferences>(PREFERENCES_KEY).catch(() => null);
    dispatch(preferencesChanged(stored ?? {}));
  };
}

export function savePreferences(changes: Partial<Preferences>): AppThunk {
  return async (dispatch, getState, { jsonStorage }) => {
    await jsonStorage.writeValue(PREFERENCES_KEY, { ...getState().preferences, ...changes });
    dispatch(preferencesChanged(changes));
  };
}
