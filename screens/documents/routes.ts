import { declareScreen } from "../placeholder";

export const documentRoutes = {
  DocumentViewer: declareScreen<{ projectId: string; documentId: string }>(),
  FileViewer: declareScreen<{ title: string; path: string; name: string; mime: string }>(),
};
