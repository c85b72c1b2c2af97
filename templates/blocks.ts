/** The parts of a site document. Each function returns blocks for `renderSiteDocument`. */
import { t } from "i18next";

import { type Html, html } from "./html";
import {
  COLUMN_GAP,
  CONTENT_WIDTH,
  printColors,
  TEXT_STYLES,
  type TextStyleName,
} from "./pageStyles";
import { type Block, keepTogether, repeatHeader } from "./pagination";
import type { ColorName } from "../constants/theme";
import { sumBy } from "../utils/collections";
import { splitIntoRows } from "../utils/grid";
import { wrapText } from "../utils/textLayout";

interface Column {
  /** In CSS pixels, of 664 in total. Columns without a width share the rest. */
  width?: number;
  align?: "right";
}

export interface StyledText {
  text: string;
  style?: TextStyleName;
  color?: ColorName;
}

/** An array holds texts that are printed below each other. */
type Cell = string | StyledText | (string | StyledText)[];

export interface TableRow {
  cells: readonly Cell[];
  /** Prints the row in bold, and never as the first row of a page. */
  isTotal?: boolean;
}

export interface PrintedImage {
  /** iOS loads no file URL. Null prints a placeholder for a file that is not on the phone. */
  dataUri: string | null;
  caption: string;
}

const CELL_PADDING = 4;
const FACT_LABEL_WIDTH = 120;
const HEADING_VALUE_WIDTH = 150;
const IMAGES_PER_ROW = 3;
const IMAGE_HEIGHT = 160;
const SIGNATURE_HEIGHT = 64;

function getSharedWidth(columns: readonly Column[]): number {
  const usedWidth = sumBy(columns, ({ width = 0 }) => width) + COLUMN_GAP * (columns.length - 1);
  return (CONTENT_WIDTH - usedWidth) / columns.filter(({ width }) => width === undefined).length;
}

function renderColumns(columns: readonly Column[], contents: (Html | undefined)[]): Html {
  const cells = columns.map(({ width = getSharedWidth(columns), align = "left" }, index) => {
    const style = `width: ${width}px; text-align: ${align}`;
    return html`<div class="column" style="${style}">${contents[index]}</div>`;
  });
  return html`<div class="columns">${cells}</div>`;
}

function renderRule(color: ColorName): Html {
  return html`<div style="border-top: 1px solid ${printColors[color]}"></div>`;
}

function buildLines(cell: Cell, width: number, defaultStyle: TextStyleName): Block[] {
  return [cell].flat().flatMap((part) => {
    const styledText: StyledText = typeof part === "string" ? { text: part } : part;
    const { text, style = defaultStyle, color } = styledText;
    const colorAttribute = color && html`style="color: ${printColors[color]}"`;
    return wrapText(text, width, TEXT_STYLES[style]).map((line) => ({
      height: TEXT_STYLES[style].lineHeight,
      content: html`<div class="line ${style}" ${colorAttribute}>${line}</div>`,
    }));
  });
}

/** Texts side by side, as one block for each line, so that a long row can continue on a new page. */
export function buildColumns(
  columns: readonly Column[],
  cells: readonly Cell[],
  style: TextStyleName = "body",
): Block[] {
  const linesByColumn = columns.map(({ width = getSharedWidth(columns) }, index) =>
    buildLines(cells[index] ?? "", width, style),
  );
  const lineCount = Math.max(...linesByColumn.map((lines) => lines.length));
  return Array.from({ length: lineCount }, (_, lineIndex) => {
    const lines = linesByColumn.map((columnLines) => columnLines[lineIndex]);
    const contents = lines.map((line) => line?.content);
    return {
      height: Math.max(...lines.map((line) => line?.height ?? 0)),
      content: renderColumns(columns, contents),
    };
  });
}

export function buildSpace(height: number): Block {
  return { height };
}

export function buildRule(color: ColorName = "outline"): Block {
  return { height: 1, content: renderRule(color) };
}

export function buildParagraph(text: string, style: TextStyleName = "body"): Block[] {
  return buildLines(text, CONTENT_WIDTH, style);
}

/** Stays with the block that follows. `value` is a sum or a status at the right edge. */
export function buildHeading(title: Cell, value?: Cell): Block[] {
  const columns: Column[] = value ? [{}, { width: HEADING_VALUE_WIDTH, align: "right" }] : [{}];
  return keepTogether([
    buildSpace(22),
    ...buildColumns(columns, [title, value ?? ""], "heading"),
    { ...buildSpace(4), keepsWithNext: true },
  ]);
}

/** Labelled values below each other. Empty values are left out. */
export function buildFacts(facts: readonly { label: string; value: string }[]): Block[] {
  return facts
    .filter(({ value }) => value !== "")
    .flatMap(({ label, value }) =>
      buildColumns([{ width: FACT_LABEL_WIDTH }, {}], [{ text: label, style: "caption" }, value]),
    );
}

function buildTableRow(lines: readonly Block[], rule: Block): Block[] {
  return keepTogether([buildSpace(CELL_PADDING), ...lines, buildSpace(CELL_PADDING), rule]);
}

function buildRowSeparator(row: TableRow, nextRow: TableRow | undefined): Block {
  const color = row.isTotal || nextRow?.isTotal ? "fieldOutline" : "outline";
  return { ...buildRule(color), keepsWithNext: nextRow?.isTotal };
}

/** The header is repeated on each page. */
export function buildTable(
  columns: readonly (Column & { title: string })[],
  rows: readonly TableRow[],
): Block[] {
  const titles = columns.map(({ title }) => title);
  const header = buildTableRow(buildColumns(columns, titles, "label"), {
    ...buildRule("fieldOutline"),
    keepsWithNext: true,
  });
  const body = rows.flatMap((row, index) =>
    buildTableRow(
      buildColumns(columns, row.cells, row.isTotal ? "strong" : "body"),
      buildRowSeparator(row, rows[index + 1]),
    ),
  );
  return [...header, ...repeatHeader([...header, buildSpace(CELL_PADDING)], body)];
}

function renderImage({ dataUri }: PrintedImage): Html {
  const content = dataUri
    ? html`<img src="${dataUri}" alt="" />`
    : html`<div class="line caption">${t("printing.imageMissing")}</div>`;
  return html`<div class="frame" style="height: ${IMAGE_HEIGHT}px">${content}</div>`;
}

/** Three uncropped images in a row, each with its caption. */
export function buildImageGrid(images: readonly PrintedImage[]): Block[] {
  const columns = Array.from({ length: IMAGES_PER_ROW }, () => ({}));
  return splitIntoRows(images, IMAGES_PER_ROW).flatMap(({ items: row }) => {
    const captions = row.map(({ caption }) => caption);
    return keepTogether([
      buildSpace(8),
      { height: IMAGE_HEIGHT + 2, content: renderColumns(columns, row.map(renderImage)) },
      ...(captions.some(Boolean) ? buildColumns(columns, captions, "caption") : []),
    ]);
  });
}

/** Lines to sign on, side by side, each with its label below. */
export function buildSignatureLines(labels: readonly string[]): Block[] {
  const columns = labels.map(() => ({}));
  const rules = labels.map(
    () => html`<div style="padding-top: ${SIGNATURE_HEIGHT}px">${renderRule("text")}</div>`,
  );
  return keepTogether([
    { height: SIGNATURE_HEIGHT + 3, content: renderColumns(columns, rules) },
    ...buildColumns(columns, labels, "caption"),
  ]);
}
