import type { ProjectRecordEditorParams } from "../../types/navigation";
import { declareScreen } from "../placeholder";

export const timeRoutes = {
  TimeEntryForm: declareScreen<ProjectRecordEditorParams>(),
};
