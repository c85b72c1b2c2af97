/** The site records that can become lines, and which of them an invoice already holds. */
import { isEffectiveInvoice } from "./summaries";
import type {
  CalcDoc,
  CatalogItem,
  Measurement,
  RecordTable,
  Schemas,
  StructureNode,
  SurveyEntry,
  TimeEntry,
  Usage,
} from "../../types/records";
import { groupBy, sortBy } from "../../utils/collections";
import { getItemName } from "../measurements";
import { roundQuantity } from "../money";
import { buildTree, findTreeNode } from "../structure";
import { calculateWorkedMinutes } from "../time/duration";

export type CalcLine = Schemas["CalcLine"];
export type SourceKind = Schemas["LineSourceKind"];
export type LineTemplate = Omit<CalcLine, "id" | "qty" | "total" | "sources">;

export const SOURCE_KINDS = [
  "measurement",
  "usage",
  "time_entry",
  "survey_entry",
] as const satisfies readonly SourceKind[];

export type Source = {
  id: string;
  /** A quantity, a number of minutes or an estimate. */
  value: string;
  template: LineTemplate;
} & (
  | { kind: "measurement"; record: Measurement }
  | { kind: "usage"; record: Usage }
  | { kind: "time_entry"; record: TimeEntry }
  | { kind: "survey_entry"; record: SurveyEntry }
);

/** Sources by id, in the order in which they become lines. */
export type SourceIndex = ReadonlyMap<string, Source>;

export interface SiteRecords {
  measurements: readonly Measurement[];
  usages: readonly Usage[];
  timeEntries: readonly TimeEntry[];
  surveyEntries: readonly SurveyEntry[];
  nodes: readonly StructureNode[];
  catalogItems: RecordTable<CatalogItem>;
  hourlyRate: string | null;
  /** The line names of logged time. */
  timeNames: Record<TimeEntry["kind"], string>;
}

const NO_PRICE = "0.00";
const FREE_SERVICE = { kind: "service", itemId: null, description: "" } as const;

function buildItemTemplate(
  record: Measurement | Usage,
  { catalogItems }: SiteRecords,
): LineTemplate {
  const item = catalogItems[record.itemId ?? ""];
  return {
    name: getItemName(record, catalogItems),
    description: item?.description ?? "",
    kind: item?.kind ?? "service",
    unit: record.unit,
    // The item's price is for another unit if its unit changed after the record was made.
    unitPrice: item?.unit === record.unit ? (item.unitPrice ?? NO_PRICE) : NO_PRICE,
    itemId: item?.id ?? null,
  };
}

function sortByNode<Item extends { nodeId: string }>(
  items: readonly Item[],
  { nodes }: SiteRecords,
): Item[] {
  const itemsByNodeId = groupBy(items, (item) => item.nodeId);
  return buildTree(nodes).flatMap((node) => itemsByNodeId.get(node.id) ?? []);
}

function listMeasurementSources(site: SiteRecords): Source[] {
  const measurements = sortBy(site.measurements, ({ createdAt }) => createdAt);
  return sortByNode(measurements, site).map((record) => {
    const template = buildItemTemplate(record, site);
    return { kind: "measurement", id: record.id, record, value: record.quantity, template };
  });
}

function listUsageSources(site: SiteRecords): Source[] {
  return sortBy(site.usages, ({ date }) => date).map((record) => {
    const itemTemplate = buildItemTemplate(record, site);
    const unitPrice = record.unitPrice ?? itemTemplate.unitPrice;
    const template = { ...itemTemplate, kind: record.kind, unitPrice };
    return { kind: "usage", id: record.id, record, value: record.qty, template };
  });
}

function listTimeSources({ timeEntries, timeNames, hourlyRate }: SiteRecords): Source[] {
  return sortBy(timeEntries, ({ start }) => start).flatMap((record): Source[] => {
    if (record.end === null) {
      return [];
    }
    const value = roundQuantity(calculateWorkedMinutes(record, Date.parse(record.end)));
    const name = timeNames[record.kind];
    const template: LineTemplate = {
      ...FREE_SERVICE,
      name,
      unit: "h",
      unitPrice: hourlyRate ?? NO_PRICE,
    };
    return [{ kind: "time_entry", id: record.id, record, value, template }];
  });
}

function listSurveySources(site: SiteRecords): Source[] {
  return sortByNode(site.surveyEntries, site).flatMap((record): Source[] => {
    if (record.estimate === null || Number(record.estimate) === 0) {
      return [];
    }
    const template: LineTemplate = {
      ...FREE_SERVICE,
      name: findTreeNode(site.nodes, record.nodeId)?.label ?? "",
      description: record.notes,
      unit: "pc",
      unitPrice: record.estimate,
    };
    return [{ kind: "survey_entry", id: record.id, record, value: record.estimate, template }];
  });
}

export function indexSources(site: SiteRecords): SourceIndex {
  const sources = [
    ...listMeasurementSources(site),
    ...listUsageSources(site),
    ...listTimeSources(site),
    ...listSurveySources(site),
  ];
  return new Map(sources.map((source) => [source.id, source]));
}

function collectSourceIds(lines: readonly CalcLine[]): Set<string> {
  return new Set(lines.flatMap((line) => line.sources.map((source) => source.id)));
}

/** A final invoice repeats the work of the progress invoices, so for it they hold nothing. */
export function collectBilledSourceIds(
  calcDocs: readonly CalcDoc[],
  invoiceType: CalcDoc["invoiceType"],
): Set<string> {
  const invoices = calcDocs
    .filter(isEffectiveInvoice)
    .filter((invoice) => invoiceType !== "final" || invoice.invoiceType !== "progress");
  return collectSourceIds(invoices.flatMap((invoice) => invoice.lines));
}

/** Returns what neither `draft` nor an invoice holds. An estimate is offered only to a quote. */
export function listAvailableSources(
  sources: SourceIndex,
  calcDocs: readonly CalcDoc[],
  draft: Pick<CalcDoc, "kind" | "invoiceType" | "lines">,
): Source[] {
  const billedIds = collectBilledSourceIds(calcDocs, draft.invoiceType);
  const includedIds = collectSourceIds(draft.lines);
  return [...sources.values()]
    .filter(({ id }) => !billedIds.has(id) && !includedIds.has(id))
    .filter(({ kind }) => draft.kind === "quote" || kind !== "survey_entry");
}
