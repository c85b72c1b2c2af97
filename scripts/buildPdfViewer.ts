/**
 * Inlines pdf.js and assets/pdfViewer into one HTML file, which the app bundles as an asset.
 * Android's WebView cannot show a PDF itself, and the viewer must work without a network.
 */
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

const SOURCE_DIRECTORY = path.join(__dirname, "../assets/pdfViewer");
const OUTPUT_DIRECTORY = path.join(__dirname, "../assets/generated");
const LIBRARY_DIRECTORY = path.dirname(require.resolve("pdfjs-dist/package.json"));

/** The image decoders that scanned plans need, and the standard fonts that phones lack. */
const RESOURCE_PATHS = [
  "wasm/jbig2.wasm",
  "wasm/openjpeg.wasm",
  "standard_fonts/FoxitDingbats.pfb",
  "standard_fonts/FoxitSymbol.pfb",
];

function buildModuleElement(filePath: string): string {
  const source = readFileSync(filePath, "utf8");
  if (/<\/script|<!--/i.test(source)) {
    throw new Error(`${filePath} contains markup that would end an inline script`);
  }
  return `<script type="module">${source}</script>`;
}

function buildResourceElement(): string {
  const entries = RESOURCE_PATHS.map((resourcePath) => [
    path.basename(resourcePath),
    readFileSync(path.join(LIBRARY_DIRECTORY, resourcePath), "base64"),
  ]);
  const json = JSON.stringify(Object.fromEntries(entries));
  return `<script type="application/json" id="resources">${json}</script>`;
}

const scriptElements = [
  buildResourceElement(),
  // A page at a file URL cannot start a worker. Loaded like this, its code runs in the page.
  buildModuleElement(path.join(LIBRARY_DIRECTORY, "legacy/build/pdf.worker.min.mjs")),
  buildModuleElement(path.join(LIBRARY_DIRECTORY, "legacy/build/pdf.min.mjs")),
  buildModuleElement(path.join(SOURCE_DIRECTORY, "viewer.js")),
];
const template = readFileSync(path.join(SOURCE_DIRECTORY, "index.html"), "utf8");

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(
  path.join(OUTPUT_DIRECTORY, "pdfViewer.html"),
  // A replacement string would interpret the `$` patterns in the library's code.
  template.replace("<!-- scripts -->", () => scriptElements.join("\n")),
);
