/** Turns posted HTML into a PDF for the preview's print stand-in. */
import { createServer, type IncomingMessage, type Server } from "node:http";
import { text } from "node:stream/consumers";

import { chromium } from "@playwright/test";

import type { Ports } from "../ports";
import { findChromium } from "./environment";
import { printPdf } from "./printPdf";

async function printRequestBody(request: IncomingMessage): Promise<Buffer> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    return await printPdf(browser, await text(request));
  } finally {
    await browser.close();
  }
}

export function startPrintServer(ports: Ports): Server {
  const previewOrigin = `http://localhost:${ports.preview}`;
  return createServer((request, response) => {
    if (request.headers.origin !== previewOrigin) {
      response.writeHead(403).end();
      return;
    }
    response.setHeader("Access-Control-Allow-Origin", previewOrigin);
    printRequestBody(request).then(
      (pdf) => response.writeHead(200, { "Content-Type": "application/pdf" }).end(pdf),
      (error: unknown) => response.writeHead(500).end(String(error)),
    );
  }).listen(ports.print, "localhost");
}
