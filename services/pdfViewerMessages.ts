/** The messages that the app exchanges with assets/pdfViewer/viewer.js. */
import type { PdfViewProps } from "../types/device";

/**
 * A message reaches the WebView as a script, so a large file is sent in parts. The length is a
 * multiple of four, which makes each part valid base64.
 */
const CHUNK_LENGTH = 512 * 1024;

type ViewerResult = { pageCount: number } | { error: "password" | "corrupt" };

export function sendPdfToViewer(base64: string, postMessage: (message: string) => void): void {
  const chunkCount = Math.max(1, Math.ceil(base64.length / CHUNK_LENGTH));
  for (let index = 0; index < chunkCount; index += 1) {
    const chunk = base64.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH);
    postMessage(JSON.stringify({ chunk, isLast: index === chunkCount - 1 }));
  }
}

export function handleViewerMessage(message: string, { onLoad, onError }: PdfViewProps): void {
  const result = JSON.parse(message) as ViewerResult;
  if ("error" in result) {
    onError(result.error);
  } else {
    onLoad(result.pageCount);
  }
}
