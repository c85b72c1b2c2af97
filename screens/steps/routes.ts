import type { RecordEditorParams } from "../../types/navigation";
import { declareScreen } from "../placeholder";

export const stepRoutes = {
  StepTemplates: declareScreen<undefined>(),
  StepTemplateForm: declareScreen<RecordEditorParams>(),
};
