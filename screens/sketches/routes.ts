import type { ProjectRecordEditorParams } from "../../types/navigation";
import { declareScreen } from "../placeholder";

export const sketchRoutes = {
  SketchEditor: declareScreen<ProjectRecordEditorParams & { photoId?: string }>(),
};
