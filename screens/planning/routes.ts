import type { RecordEditorParams } from "../../types/navigation";
import { declareScreen } from "../placeholder";

export const planningRoutes = {
  AbsenceForm: declareScreen<RecordEditorParams>(),
};
