/** Runs inside the WebView. services/pdfViewerMessages.ts is the app's side of its messages. */

/** iOS leaves a larger canvas blank. */
const MAX_CANVAS_PIXELS = 4096 * 4096;
const ZOOM_DEBOUNCE_MS = 200;

const chunks = [];
/** Only these pages have a canvas, so memory does not grow with the number of pages. */
const nearbySections = new Set();
let pdfDocument;
let renderQueue = Promise.resolve();
let zoomTimer;

function decodeBase64(base64) {
  const text = atob(base64);
  return new Uint8Array(text.length).map((_, index) => text.charCodeAt(index));
}

class InlineResourceFactory {
  async fetch({ filename }) {
    return decodeBase64(JSON.parse(document.getElementById("resources").textContent)[filename]);
  }
}

function postResult(result) {
  window.ReactNativeWebView.postMessage(JSON.stringify(result));
}

function reportFailure(error) {
  postResult({ error: error.name === "PasswordException" ? "password" : "corrupt" });
}

/** `getTextContent` iterates over a stream with `for await`, which older iOS versions lack. */
async function readPageText(page) {
  const reader = page.streamTextContent().getReader();
  const items = [];
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    items.push(...chunk.value.items);
  }
  return items.map((item) => item.str + (item.hasEOL ? "\n" : "")).join("");
}

async function renderPage(section) {
  const page = await pdfDocument.getPage(Number(section.dataset.pageNumber));
  const { width, height } = page.getViewport({ scale: 1 });
  const screenScale = (section.clientWidth / width) * devicePixelRatio * visualViewport.scale;
  const maxScale = Math.sqrt(MAX_CANVAS_PIXELS / (width * height));
  const viewport = page.getViewport({ scale: Math.min(screenScale, maxScale) });

  const canvas = document.createElement("canvas");
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  await page.render({ canvas, viewport }).promise;
  // Screen readers read the fallback content of a canvas.
  canvas.textContent = await readPageText(page);
  page.cleanup();

  section.style.aspectRatio = width / height;
  section.replaceChildren(canvas);
}

/** Renders or clears a page, depending on where it is when its turn comes. */
function enqueuePageUpdate(section) {
  renderQueue = renderQueue
    .then(() => (nearbySections.has(section) ? renderPage(section) : section.replaceChildren()))
    .catch(reportFailure);
}

const pageObserver = new IntersectionObserver(
  (entries) => {
    for (const { target: section, isIntersecting } of entries) {
      if (isIntersecting) {
        nearbySections.add(section);
      } else {
        nearbySections.delete(section);
      }
      enqueuePageUpdate(section);
    }
  },
  { root: document, rootMargin: "50% 0px" },
);

async function openDocument() {
  pdfDocument = await pdfjsLib.getDocument({
    data: await new Blob(chunks.splice(0)).arrayBuffer(),
    BinaryDataFactory: InlineResourceFactory,
    isEvalSupported: false,
    verbosity: pdfjsLib.VerbosityLevel.ERRORS,
  }).promise;

  // Until a page is rendered, it is assumed to have the format of the first.
  const { width, height } = (await pdfDocument.getPage(1)).getViewport({ scale: 1 });
  for (let pageNumber = 1; pageNumber <= pdfDocument.numPages; pageNumber += 1) {
    const section = document.createElement("section");
    section.dataset.pageNumber = pageNumber;
    section.style.aspectRatio = width / height;
    document.body.append(section);
    pageObserver.observe(section);
  }
  postResult({ pageCount: pdfDocument.numPages });
}

function handleMessage(event) {
  const { chunk, isLast } = JSON.parse(event.data);
  // Other scripts, such as an accessibility checker, may post messages too.
  if (chunk === undefined) {
    return;
  }
  chunks.push(decodeBase64(chunk));
  if (isLast) {
    openDocument().catch(reportFailure);
  }
}

// iOS dispatches the event on the window and Android on the document; capturing receives both.
window.addEventListener("message", handleMessage, { capture: true });

// The WebView zooms natively. Rendering again afterwards makes the pages sharp.
visualViewport.addEventListener("resize", () => {
  clearTimeout(zoomTimer);
  zoomTimer = setTimeout(() => nearbySections.forEach(enqueuePageUpdate), ZOOM_DEBOUNCE_MS);
});
