import type { RecordEditorParams } from "../../types/navigation";
import { declareScreen } from "../placeholder";

export const catalogRoutes = {
  Catalog: declareScreen<undefined>(),
  CatalogItemForm: declareScreen<RecordEditorParams>(),
};
