import { t } from "i18next";

import {
  buildHeading,
  buildImageGrid,
  buildParagraph,
  buildRule,
  buildSignatureLines,
  buildSpace,
  buildTable,
  type PrintedImage,
  type StyledText,
  type TableRow,
} from "./blocks";
import { type Block, keepTogether, repeatHeader } from "./pagination";
import { renderSiteDocument, type SiteDocumentHeader } from "./siteDocument";
import { CONDITION_TONES } from "../constants/conditions";
import { summarizeSurvey, type SurveyItem } from "../domain/survey";
import type { SurveyEntry } from "../types/records";
import type { Formatter } from "../utils/formatter";

interface SurveyProtocol {
  header: SiteDocumentHeader;
  items: readonly SurveyItem[];
  /** By node id. */
  images: ReadonlyMap<string, readonly PrintedImage[]>;
  includesEstimates: boolean;
  date: string;
  authorName: string;
  formatter: Formatter;
}

function describeCondition(entry: SurveyEntry | undefined): StyledText {
  return entry
    ? { text: t(`survey.conditions.${entry.condition}`), color: CONDITION_TONES[entry.condition] }
    : { text: t("survey.notAssessed"), color: "textSecondary" };
}

function buildOverview({ items, includesEstimates, formatter }: SurveyProtocol): Block[] {
  const formatEstimate = (estimate?: string | null): string =>
    estimate ? formatter.formatMoney(estimate) : "–";
  const columns = [
    { title: t("survey.protocol.number"), width: 32 },
    { title: t("survey.protocol.area") },
    { title: t("survey.condition"), width: 110 },
  ];
  const rows = items.map(({ path, entry }, index) => ({
    cells: [String(index + 1), path, describeCondition(entry)],
    estimate: formatEstimate(entry?.estimate),
  }));
  if (!includesEstimates) {
    return buildTable(columns, rows);
  }
  const totalRow: TableRow = {
    cells: [
      "",
      t("survey.estimateTotal"),
      "",
      formatEstimate(summarizeSurvey(items).estimateTotal),
    ],
    isTotal: true,
  };
  return [
    ...buildTable(
      [...columns, { title: t("survey.estimate"), width: 150, align: "right" }],
      [...rows.map(({ cells, estimate }) => ({ cells: [...cells, estimate] })), totalRow],
    ),
    buildSpace(6),
    ...buildParagraph(t("survey.protocol.estimateNotice"), "caption"),
  ];
}

function buildFindings(protocol: SurveyProtocol, item: SurveyItem, index: number): Block[] {
  const { entry } = item;
  if (!entry) {
    return [];
  }
  const title = `${t("survey.protocol.number")} ${index + 1} · ${item.path}`;
  const estimate =
    protocol.includesEstimates && entry.estimate && protocol.formatter.formatMoney(entry.estimate);
  const textBlocks = [
    ...(entry.notes ? buildParagraph(entry.notes) : buildParagraph(t("survey.noNotes"), "caption")),
    ...(estimate ? buildParagraph(`${t("survey.estimate")}: ${estimate}`, "strong") : []),
  ];
  const images = protocol.images.get(item.id) ?? [];
  const continuation = buildParagraph(t("survey.protocol.continued", { title }), "label");
  return [
    ...keepTogether([
      ...buildHeading(title, describeCondition(entry)),
      buildRule(),
      buildSpace(6),
      ...repeatHeader(continuation, textBlocks),
      { ...buildSpace(0), keepsWithNext: images.length > 0 },
    ]),
    ...repeatHeader(continuation, buildImageGrid(images)),
  ];
}

export function renderSurveyProtocol(protocol: SurveyProtocol): string {
  const { header, items, date, authorName, formatter } = protocol;
  const { assessedCount, itemCount } = summarizeSurvey(items);
  return renderSiteDocument({
    header,
    title: t("survey.protocol.title"),
    facts: [
      { label: t("common.date"), value: formatter.formatDate(date) },
      { label: t("survey.protocol.author"), value: authorName },
      { label: t("common.status"), value: t("survey.progress", { assessedCount, itemCount }) },
    ],
    blocks: [
      ...buildHeading(t("survey.protocol.overview")),
      ...buildOverview(protocol),
      ...items.flatMap((item, index) => buildFindings(protocol, item, index)),
      ...keepTogether([
        ...buildHeading(t("survey.protocol.confirmation")),
        ...buildParagraph(t("survey.protocol.confirmationText")),
        ...buildSignatureLines([
          t("survey.protocol.contractorSignature"),
          t("survey.protocol.customerSignature"),
        ]),
      ]),
    ],
  });
}
