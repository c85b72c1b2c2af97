import type { ProjectRecordEditorParams } from "../../types/navigation";
import { declareScreen } from "../placeholder";

export const taskRoutes = {
  TaskForm: declareScreen<ProjectRecordEditorParams>(),
};
