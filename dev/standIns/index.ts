import { biometrics } from "./biometrics";
import { crashReporting } from "./crashReporting";
import { DatePicker } from "./DatePicker";
import { fileStorage } from "./fileStorage";
import { notifications } from "./notifications";
import { PdfView } from "./PdfView";
import { printing } from "./printing";
import { sharing } from "./sharing";
import type { DeviceServices } from "../../types/device";

const BACKGROUND_INTERVAL_MS = 15 * 60_000;

export const browserDeviceServices: DeviceServices = {
  biometrics,
  crashReporting,
  DatePicker,
  fileStorage,
  notifications,
  PdfView,
  printing,
  sharing,
  accessibility: {
    checkScreenReader: async () => false,
    getRecommendedTimeout: async (defaultMs) => defaultMs,
  },
  appSwitcher: { setThumbnailHidden: async () => undefined },
  backgroundTasks: {
    registerPeriodicTask: async (task) =>
      void setInterval(() => void task(), BACKGROUND_INTERVAL_MS),
  },
  secretStorage: {
    readSecret: async (key) => localStorage.getItem(key),
    writeSecret: async (key, value) => localStorage.setItem(key, value),
    deleteSecret: async (key) => localStorage.removeItem(key),
  },
};
