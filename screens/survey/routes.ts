import type { ProjectRecordEditorParams } from "../../types/navigation";
import { declareScreen } from "../placeholder";

export const surveyRoutes = {
  SurveyEntryForm: declareScreen<ProjectRecordEditorParams>(),
};
