import { DocumentViewerScreen } from "./DocumentViewerScreen";
import { FileViewerScreen } from "./FileViewerScreen";

export const documentRoutes = {
  DocumentViewer: DocumentViewerScreen,
  FileViewer: FileViewerScreen,
};
