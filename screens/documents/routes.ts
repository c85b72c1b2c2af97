import { DocumentViewerScreen } from "./DocumentViewerScreen";
import { FileViewerScreen } from "./FileViewerScreen";

/** A swipe to the right pans a zoomed page, so only one from the edge goes back. */
const options = { fullScreenGestureEnabled: false };

export const documentRoutes = {
  DocumentViewer: { screen: DocumentViewerScreen, options },
  FileViewer: { screen: FileViewerScreen, options },
};
