import { t } from "i18next";

import { buildHeading, buildImageGrid, buildParagraph, buildSpace, buildTable } from "./blocks";
import { html } from "./html";
import { printColors } from "./pageStyles";
import { type Block, keepTogether } from "./pagination";
import { renderSiteDocument, type SiteDocumentHeader } from "./siteDocument";
import { calculateReportedMinutes, type ReportContent } from "../domain/dailyReports/content";
import { SIGNATURE_CANVAS } from "../domain/signature";
import type { DailyReport } from "../types/records";
import { sumBy } from "../utils/collections";
import type { Formatter } from "../utils/formatter";
import { describeUsageKind, formatInstant, formatWeather } from "../utils/siteWorkTexts";

const SIGNATURE_HEIGHT = 140;

interface PrintedReport {
  header: SiteDocumentHeader;
  report: DailyReport;
  content: ReportContent;
  memberName: string;
  /** One for each photo of `content`; null for a file that is not on the phone. */
  photoDataUris: readonly (string | null)[];
  formatter: Formatter;
}

function buildTimeSection({ content: { timeEntries }, formatter }: PrintedReport): Block[] {
  if (timeEntries.length === 0) {
    return [];
  }
  const { formatDuration, formatTime } = formatter;
  const rows = timeEntries.map((entry) => ({
    cells: [
      [t(`dailyReports.timeKinds.${entry.kind}`), entry.note].filter(Boolean).join(": "),
      `${formatTime(entry.start)}–${formatTime(entry.end)}`,
      entry.breakMin > 0 ? formatDuration(entry.breakMin) : "",
      formatDuration(calculateReportedMinutes(entry)),
    ],
  }));
  const total = formatDuration(sumBy(timeEntries, calculateReportedMinutes));
  return [
    ...buildHeading(t("dailyReports.print.hours")),
    ...buildTable(
      [
        { title: t("dailyReports.print.activity") },
        { title: t("dailyReports.print.period"), width: 110 },
        { title: t("time.break"), width: 70, align: "right" },
        { title: t("dailyReports.print.duration"), width: 80, align: "right" },
      ],
      [...rows, { cells: [t("common.total"), "", "", total], isTotal: true }],
    ),
  ];
}

function buildUsageSection({ content: { usages }, formatter }: PrintedReport): Block[] {
  if (usages.length === 0) {
    return [];
  }
  const rows = usages.map((usage) => ({
    cells: [
      usage.name,
      describeUsageKind(usage, formatter),
      formatter.formatQuantity(usage.qty, usage.unit),
    ],
  }));
  return [
    ...buildHeading(t("usages.title")),
    ...buildTable(
      [
        { title: t("usages.item") },
        { title: t("usages.kind"), width: 150 },
        { title: t("usages.quantity"), width: 122, align: "right" },
      ],
      rows,
    ),
  ];
}

function buildTextSection(title: string, text: string): Block[] {
  return text === "" ? [] : [...buildHeading(title), ...buildParagraph(text)];
}

function buildPhotoSection({ content, photoDataUris, formatter }: PrintedReport): Block[] {
  const images = content.photos.map(({ takenAt, note }, index) => ({
    dataUri: photoDataUris[index] ?? null,
    caption: [formatter.formatTime(takenAt), note].filter(Boolean).join(" · "),
  }));
  return images.length === 0
    ? []
    : [...buildHeading(t("dailyReports.photos")), ...buildImageGrid(images)];
}

function buildSignatureSection({ report: { signature }, formatter }: PrintedReport): Block[] {
  if (!signature) {
    return [];
  }
  const { width, height, strokeWidth } = SIGNATURE_CANVAS;
  const drawing = html`<svg
    viewBox="0 0 ${width} ${height}"
    width="${(SIGNATURE_HEIGHT * width) / height}"
    height="${SIGNATURE_HEIGHT}"
    fill="none"
    stroke="${printColors.text}"
    stroke-width="${strokeWidth}"
    stroke-linecap="round"
    stroke-linejoin="round"
  >
    <path d="${signature.path}" />
    <path d="M0 ${height}H${width}" />
  </svg>`;
  const caption = `${signature.signerName} · ${formatInstant(signature.signedAt, formatter)}`;
  return keepTogether([
    ...buildHeading(t("dailyReports.signature.title")),
    ...buildParagraph(t("dailyReports.signature.statement")),
    { height: SIGNATURE_HEIGHT, content: drawing },
    buildSpace(4),
    ...buildParagraph(caption, "caption"),
  ]);
}

export function renderDailyReport(printedReport: PrintedReport): string {
  const { header, report, content, memberName, formatter } = printedReport;
  const { date, submittedAt } = report;
  const taskList = content.tasks.map((task) => `• ${task.title}`).join("\n");
  return renderSiteDocument({
    header,
    title: t("dailyReports.report"),
    facts: [
      {
        label: t("common.date"),
        value: `${formatter.formatDate(date, "weekdayName")}, ${formatter.formatDate(date)}`,
      },
      { label: t("dailyReports.print.member"), value: memberName },
      { label: t("dailyReports.weather"), value: formatWeather(report.weather) },
      {
        label: t("dailyReports.statuses.submitted"),
        value: submittedAt ? formatInstant(submittedAt, formatter) : "",
      },
    ],
    blocks: [
      ...buildTimeSection(printedReport),
      ...buildUsageSection(printedReport),
      ...buildTextSection(t("dailyReports.print.tasks"), taskList),
      ...buildTextSection(t("common.notes"), report.notes),
      ...buildSignatureSection(printedReport),
      ...buildPhotoSection(printedReport),
    ],
  });
}
