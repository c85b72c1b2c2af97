import { randomUUID } from "node:crypto";

import { COLLECTION_NAMES } from "../constants/collections";

export const MEMBER_ID = "a0000000-0000-4000-8000-000000000001";
export const COMPANY_ID = "c0000000-0000-4000-8000-000000000001";

const EMPTY_ADDRESS = { address: "", postalCode: "", city: "", countryCode: "DE" };

/** Adds an id and a revision to the fields that a test cares about. */
export function buildRecord(fields = {}) {
  return { id: randomUUID(), revision: 1, ...fields };
}

export function buildCompany(fields = {}) {
  return buildRecord({
    id: COMPANY_ID,
    name: "Becker Ausbau",
    ...EMPTY_ADDRESS,
    language: "en",
    timeZone: "Europe/Berlin",
    taxRatePct: "19.00",
    contactName: "",
    phone: "",
    email: "",
    website: "",
    legalNotice: "",
    taxNumber: "",
    vatId: "",
    bankName: "",
    iban: "",
    bic: "",
    quoteOpeningText: "",
    quoteClosingText: "",
    invoiceOpeningText: "",
    invoiceClosingText: "",
    logoRef: null,
    hourlyRate: null,
    isSmallBusiness: false,
    materialMarkupPct: "0.00",
    paymentTermDays: 14,
    quoteValidityDays: 30,
    quotePrefix: "AN",
    invoicePrefix: "RE",
    numberingYear: 2027,
    nextQuoteNo: 1,
    nextInvoiceNo: 1,
    ...fields,
  });
}

export function buildMember(fields = {}) {
  return buildRecord({ name: "Anna Becker", role: "owner", active: true, email: null, ...fields });
}

export function buildContact(fields = {}) {
  return buildRecord({
    type: "customer",
    name: "Weber family",
    company: "",
    phones: [],
    email: "",
    ...EMPTY_ADDRESS,
    lat: null,
    lng: null,
    notes: "",
    isBusiness: false,
    vatId: "",
    buyerReference: "",
    ...fields,
  });
}

export function buildProject(fields = {}) {
  return buildRecord({
    name: "Bathroom renovation",
    contactId: randomUUID(),
    ...EMPTY_ADDRESS,
    lat: null,
    lng: null,
    trades: [],
    status: "active",
    start: null,
    end: null,
    memberIds: [],
    lastMessageSequence: 0,
    createdAt: "2027-01-04T08:00:00Z",
    closedAt: null,
    ...fields,
  });
}

export function buildFeedPage({ records = {}, revision = 1, ...fields } = {}) {
  return {
    cursor: `cursor-${revision}`,
    revision,
    hasMore: false,
    isReset: false,
    records: { ...Object.fromEntries(COLLECTION_NAMES.map((name) => [name, []])), ...records },
    deletions: [],
    visibleProjectIds: null,
    visibleContactIds: null,
    ...fields,
  };
}

export function buildErrorResponse(status, code, details = {}) {
  return { status, body: { code, message: code, details, fields: [] } };
}
