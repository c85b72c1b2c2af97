/** The geometry and the style sheet of site documents. All lengths are CSS pixels. */
import { type Html, html } from "./html";
import { type ColorName, lightTheme } from "../constants/theme";
import type { Font } from "../utils/textLayout";

/** A4 is 793.7 × 1122.5. A page that exceeded it by rounding would be followed by a blank one. */
const PAGE = { width: 793, height: 1116, top: 52, right: 53, bottom: 76, left: 76 };
export const CONTENT_WIDTH = PAGE.width - PAGE.left - PAGE.right;
export const CONTENT_HEIGHT = PAGE.height - PAGE.top - PAGE.bottom;
export const COLUMN_GAP = 12;

export const printColors = lightTheme.colors;

interface TextStyle extends Font {
  lineHeight: number;
  color: ColorName;
}

export const TEXT_STYLES = {
  title: { size: 24, isBold: true, lineHeight: 32, color: "brand" },
  heading: { size: 15, isBold: true, lineHeight: 22, color: "brand" },
  body: { size: 12.5, isBold: false, lineHeight: 18, color: "text" },
  strong: { size: 12.5, isBold: true, lineHeight: 18, color: "text" },
  caption: { size: 11, isBold: false, lineHeight: 18, color: "textSecondary" },
  label: { size: 11, isBold: true, lineHeight: 18, color: "textSecondary" },
} as const satisfies Record<string, TextStyle>;

export type TextStyleName = keyof typeof TEXT_STYLES;

const TEXT_RULES = Object.entries(TEXT_STYLES).map(
  ([name, { size, isBold, lineHeight, color }]) =>
    `.${name} { font-size: ${size}px; font-weight: ${isBold ? 700 : 400};
      height: ${lineHeight}px; line-height: ${lineHeight}px; color: ${printColors[color]}; }`,
);

const LAYOUT_RULES = `
  @page { size: A4; margin: 0; }
  * { box-sizing: border-box; }
  body { margin: 0; width: ${PAGE.width}px; font-family: Helvetica, Arial, Roboto, sans-serif;
    -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  .page { position: relative; overflow: hidden; height: ${PAGE.height}px;
    padding: ${PAGE.top}px ${PAGE.right}px 0 ${PAGE.left}px; }
  .page + .page { page-break-before: always; }
  .line { white-space: pre; }
  .columns { display: flex; column-gap: ${COLUMN_GAP}px; }
  .column { flex: none; }
  .truncated { flex: 1; overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
  .frame { display: flex; align-items: center; justify-content: center; overflow: hidden;
    border-radius: 4px; background: ${printColors.background}; }
  .frame img { max-width: 100%; max-height: 100%; }
  .logo { position: absolute; top: ${PAGE.top}px; right: ${PAGE.right}px; }
  footer { position: absolute; left: ${PAGE.left}px; right: ${PAGE.right}px; bottom: 32px;
    padding-top: 6px; border-top: 1px solid ${printColors.outline}; }`;

export function renderStyleSheet(): Html {
  return html`<style>
    ${LAYOUT_RULES}${TEXT_RULES}
  </style>`;
}
