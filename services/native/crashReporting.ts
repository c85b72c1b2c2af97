/** firebase.json keeps collection off until the stored preference has been applied. */
import { getApps } from "@react-native-firebase/app";
import {
  type Crashlytics,
  deleteUnsentReports,
  getCrashlytics,
  recordError,
  setCrashlyticsCollectionEnabled,
} from "@react-native-firebase/crashlytics";

import { redactError } from "../../domain/crashReports";
import type { CrashReporting } from "../../types/device";

let startedCrashlytics: Crashlytics | undefined;

function startCrashlytics(): Crashlytics {
  // This installs a global handler that sends each error's message, so ours must run before it.
  const crashlytics = getCrashlytics();
  const reportUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => reportUncaughtError(redactError(error), isFatal));
  return crashlytics;
}

export const crashReporting: CrashReporting = {
  async setEnabled(isEnabled) {
    // A build without the Firebase configuration files has no Firebase app.
    if (getApps().length === 0) {
      return;
    }
    startedCrashlytics ??= startCrashlytics();
    await setCrashlyticsCollectionEnabled(startedCrashlytics, isEnabled);
    if (!isEnabled) {
      // The SDK keeps reports while collection is off, and would send them once it is on again.
      await deleteUnsentReports(startedCrashlytics);
    }
  },

  reportCrash(error) {
    if (startedCrashlytics?.isCrashlyticsCollectionEnabled) {
      recordError(startedCrashlytics, redactError(error));
    }
  },
};
