/** Builds new drafts: empty ones, copies, and invoices from a quote. */
import { v4 as createUuid } from "uuid";

import {
  applySources,
  buildLinesFromSources,
  createLine,
  hasQuantity,
  isSameWork,
  linkSources,
  resolveSources,
} from "./lines";
import {
  type CalcLine,
  collectBilledSourceIds,
  listAvailableSources,
  type SourceIndex,
} from "./sources";
import { isUnsettledProgressInvoice } from "./summaries";
import { calculateTotals, sumAmounts } from "./totals";
import type { CalcDoc, CatalogItem, Company, Project, RecordTable } from "../../types/records";
import { groupBy, pickChangedFields } from "../../utils/collections";
import { toLocalDate } from "../calendar";
import { calculatePercentage } from "../money";

export type DraftFields = Pick<
  CalcDoc,
  | "invoiceType"
  | "language"
  | "openingText"
  | "closingText"
  | "lines"
  | "discountPct"
  | "taxTreatment"
  | "taxRatePct"
  | "serviceStart"
  | "serviceEnd"
  | "validUntil"
  | "dueDate"
>;

export interface DraftContext {
  company: Company;
  project: Project;
  calcDocs: readonly CalcDoc[];
  sources: SourceIndex;
  catalogItems: RecordTable<CatalogItem>;
  /** An ISO 8601 timestamp. */
  now: string;
}

type QuantityBasis = "quoted" | "measured";

function getQuoteDefaults({ company }: DraftContext): Partial<DraftFields> {
  return { openingText: company.quoteOpeningText, closingText: company.quoteClosingText };
}

function proposeInvoiceType({ calcDocs }: DraftContext): CalcDoc["invoiceType"] {
  return calcDocs.some(isUnsettledProgressInvoice) ? "final" : "standard";
}

function listWorkDates({ sources, company }: DraftContext): string[] {
  return [...sources.values()].flatMap(({ kind, record }) => {
    if (kind === "time_entry") {
      return [toLocalDate(record.start, company.timeZone)];
    }
    return kind === "usage" ? [record.date] : [];
  });
}

/** Spans the logged work and the project's dates, as far as they have passed. */
function proposeServicePeriod(context: DraftContext): Partial<DraftFields> {
  const { company, project, now } = context;
  const today = toLocalDate(now, company.timeZone);
  const sortPastDates = (dates: (string | null)[]): string[] =>
    dates.flatMap((date) => (date !== null && date <= today ? [date] : [])).sort();
  const workDates = listWorkDates(context);
  const serviceEnd = sortPastDates([project.end, ...workDates]).at(-1) ?? today;
  const [serviceStart] = sortPastDates([project.start, ...workDates, serviceEnd]);
  return { serviceStart, serviceEnd };
}

function getInvoiceDefaults(context: DraftContext): Partial<DraftFields> {
  return {
    invoiceType: proposeInvoiceType(context),
    openingText: context.company.invoiceOpeningText,
    closingText: context.company.invoiceClosingText,
    ...proposeServicePeriod(context),
  };
}

const UNSET_FIELDS = {
  invoiceType: null,
  quoteId: null,
  originalId: null,
  serviceStart: null,
  serviceEnd: null,
  validUntil: null,
  dueDate: null,
  number: null,
  issueDate: null,
  amountDue: null,
  snapshot: null,
  pdfRef: null,
  xrechnungRef: null,
  quoteDecision: null,
  cancelledById: null,
  settledById: null,
  openingText: "",
  closingText: "",
  discountPct: "0.00",
  revision: 0,
};

export function buildDraft(
  kind: CalcDoc["kind"],
  context: DraftContext,
  fields: Partial<DraftFields & Pick<CalcDoc, "quoteId">> = {},
): CalcDoc {
  const { company, project, now } = context;
  const draft = {
    ...UNSET_FIELDS,
    id: createUuid(),
    versionId: createUuid(),
    projectId: project.id,
    kind,
    status: "draft",
    createdAt: now,
    language: company.language,
    taxTreatment: company.isSmallBusiness ? "small_business" : "standard",
    taxRatePct: company.taxRatePct,
    lines: [],
    ...(kind === "quote" ? getQuoteDefaults(context) : getInvoiceDefaults(context)),
    ...fields,
  } satisfies Partial<CalcDoc>;
  return { ...draft, ...calculateTotals(draft) };
}

