import { declareScreen } from "../placeholder";

export const documentRoutes = {
  DocumentViewer: declareScreen<{ projectId: string; documentId: string }>(),
};
