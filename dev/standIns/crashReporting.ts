import { redactError } from "../../domain/crashReports";
import type { CrashReporting } from "../../types/device";

let isReportingEnabled = false;

export const crashReporting: CrashReporting = {
  async setEnabled(isEnabled) {
    isReportingEnabled = isEnabled;
  },

  reportCrash(error) {
    if (isReportingEnabled) {
      console.info("Crash report:", redactError(error).stack);
    }
  },
};