function pickTerms(calcDoc: CalcDoc): Partial<DraftFields> {
  const { language, discountPct, taxTreatment, taxRatePct } = calcDoc;
  return { language, discountPct, taxTreatment, taxRatePct };
}

/** The server refuses a new draft that refers to a deleted record. */
function dropDeletedReferences(line: CalcLine, { sources, catalogItems }: DraftContext): CalcLine {
  return {
    ...line,
    itemId: catalogItems[line.itemId ?? ""]?.id ?? null,
    sources: line.sources.filter(({ id }) => sources.has(id)),
  };
}

export function copyToDraft(original: CalcDoc, context: DraftContext): CalcDoc {
  const { invoiceType, quoteId, openingText, closingText, serviceStart, serviceEnd } = original;
  return buildDraft(original.kind, context, {
    ...pickTerms(original),
    invoiceType,
    quoteId,
    openingText,
    closingText,
    serviceStart,
    serviceEnd,
    lines: original.lines.map((line) => dropDeletedReferences(line, context)),
  });
}

/** Links work that was recorded after the quote to its quoted line, so that it is billed once. */
function attachLaterWork(quote: CalcDoc, context: DraftContext): CalcLine[] {
  const { sources, calcDocs } = context;
  const lines = quote.lines.map((line) => dropDeletedReferences(line, context));
  const draft = { kind: "invoice", invoiceType: proposeInvoiceType(context), lines } as const;
  for (const work of buildLinesFromSources(listAvailableSources(sources, calcDocs, draft))) {
    const isUnlinkedItem = (line: CalcLine): boolean =>
      line.sources.length === 0 &&
      line.itemId !== null &&
      line.itemId === work.itemId &&
      line.unit === work.unit;
    const quotedLine = lines.find(
      (line) => isSameWork(line, work, sources) || isUnlinkedItem(line),
    );
    quotedLine?.sources.push(...work.sources);
  }
  return lines;
}

export function buildInvoiceFromQuote(
  quote: CalcDoc,
  basis: QuantityBasis,
  context: DraftContext,
): CalcDoc {
  const billedIds = collectBilledSourceIds(context.calcDocs, proposeInvoiceType(context));
  const lines = attachLaterWork(quote, context).flatMap((line) => {
    if (line.sources.length === 0) {
      return [line];
    }
    const unbilled = resolveSources(line, context.sources).filter(({ id }) => !billedIds.has(id));
    if (unbilled.length === 0) {
      return [];
    }
    // The quoted quantity would repeat what another invoice holds.
    const isPartlyBilled = unbilled.length < line.sources.length;
    const isMeasured = basis === "measured" || isPartlyBilled;
    const isEstimate = unbilled[0]?.kind === "survey_entry";
    return [isMeasured && !isEstimate ? applySources(line, unbilled) : linkSources(line, unbilled)];
  });
  const fields = { ...pickTerms(quote), quoteId: quote.id, lines: lines.filter(hasQuantity) };
  return buildDraft("invoice", context, fields);
}

interface ProgressShare {
  percentage: string;
  getLineName(kind: CalcLine["kind"]): string;
}

/** Bills a share of the quote, with one line per kind so that the labour share stays right. */
export function buildProgressInvoice(
  quote: CalcDoc,
  { percentage, getLineName }: ProgressShare,
  context: DraftContext,
): CalcDoc {
  const lines = [...groupBy(quote.lines, (line) => line.kind)].map(([kind, group]) => {
    const unitPrice = calculatePercentage(sumAmounts(group.map((line) => line.total)), percentage);
    const name = getLineName(kind);
    return createLine({ name, description: "", kind, unit: "pc", unitPrice, itemId: null });
  });
  const fields = { ...pickTerms(quote), quoteId: quote.id, lines };
  return buildDraft("invoice", context, { ...fields, invoiceType: "progress" });
}

/** Returns an abandoned draft to open instead of `draft`, so that empty ones don't accumulate. */
export function findEquivalentEmptyDraft(
  draft: CalcDoc,
  calcDocs: readonly CalcDoc[],
): CalcDoc | undefined {
  const isEquivalent = (other: CalcDoc): boolean => {
    const { id, versionId, createdAt, revision } = other;
    const differences = pickChangedFields(other, { ...draft, id, versionId, createdAt, revision });
    return Object.keys(differences).length === 0;
  };
  return draft.lines.length === 0 ? calcDocs.find(isEquivalent) : undefined;
}
