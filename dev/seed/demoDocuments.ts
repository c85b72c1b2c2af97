import { buildPdfFile, drawRectangle, drawText } from "./demoPdf";

const MARGIN = 60;
/** A scale of 1:50. */
const POINTS_PER_METRE = 56.7;

const ROOMS = [
  { label: "Schlafzimmer", x: 0, y: 4.6, width: 4.6, height: 3.8 },
  { label: "Arbeitszimmer", x: 4.6, y: 4.6, width: 3.6, height: 3.8 },
  { label: "Flur", x: 0, y: 3, width: 8.2, height: 1.6 },
  { label: "Bad", x: 0, y: 0, width: 4.2, height: 3 },
  { label: "Treppe", x: 4.2, y: 0, width: 4, height: 3 },
];

function drawTextPage(title: string, lines: readonly string[]): string[] {
  return [
    drawText(MARGIN, 760, 22, title),
    ...lines.map((line, index) => drawText(MARGIN, 724 - index * 22, 13, line)),
  ];
}

export function buildFloorPlan(): File {
  const rooms = ROOMS.flatMap(({ label, x, y, width, height }) => {
    const left = MARGIN + x * POINTS_PER_METRE;
    const bottom = 3 * MARGIN + y * POINTS_PER_METRE;
    return [
      drawRectangle(left, bottom, width * POINTS_PER_METRE, height * POINTS_PER_METRE),
      drawText(left + 14, bottom + height * POINTS_PER_METRE - 28, 15, label),
    ];
  });
  return buildPdfFile("Grundriss Obergeschoss.pdf", [
    [...drawTextPage("Grundriss Obergeschoss", ["Lindenstraße 14, Maßstab 1:50"]), ...rooms],
    drawTextPage("Hinweise zur Ausführung", [
      "Alle Maße sind am Bau zu prüfen.",
      "Dusche bodengleich, Gefälle 2 % zur Rinne.",
      "Wandfliesen im Duschbereich raumhoch.",
    ]),
  ]);
}

export function buildTextDocument(title: string, lines: readonly string[]): File {
  return buildPdfFile(`${title}.pdf`, [drawTextPage(title, lines)]);
}
