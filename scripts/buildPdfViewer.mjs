/**
 * Inlines pdf.js and assets/pdfViewer into one HTML file, which the app bundles as an asset.
 * Android's WebView cannot show a PDF itself, and the viewer must work without a network.
 */
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";

const SOURCE_DIRECTORY = new URL("../assets/pdfViewer/", import.meta.url);
const OUTPUT_DIRECTORY = new URL("../assets/generated/", import.meta.url);
const LIBRARY_DIRECTORY = new URL(".", import.meta.resolve("pdfjs-dist/package.json"));

/** The image decoders that scanned plans need, and the standard fonts that phones lack. */
const RESOURCE_PATHS = [
  "wasm/jbig2.wasm",
  "wasm/openjpeg.wasm",
  "standard_fonts/FoxitDingbats.pfb",
  "standard_fonts/FoxitSymbol.pfb",
];

function buildModuleElement(fileUrl) {
  const source = readFileSync(fileUrl, "utf8");
  if (/<\/script|<!--/i.test(source)) {
    throw new Error(`${fileUrl} contains markup that would end an inline script`);
  }
  return `<script type="module">${source}</script>`;
}

function buildResourceElement() {
  const entries = RESOURCE_PATHS.map((path) => [
    path.split("/").at(-1),
    readFileSync(new URL(path, LIBRARY_DIRECTORY), "base64"),
  ]);
  const json = JSON.stringify(Object.fromEntries(entries));
  return `<script type="application/json" id="resources">${json}</script>`;
}

const scriptElements = [
  buildResourceElement(),
  // A page at a file URL cannot start a worker. Loaded like this, its code runs in the page.
  buildModuleElement(new URL("legacy/build/pdf.worker.min.mjs", LIBRARY_DIRECTORY)),
  buildModuleElement(new URL("legacy/build/pdf.min.mjs", LIBRARY_DIRECTORY)),
  buildModuleElement(new URL("viewer.js", SOURCE_DIRECTORY)),
];
const template = readFileSync(new URL("index.html", SOURCE_DIRECTORY), "utf8");

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(
  new URL("pdfViewer.html", OUTPUT_DIRECTORY),
  // A replacement string would interpret the `$` patterns in the library's code.
  template.replace("<!-- scripts -->", () => scriptElements.join("\n")),
);
