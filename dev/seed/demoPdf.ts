/** A minimal PDF writer for the demo company's plans and data sheets. Units are points. */

const A4_PAGE = "/MediaBox [0 0 595 842]";
const FONT = "<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>";
/** Objects 1 and 2 are the catalog and the page tree. Each page is followed by its content. */
const FIRST_PAGE_OBJECT_NUMBER = 3;

/** Returns the operators that print Latin-1 `text`. The origin is the page's bottom left corner. */
export function drawText(x: number, y: number, fontSize: number, text: string): string {
  return `BT /F1 ${fontSize} Tf ${x} ${y} Td (${text.replace(/[\\()]/g, "\\$&")}) Tj ET`;
}

export function drawRectangle(x: number, y: number, width: number, height: number): string {
  return `3 w ${x} ${y} ${width} ${height} re S`;
}

function listObjects(pages: readonly string[][]): string[] {
  const getObjectNumber = (pageIndex: number): number => FIRST_PAGE_OBJECT_NUMBER + 2 * pageIndex;
  const pageReferences = pages.map((_, index) => `${getObjectNumber(index)} 0 R`);
  const pageObjects = pages.flatMap((operators, index) => {
    const content = operators.join("\n");
    const resources = `/Resources << /Font << /F1 ${FONT} >> >>`;
    return [
      `<< /Type /Page /Parent 2 0 R ${A4_PAGE} ${resources} /Contents ${getObjectNumber(index) + 1} 0 R >>`,
      `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    ];
  });
  return [
    "<< /Type /Catalog /Pages 2 0 R >>",
    `<< /Type /Pages /Kids [${pageReferences.join(" ")}] /Count ${pages.length} >>`,
    ...pageObjects,
  ];
}

/** Each page is a list of drawing operators. */
export function buildPdfFile(name: string, pages: readonly string[][]): File {
  const objects = listObjects(pages);
  let body = "%PDF-1.4\n";
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart(10, "0")} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  const content = Buffer.from(body + crossReferences + trailer, "latin1");
  return new File([content], name, { type: "application/pdf" });
}
