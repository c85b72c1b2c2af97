import { accessibility } from "./accessibility";
import { appSwitcher } from "./appSwitcher";
import { backgroundTasks } from "./backgroundTasks";
import { biometrics } from "./biometrics";
import { crashReporting } from "./crashReporting";
import { DatePicker } from "./DatePicker";
import { fileStorage } from "./fileStorage";
import { notifications } from "./notifications";
import { PdfView } from "./PdfView";
import { printing } from "./printing";
import { secretStorage } from "./secretStorage";
import { sharing } from "./sharing";
import type { DeviceServices } from "../../types/device";

export const nativeDeviceServices: DeviceServices = {
  accessibility,
  appSwitcher,
  backgroundTasks,
  biometrics,
  crashReporting,
  DatePicker,
  fileStorage,
  notifications,
  PdfView,
  printing,
  secretStorage,
  sharing,
};
