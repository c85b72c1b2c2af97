import { fireEvent, render, screen } from "@testing-library/react-native";

import { PdfView } from "./PdfView";

const mockPostMessage = jest.fn();

jest.mock("../../assets/generated/pdfViewer.html", () => 1);
jest.mock("expo-asset", () => ({ useAssets: () => [[{ localUri: "file:///viewer.html" }]] }));
jest.mock("react-native-webview", () => {
  const { useImperativeHandle } = jest.requireActual("react");
  const { View } = jest.requireActual("react-native");
  function WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ postMessage: mockPostMessage }));
    return <View testID="webView" {...props} />;
  }
  return { WebView };
});

function renderPdfView(base64 = "JVBERg==") {
  const handlers = { onLoad: jest.fn(), onError: jest.fn() };
  render(<PdfView base64={base64} {...handlers} />);
  return { webView: screen.getByTestId("webView"), ...handlers };
}

it("sends a large file in parts that each decode on their own", () => {
  const content = Buffer.alloc(1_000_000, "plan ");
  const { webView } = renderPdfView(content.toString("base64"));

  fireEvent(webView, "load");

  const messages = mockPostMessage.mock.calls.map(([message]) => JSON.parse(message));
  const received = Buffer.concat(messages.map(({ chunk }) => Buffer.from(chunk, "base64")));
  expect(messages.map(({ isLast }) => isLast)).toEqual([false, false, true]);
  expect(received.equals(content)).toBe(true);
});

it("reports the page count", () => {
  const { webView, onLoad } = renderPdfView();

  fireEvent(webView, "message", { nativeEvent: { data: '{"pageCount":3}' } });

  expect(onLoad).toHaveBeenCalledWith(3);
});

it("reports a protected file", () => {
  const { webView, onError } = renderPdfView();

  fireEvent(webView, "message", { nativeEvent: { data: '{"error":"password"}' } });

  expect(onError).toHaveBeenCalledWith("password");
});

it.each(["contentProcessDidTerminate", "renderProcessGone"])(
  "reports the event %s as a failure",
  (eventName) => {
    const { webView, onError } = renderPdfView();

    fireEvent(webView, eventName);

    expect(onError).toHaveBeenCalledWith("viewerFailed");
  },
);
