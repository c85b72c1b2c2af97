import { buildCompany, buildProject, buildRecord, MEMBER_ID } from "./factories";
import { buildDraft } from "../domain/billing/drafts";
import { buildLinesFromSources, createLine } from "../domain/billing/lines";
import { indexSources } from "../domain/billing/sources";

const COMPANY = buildCompany({
  hourlyRate: "100.00",
  paymentTermDays: 14,
  quoteValidityDays: 30,
  quoteOpeningText: "",
  quoteClosingText: "",
  invoiceOpeningText: "",
  invoiceClosingText: "",
});
export const PROJECT = buildProject();
export const ROOM = buildProjectRecord({
  label: "Bathroom",
  kind: "room",
  parentId: null,
  order: 0,
});
export const TILING = buildRecord({
  name: "Lay floor tiles",
  description: "",
  kind: "service",
  unit: "m2",
  unitPrice: "32.50",
});

export function buildProjectRecord(fields) {
  return buildRecord({ projectId: PROJECT.id, ...fields });
}

export function buildMeasurement(fields = {}) {
  return buildProjectRecord({
    nodeId: ROOM.id,
    itemId: TILING.id,
    freeName: null,
    unit: "m2",
    formula: "l*w",
    dims: { l: 4.2, w: 3.5 },
    deductions: [],
    quantity: "14.700",
    createdAt: "2027-01-11T08:00:00Z",
    ...fields,
  });
}

export function buildTimeEntry(fields = {}) {
  return buildProjectRecord({
    memberId: MEMBER_ID,
    kind: "work",
    start: "2027-01-11T07:00:00Z",
    end: "2027-01-11T07:50:00Z",
    breakMin: 0,
    breakStartedAt: null,
    ...fields,
  });
}

export function buildContext({ calcDocs = [], project = PROJECT, ...siteRecords } = {}) {
  const catalogItems = { [TILING.id]: TILING };
  const sources = indexSources({
    measurements: [],
    usages: [],
    timeEntries: [],
    surveyEntries: [],
    nodes: [ROOM],
    catalogItems,
    hourlyRate: COMPANY.hourlyRate,
    timeNames: { work: "Labour", travel: "Travel time" },
    ...siteRecords,
  });
  return {
    company: COMPANY,
    project,
    calcDocs,
    sources,
    catalogItems,
    now: "2027-01-12T10:00:00Z",
  };
}

export function buildSourcedLines(siteRecords) {
  return buildLinesFromSources([...buildContext(siteRecords).sources.values()]);
}

export function buildFreeLine(fields = {}) {
  const template = { name: "Edge profile", description: "", kind: "service", itemId: null };
  return createLine({ ...template, unit: "pc", unitPrice: "100.00", ...fields }, fields.qty);
}

export function buildDraftOf(kind, fields = {}) {
  return buildDraft(kind, buildContext(), { lines: [buildFreeLine()], ...fields });
}

export function buildFinalQuote(fields = {}) {
  const dates = { issueDate: "2027-01-12", validUntil: "2027-02-11" };
  return buildDraftOf("quote", { status: "final", number: "AN-2027-0001", ...dates, ...fields });
}

export function buildIssuedInvoice(fields = {}) {
  const dates = { issueDate: "2027-01-12", dueDate: "2027-01-26" };
  const invoice = buildDraftOf("invoice", {
    status: "final",
    number: "RE-2027-0001",
    ...dates,
    ...fields,
  });
  return { ...invoice, amountDue: invoice.gross, ...fields };
}

export function buildPayment(invoice, amount) {
  return buildProjectRecord({ calcdocId: invoice.id, date: "2027-01-12", amount, note: "" });
}

/** Returns the replica of a phone that holds the project of these factories. */
export function buildReplica(records) {
  return {
    companies: [COMPANY],
    projects: [PROJECT],
    structureNodes: [ROOM],
    catalogItems: [TILING],
    ...records,
  };
}
