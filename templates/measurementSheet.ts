/** The measurement sheet, on which a customer can check every quantity line by line. */
import { t } from "i18next";

import { buildHeading, buildSignatureLines, buildTable, type TableRow } from "./blocks";
import type { Block } from "./pagination";
import { renderSiteDocument, type SiteDocumentHeader } from "./siteDocument";
import { evaluateFormula, formatFormula } from "../domain/formula";
import {
  calculateDeductionArea,
  type Deduction,
  formatDeduction,
  isDeducted,
} from "../domain/measurements";
import type { ItemSection, NamedMeasurement } from "../domain/measurementSections";
import { roundQuantity } from "../domain/money";
import type { Formatter } from "../utils/formatter";

const NUMBER_COLUMN = { width: 44 };
const QUANTITY_COLUMN = { width: 110, align: "right" } as const;

interface MeasurementSheet {
  header: SiteDocumentHeader;
  sections: readonly ItemSection[];
  date: string;
  authorNames: readonly string[];
}

function buildDeductionCells(
  deduction: Deduction,
  threshold: string | null,
  formatter: Formatter,
): TableRow["cells"] {
  const { formatInput, formatQuantity } = formatter;
  const label = deduction.label || t("measurements.deduction.opening");
  const arithmetic = formatDeduction(deduction, formatInput);
  const resultCells = isDeducted(deduction, threshold)
    ? [arithmetic, `−${formatQuantity(calculateDeductionArea(deduction), "m2")}`]
    : [
        t("measurements.sheet.smallOpening", { arithmetic, threshold: formatInput(threshold) }),
        t("measurements.sheet.notDeducted"),
      ];
  return [{ text: label, color: "textSecondary" }, ...resultCells];
}

function buildMeasurementRows(
  measurement: NamedMeasurement,
  lineNumber: string,
  formatter: Formatter,
): TableRow[] {
  const { formula, dims, unit, deductions, deductionThreshold, nodePath } = measurement;
  const grossQuantity = roundQuantity(evaluateFormula(formula, dims));
  const arithmetic = formatFormula(formula, formatter.formatInput, dims);
  return [
    { cells: [lineNumber, nodePath, arithmetic, formatter.formatQuantity(grossQuantity, unit)] },
    // A deduction repeats its room's number, because a page may end between them.
    ...deductions.map((deduction): TableRow => ({
      cells: [
        { text: lineNumber, color: "textSecondary" },
        ...buildDeductionCells(deduction, deductionThreshold, formatter),
      ],
    })),
  ];
}

function buildItemTable(section: ItemSection, itemNumber: number, formatter: Formatter): Block[] {
  const columns = [
    { ...NUMBER_COLUMN, title: t("measurements.sheet.number") },
    { width: 210, title: t("measurements.room") },
    { title: t("measurements.sheet.arithmetic") },
    { ...QUANTITY_COLUMN, title: t("measurements.quantity") },
  ];
  const rows = section.measurements.flatMap((measurement, index) =>
    buildMeasurementRows(measurement, `${itemNumber}.${index + 1}`, formatter),
  );
  const total = formatter.formatQuantity(section.totalQuantity, section.unit);
  const totalRow = {
    cells: ["", t("measurements.sheet.itemTotal", { itemNumber }), "", total],
    isTotal: true,
  };
  return [
    ...buildHeading(`${itemNumber}. ${section.title}`),
    ...buildTable(columns, [...rows, totalRow]),
  ];
}

function buildSummary(sections: readonly ItemSection[], formatter: Formatter): Block[] {
  const columns = [
    { ...NUMBER_COLUMN, title: t("measurements.sheet.number") },
    { title: t("measurements.item") },
    { width: 100, title: t("catalog.code") },
    { ...QUANTITY_COLUMN, title: t("measurements.quantity") },
  ];
  const rows = sections.map(({ title, code, totalQuantity, unit }, index): TableRow => ({
    cells: [
      String(index + 1),
      title,
      code,
      { text: formatter.formatQuantity(totalQuantity, unit), style: "strong" },
    ],
  }));
  return [...buildHeading(t("measurements.sheet.summary")), ...buildTable(columns, rows)];
}

export function renderMeasurementSheet(
  { header, sections, date, authorNames }: MeasurementSheet,
  formatter: Formatter,
): string {
  return renderSiteDocument({
    header,
    title: t("measurements.sheet.title"),
    facts: [
      { label: t("common.date"), value: formatter.formatDate(date) },
      { label: t("measurements.sheet.authors"), value: authorNames.join(", ") },
    ],
    blocks: [
      ...sections.flatMap((section, index) => buildItemTable(section, index + 1, formatter)),
      ...buildSummary(sections, formatter),
      ...buildSignatureLines([
        t("measurements.sheet.contractorSignature"),
        t("measurements.sheet.customerSignature"),
      ]),
    ],
  });
}
