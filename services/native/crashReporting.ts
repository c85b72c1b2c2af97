import { getApps } from "@react-native-firebase/app";
import {
  getCrashlytics,
  recordError,
  setCrashlyticsCollectionEnabled,
} from "@react-native-firebase/crashlytics";

import type { CrashReporting } from "../../types/device";

/** A build without the Firebase configuration files has no Firebase app. */
function isFirebaseConfigured(): boolean {
  return getApps().length > 0;
}

export const crashReporting: CrashReporting = {
  async setEnabled(isEnabled) {
    if (isFirebaseConfigured()) {
      await setCrashlyticsCollectionEnabled(getCrashlytics(), isEnabled);
    }
  },

  reportCrash(error) {
    if (isFirebaseConfigured()) {
      recordError(getCrashlytics(), error);
    }
  },
};
