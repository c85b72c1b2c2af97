import { randomUUID } from "node:crypto";

import type { ApiUser } from "./apiUser";
import type { DemoCompany } from "./demoCompany";
import {
  buildDraft,
  buildInvoiceFromQuote,
  buildProgressInvoice,
  type DraftContext,
  type DraftFields,
} from "../../domain/billing/drafts";
import { buildLinesFromSources, createLine } from "../../domain/billing/lines";
import { type CalcLine, indexSources } from "../../domain/billing/sources";
import { calcdocs as texts } from "../../locales/de/calcdocs";
import type { CalcDoc, CatalogItem, Company, Project } from "../../types/records";

async function loadContext(user: ApiUser, project: Project): Promise<DraftContext> {
  async function listProjectRecords<Item extends { projectId: string }>(
    path: string,
  ): Promise<Item[]> {
    return (await user.listRecords<Item>(path)).filter((item) => item.projectId === project.id);
  }
  const company = await user.get<Company>("/company");
  const items = await user.listRecords<CatalogItem>("/catalog-items");
  const catalogItems = Object.fromEntries(items.map((item) => [item.id, item]));
  const sources = indexSources({
    measurements: await listProjectRecords("/measurements"),
    nodes: await listProjectRecords("/structure-nodes"),
    usages: [],
    timeEntries: [],
    surveyEntries: [],
    catalogItems,
    hourlyRate: company.hourlyRate,
    timeNames: texts.timeNames,
  });
  return { company, project, calcDocs: [], sources, catalogItems, now: new Date().toISOString() };
}

function buildCatalogLines(
  context: DraftContext,
  quantitiesByCode: Record<string, string>,
): CalcLine[] {
  const items = Object.values(context.catalogItems);
  return Object.entries(quantitiesByCode).flatMap(([code, qty]) =>
    items
      .filter((item) => item.code === code)
      .map((item) =>
        createLine({ ...item, itemId: item.id, unitPrice: item.unitPrice ?? "0" }, qty),
      ),
  );
}

/** Quotes the measured catalogue items, followed by further items by their codes. */
function buildQuote(
  context: DraftContext,
  quantitiesByCode: Record<string, string>,
  fields: Partial<DraftFields> = {},
): CalcDoc {
  const measuredLines = buildLinesFromSources([...context.sources.values()]).filter(
    (line) => line.itemId,
  );
  const lines = [...measuredLines, ...buildCatalogLines(context, quantitiesByCode)];
  return buildDraft("quote", context, { ...fields, lines });
}

async function issueDraft(user: ApiUser, draft: CalcDoc): Promise<CalcDoc> {
  await user.post("/calcdocs", draft);
  return user.post(`/calcdocs/${draft.id}/finalise`);
}

async function issueAcceptedQuote(user: ApiUser, draft: CalcDoc): Promise<CalcDoc> {
  await issueDraft(user, draft);
  return user.patch(`/calcdocs/${draft.id}`, { quoteDecision: "accepted" });
}

function buildProgressDraft(quote: CalcDoc, percentage: string, context: DraftContext): CalcDoc {
  const getLineName = (kind: CalcLine["kind"]): string =>
    texts.progress.lineNames[kind]
      .replace("{{percentage}}", percentage)
      .replace("{{number}}", quote.number ?? "");
  return buildProgressInvoice(quote, { percentage, getLineName }, context);
}

export async function seedBilling({ staff, projects, today }: DemoCompany): Promise<void> {
  const { thomas: office } = staff;
  const recordPayment = ({ id, projectId, gross }: CalcDoc, amount = gross): Promise<unknown> =>
    office.post("/payments", {
      projectId,
      calcdocId: id,
      date: today,
      amount,
      note: "Überweisung",
    });

  // The first invoice lacked the agreed discount, so it was cancelled and corrected.
  const shop = await loadContext(office, projects.shop);
  const shopQuote = await issueAcceptedQuote(office, buildQuote(shop, { "AL-010": "5" }));
  const wrongInvoice = await issueDraft(office, buildInvoiceFromQuote(shopQuote, "measured", shop));
  const draftId = randomUUID();
  await office.post(`/calcdocs/${wrongInvoice.id}/cancel`, { draftId });
  // The server issues every document today, so this one is overdue from tomorrow.
  await office.patch(`/calcdocs/${draftId}`, { discountPct: "3", dueDate: today });
  await recordPayment(await office.post(`/calcdocs/${draftId}/finalise`), "1500.00");

  const bathroom = await loadContext(office, projects.bathroom);
  const bathroomDraft = buildQuote(bathroom, { "MT-210": "17", "AL-030": "1.5" });
  const bathroomQuote = await issueAcceptedQuote(office, bathroomDraft);
  await recordPayment(await issueDraft(office, buildProgressDraft(bathroomQuote, "30", bathroom)));

  const stairwell = await loadContext(office, projects.stairwell);
  const stairwellQuote = await issueAcceptedQuote(
    office,
    buildQuote(stairwell, { "GE-030": "40" }),
  );
  await issueDraft(office, buildProgressDraft(stairwellQuote, "40", stairwell));

  const flat = await loadContext(office, projects.flat);
  const flatQuantities = { "MA-040": "186", "MA-050": "68", "MA-070": "5", "BO-010": "54" };
  await issueDraft(office, buildQuote(flat, flatQuantities, { discountPct: "5" }));

  const attic = await loadContext(office, projects.attic);
  await office.post("/calcdocs", buildQuote(attic, { "AL-010": "8" }));
}
