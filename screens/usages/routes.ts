import type { ProjectRecordEditorParams } from "../../types/navigation";
import { declareScreen } from "../placeholder";

export const usageRoutes = {
  UsageForm: declareScreen<ProjectRecordEditorParams>(),
};
