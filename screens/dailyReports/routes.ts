import type { ProjectRecordEditorParams } from "../../types/navigation";
import { declareScreen } from "../placeholder";

export const dailyReportRoutes = {
  DailyReportList: declareScreen<{ projectId?: string }>(),
  DailyReportForm: declareScreen<ProjectRecordEditorParams>(),
};
