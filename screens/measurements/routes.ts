import type { ProjectRecordEditorParams } from "../../types/navigation";
import { declareScreen } from "../placeholder";

export const measurementRoutes = {
  MeasurementEditor: declareScreen<ProjectRecordEditorParams>(),
};
