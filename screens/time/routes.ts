import { MyHoursScreen } from "./MyHoursScreen";
import { TimeEntryFormScreen } from "./TimeEntryFormScreen";

export const timeRoutes = { MyHours: MyHoursScreen, TimeEntryForm: TimeEntryFormScreen };
