/** The A4 layout that the survey protocol, the measurement sheet and the daily report share. */
import { t } from "i18next";

import { buildColumns, buildFacts, buildParagraph, buildRule, buildSpace } from "./blocks";
import { type Html, html } from "./html";
import { CONTENT_HEIGHT, renderStyleSheet } from "./pageStyles";
import { type Block, paginateBlocks } from "./pagination";
import { formatAddress } from "../domain/address";
import type { Company, Project } from "../types/records";

/** `useSiteDocumentHeader` gathers it. */
export interface SiteDocumentHeader {
  company: Company;
  logoDataUri: string | null;
  project: Project;
  customerName: string;
}

interface SiteDocument {
  header: SiteDocumentHeader;
  title: string;
  /** Printed below project, customer and site, such as the date and the author. */
  facts: readonly { label: string; value: string }[];
  blocks: readonly Block[];
}

const LOGO_SIZE = { width: 180, height: 58 };

function buildLetterhead({ company, logoDataUri }: SiteDocumentHeader): Block[] {
  const contactLine = [company.phone, company.email, company.website].filter(Boolean).join(" · ");
  const logoStyle = `max-width: ${LOGO_SIZE.width}px; max-height: ${LOGO_SIZE.height}px`;
  const logo = html`<img class="logo" style="${logoStyle}" src="${logoDataUri}" alt="" />`;
  const senderLines = buildColumns(
    [{}, { width: LOGO_SIZE.width }],
    [[{ text: company.name, style: "heading" }, formatAddress(company), contactLine]],
    "caption",
  );
  return [
    ...(logoDataUri ? [{ height: 0, content: logo }] : []),
    ...senderLines,
    buildSpace(12),
    buildRule("primary"),
  ];
}

function buildTitle({ header, title, facts }: SiteDocument): Block[] {
  return [
    buildSpace(24),
    ...buildParagraph(title, "title"),
    buildSpace(8),
    ...buildFacts([
      { label: t("common.project"), value: header.project.name },
      { label: t("printing.customer"), value: header.customerName },
      { label: t("printing.site"), value: formatAddress(header.project) },
      ...facts,
    ]),
  ];
}

function renderPage(blocks: readonly Block[], footerText: string, pageLabel: string): Html {
  return html`<section class="page">
    ${blocks.map(({ height, content }) => html`<div style="height: ${height}px">${content}</div>`)}
    <footer class="columns">
      <div class="caption truncated">${footerText}</div>
      <div class="caption">${pageLabel}</div>
    </footer>
  </section>`;
}

/** Returns the HTML for `printToPdf`. */
export function renderSiteDocument(siteDocument: SiteDocument): string {
  const { header, title, blocks } = siteDocument;
  const footerText = [title, header.project.name, header.company.name].join(" · ");
  const pages = paginateBlocks(
    [...buildLetterhead(header), ...buildTitle(siteDocument), ...blocks],
    CONTENT_HEIGHT,
  );
  const renderedPages = pages.map((page, index) =>
    renderPage(page, footerText, t("printing.page", { page: index + 1, total: pages.length })),
  );
  return html`<!DOCTYPE html>
    <html>
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${renderStyleSheet()}
      </head>
      <body>
        ${renderedPages}
      </body>
    </html>`.markup;
}
