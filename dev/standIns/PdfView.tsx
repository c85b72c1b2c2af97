import { Asset } from "expo-asset";
import type { ReactElement } from "react";

import viewerPage from "../../assets/generated/pdfViewer.html";
import { handleViewerMessage, sendPdfToViewer } from "../../services/pdfViewerMessages";
import type { PdfViewProps } from "../../types/device";

/** Shows the phone's viewer page in an iframe, and provides the WebView's message channel. */
export function PdfView(props: PdfViewProps): ReactElement {
  function connectViewer({ contentWindow }: HTMLIFrameElement): void {
    if (contentWindow) {
      const postMessage = (message: string): void => handleViewerMessage(message, props);
      Object.assign(contentWindow, { ReactNativeWebView: { postMessage } });
      sendPdfToViewer(props.base64, (message) => contentWindow.postMessage(message));
    }
  }

  return (
    <iframe
      title="PDF"
      src={Asset.fromModule(viewerPage).uri}
      onLoad={(event) => connectViewer(event.currentTarget)}
      style={{ flex: 1, border: 0 }}
    />
  );
}
