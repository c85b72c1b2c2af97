import { useAssets } from "expo-asset";
import { type ReactElement, useEffect, useRef } from "react";
import { WebView } from "react-native-webview";

import viewerPage from "../../assets/generated/pdfViewer.html";
import { lightTheme } from "../../constants/theme";
import type { PdfViewProps } from "../../types/device";
import { handleViewerMessage, sendPdfToViewer } from "../pdfViewerMessages";

export function PdfView(props: PdfViewProps): ReactElement | null {
  const { base64, onError } = props;
  const webViewRef = useRef<WebView>(null);
  const [assets, assetError] = useAssets(viewerPage);
  const viewerUri = assets?.[0]?.localUri;

  useEffect(() => {
    if (assetError) {
      onError("viewerFailed");
    }
  }, [assetError, onError]);

  if (!viewerUri) {
    return null;
  }
  const reportFailure = (): void => onError("viewerFailed");
  return (
    <WebView
      ref={webViewRef}
      source={{ uri: viewerUri }}
      originWhitelist={["file://*"]}
      allowFileAccess
      onLoad={() => sendPdfToViewer(base64, (message) => webViewRef.current?.postMessage(message))}
      onMessage={(event) => handleViewerMessage(event.nativeEvent.data, props)}
      onError={reportFailure}
      onContentProcessDidTerminate={reportFailure}
      onRenderProcessGone={reportFailure}
      style={{ backgroundColor: lightTheme.colors.transparent }}
    />
  );
}
