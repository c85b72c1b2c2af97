/**
 * Breaks text into lines where no engine can be asked to: SVG does not wrap text, and a print
 * template must know each page's content before the print engine, which runs no script, sees it.
 */

export interface Font {
  /** In the unit of the widths. */
  size: number;
  isBold: boolean;
}

/** Upper bounds of the advance width in em, for Helvetica, Arial and Roboto. */
const CHARACTER_WIDTHS: readonly [RegExp, number][] = [
  [/[ ijl.,:;!|']/, 0.28],
  [/[ftrI()[\]-]/, 0.35],
  [/[mw]/, 0.88],
  [/[a-z0-9äöü€]/, 0.57],
  [/[MW@%ÆæŒœ]/, 1.02],
  [/[\u0020-\u024f–›•„“”’]/, 0.76],
];
/** Covers other scripts and emoji. */
const FALLBACK_WIDTH = 1.3;
const BOLD_FACTOR = 1.08;

export function measureText(text: string, { size, isBold }: Font): number {
  let width = 0;
  for (const character of text) {
    width += CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? FALLBACK_WIDTH;
  }
  return width * size * (isBold ? BOLD_FACTOR : 1);
}

/** Returns the words with their trailing spaces; a word above `maxWidth` as single characters. */
function splitAtBreakPoints(paragraph: string, maxWidth: number, font: Font): string[] {
  const words = paragraph.match(/[^ ]+ *| +/g) ?? [];
  return words.flatMap((word) => (measureText(word.trimEnd(), font) > maxWidth ? [...word] : word));
}

function wrapParagraph(paragraph: string, maxWidth: number, font: Font): string[] {
  const lines: string[] = [];
  let line = "";
  let lineWidth = 0;
  for (const segment of splitAtBreakPoints(paragraph, maxWidth, font)) {
    if (line !== "" && lineWidth + measureText(segment.trimEnd(), font) > maxWidth) {
      lines.push(line.trimEnd());
      line = "";
      lineWidth = 0;
    }
    line += segment;
    lineWidth += measureText(segment, font);
  }
  return [...lines, line.trimEnd()];
}

/** Returns at least one line. Line breaks in `text` are kept. */
export function wrapText(text: string, maxWidth: number, font: Font): string[] {
  return text
    .replaceAll("\t", "    ")
    .split("\n")
    .flatMap((paragraph) => wrapParagraph(paragraph, maxWidth, font));
}
