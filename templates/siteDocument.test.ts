import { buildHeading, buildParagraph, buildTable } from "./blocks";
import { paginateBlocks } from "./pagination";
import { renderSiteDocument } from "./siteDocument";
import { buildCompany, buildProject } from "../test/factories";
import { sumBy } from "../utils/collections";

function renderPages(blocks, customerName = "Weber family") {
  const header = { company: buildCompany(), project: buildProject(), customerName };
  return renderSiteDocument({ header, title: "Report", facts: [], blocks })
    .split("<section")
    .slice(1);
}

function buildLongTable(rowCount) {
  const rows = Array.from({ length: rowCount }, (_, index) => ({ cells: [`Row ${index}`] }));
  return buildTable([{ title: "Column title" }], [...rows, { cells: ["Sum"], isTotal: true }]);
}

/** Enough different lengths that every position of a page break occurs. */
const ROW_COUNTS = Array.from({ length: 60 }, (_, index) => index + 1);

it("numbers every page", () => {
  const labels = renderPages(buildLongTable(50)).map((page) => /Page \d+ of \d+/.exec(page)[0]);

  expect(labels).toEqual(["Page 1 of 2", "Page 2 of 2"]);
});

it("repeats the header of a table on its next page", () => {
  expect(renderPages(buildLongTable(50))[1]).toContain("Column title");
});

it("never starts a page with a total", () => {
  const lastPages = ROW_COUNTS.map((rowCount) => renderPages(buildLongTable(rowCount)).at(-1));

  expect(lastPages.filter((page) => !page.includes("Row "))).toEqual([]);
});

it("never ends a page with a heading", () => {
  const section = [...buildHeading("Heading"), ...buildParagraph("Text")];

  const lastPages = ROW_COUNTS.map((rowCount) =>
    renderPages([...buildLongTable(rowCount), ...section]).at(-1),
  );

  expect(lastPages.filter((page) => !page.includes("Heading"))).toEqual([]);
});

it("splits a row that is higher than a page", () => {
  const table = buildTable([{ title: "Notes", width: 100 }], [{ cells: ["x".repeat(10_000)] }]);

  const heights = paginateBlocks(table, 900).map((page) => sumBy(page, ({ height }) => height));

  expect(Math.max(...heights)).toBeLessThanOrEqual(900);
});

it("prints markup in a name literally", () => {
  const [page] = renderPages([], "<b>Müller & Söhne</b> #1 $x$");

  expect(page).toContain("&lt;b&gt;Müller &amp; Söhne&lt;/b&gt; #1 $x$");
});
