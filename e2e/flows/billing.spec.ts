import { readFile } from "node:fs/promises";

import {
  createBillableProject,
  createDraft,
  finaliseOpenDraft,
  issueCalcDoc,
  openCalcDocs,
  YEAR,
} from "../support/billing";
import { createProject } from "../support/factories";
import { getRenderedPages } from "../support/files";
import { expect, test } from "../support/fixtures";
import { dragRow } from "../support/measuring";
import type { Phone } from "../support/phone";

const INVOICE = { kind: "invoice", serviceStart: "2027-01-04" };
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;
const BUYER_REFERENCE = "04011000-12345-03";

async function createXRechnungProject(owner) {
  await owner.patch("/company", {
    contactName: "Anna Becker",
    phone: "069 123456",
    email: "office@becker.example",
    iban: "DE89370400440532013000",
  });
  return createBillableProject(owner, {
    isBusiness: true,
    email: "invoices@city.example",
    buyerReference: BUYER_REFERENCE,
  });
}

async function createMeasuredProject(owner) {
  const project = await createProject(owner);
  const projectId = project.id;
  const node = await owner.post("/structure-nodes", { projectId, label: "Bathroom", kind: "room" });
  const item = await owner.post("/catalog-items", {
    name: "Lay floor tiles",
    unit: "m2",
    unitPrice: "32.50",
  });
  await owner.post("/measurements", {
    projectId,
    nodeId: node.id,
    itemId: item.id,
    dims: { l: 4.2, w: 3.5 },
  });
  return project;
}

/** Returns a function that reads the number of taps since this call. */
async function startTapCounter({ page }: Phone) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    document.addEventListener("pointerdown", () => (state.tapCount += 1), { capture: true });
    return state;
  });
  return () => counter.evaluate(({ tapCount }) => tapCount);
}

async function expectAmounts({ page }: Phone, ...labels: string[]) {
  for (const label of labels) {
    await expect(page.getByLabel(label, { exact: true }).filter({ visible: true })).toBeVisible();
  }
}

test("acceptance 5: a quote shows net, tax and gross", async ({ phone, owner }) => {
  const project = await createMeasuredProject(owner);
  await phone.openAs(owner);
  await openCalcDocs(phone, project.name);

  await phone.tapButton("New quote");
  await phone.tapRow("Not in this quote yet");
  await phone.tapButton("Add 1 line");
  await phone.tapButton("Free line");
  await phone.fillFields({ Name: "Edge profile", Quantity: "2", "Net unit price": "19.99" });
  await phone.tapButton("Save");

  await expectAmounts(phone, "Net €517.73", "VAT 19% €98.37", "Gross €616.10");
  await expect.poll(() => owner.listRecords("/calcdocs")).toMatchObject([{ gross: "616.10" }]);
});

test("acceptance 6: seven taps finalise a quote, which is then locked and in Documents", async ({
  phone,
  owner,
}) => {
  const project = await createMeasuredProject(owner);
  await phone.openAs(owner);
  const getTapCount = await startTapCounter(phone);

  await openCalcDocs(phone, project.name);
  await phone.tapButton("New quote");
  await phone.tapRow("Not in this quote yet");
  await phone.tapButton("Add 1 line");
  await finaliseOpenDraft(phone);

  await expect(phone.getControl("heading", `AN-${YEAR}-0001`)).toBeVisible();
  expect(await getTapCount()).toBe(7);
  await expect(phone.getControl("button", "Free line")).toBeHidden();
  await phone.goBack();
  await phone.goBack();
  await phone.openTab("Documents");
  await expect(phone.getRow(`Quote AN-${YEAR}-0001.pdf`)).toBeVisible();
});

test("three taps turn a quote into an invoice", async ({ phone, owner }) => {
  const project = await createBillableProject(owner);
  const quote = await issueCalcDoc(owner, project);
  await phone.openAs(owner);
  await openCalcDocs(phone, project.name);
  await phone.tapRow(quote.number);
  const getTapCount = await startTapCounter(phone);

  await phone.tapButton("Create invoice");
  await finaliseOpenDraft(phone);

  await expect(phone.getControl("heading", `RE-${YEAR}-0001`)).toBeVisible();
  expect(await getTapCount()).toBe(3);
});

test("a new invoice offers the lines of the project's quote", async ({ phone, owner }) => {
  const project = await createBillableProject(owner);
  const quote = await issueCalcDoc(owner, project);
  await phone.openAs(owner);
  await openCalcDocs(phone, project.name);

  await phone.tapButton("New invoice");
  await phone.tapRow(`From quote ${quote.number}`);

  await expectAmounts(phone, "Net €10,000.00");
});

test("a final invoice deducts the paid progress invoice of its quote", async ({ phone, owner }) => {
  const project = await createBillableProject(owner);
  const quote = await issueCalcDoc(owner, project);
  await phone.openAs(owner);
  await openCalcDocs(phone, project.name);
  await phone.tapRow(quote.number);

  await phone.tapRow("Request a progress payment");
  await phone.tapButton("Create draft");
  await finaliseOpenDraft(phone);
  await phone.tapButton("Record payment");
  await expect(phone.getField("Amount")).toHaveValue("3570.00");
  await phone.tapButton("Save");
  await expect(phone.getText("Paid")).toBeVisible();
  await phone.goBack();
  await phone.tapButton("Create final invoice");
  await expectAmounts(phone, "Balance €8,330.00");
  await finaliseOpenDraft(phone);
  await phone.tapButton("PDF");

  await expect(getRenderedPages(phone).first()).toContainText(/Balance\s+€8,330.00/);
});

test("missing mandatory data links to each of its forms and costs no number", async ({
  phone,
  owner,
}) => {
  const project = await createBillableProject(owner, { city: "" });
  await owner.patch("/company", { taxNumber: "" });
  await createDraft(owner, project, INVOICE);
  await phone.openAs(owner);
  await openCalcDocs(phone, project.name);
  await phone.tapRow("Draft");

  await finaliseOpenDraft(phone);
  await phone.tapRow("The customer's address");
  await phone.fillFields({ Town: "Frankfurt" });
  await phone.tapButton("Save");
  await phone.tapRow("Your tax number");
  await phone.fillFields({ "Tax number": "045 812 34567" });
  await phone.tapButton("Save");
  await finaliseOpenDraft(phone);

  await expect(phone.getControl("heading", `RE-${YEAR}-0001`)).toBeVisible();
});

test("cancelling an invoice opens a copy whose preview names the original", async ({
  phone,
  owner,
}) => {
  const project = await createBillableProject(owner);
  const invoice = await issueCalcDoc(owner, project, INVOICE);
  await phone.openAs(owner);
  await openCalcDocs(phone, project.name);
  await phone.tapRow(invoice.number);

  await phone.chooseMenuAction("Cancel and correct");
  await phone.tapButton("Cancel invoice");
  await phone.tapButton("Preview");

  await expect(getRenderedPages(phone).first()).toContainText(`Replaces invoice ${invoice.number}`);
});

test("offline edits of a draft that a colleague changed are kept as one new draft", async ({
  phone,
  owner,
}) => {
  const project = await createProject(owner);
  const draft = await createDraft(owner, project);
  await phone.openAs(owner);
  await openCalcDocs(phone, project.name);
  await phone.tapRow("Draft");
  await phone.goOffline();
  await phone.tapButton("Free line");
  await phone.fillFields({ Name: "Edge profile", "Net unit price": "20" });
  await phone.tapButton("Save");
  await phone.tapRow("Weber family");
  await phone.fillFields({ Discount: "10" });
  await phone.tapButton("Save");
  await expectAmounts(phone, "Net €9,018.00");
  await owner.patch(`/calcdocs/${draft.id}`, { lines: [] });

  await phone.goOnline();
  await phone.restartApp();
  await phone.tapButton(phone.t("sync.button.notAccepted"));
  await phone.tapButton("Correct entry");
  await phone.tapButton("Save as a new draft");

  const listNetAmounts = async () =>
    (await owner.listRecords("/calcdocs")).map(({ net }) => net).sort();
  await expect.poll(listNetAmounts).toEqual(["0.00", "9018.00"]);
});

test("the company's list keeps an invoice of a long-closed project offline", async ({
  phone,
  owner,
  page,
}) => {
  const project = await createBillableProject(owner);
  const invoice = await issueCalcDoc(owner, project, INVOICE);
  await owner.patch(`/projects/${project.id}`, { status: "done" });
  await page.clock.setSystemTime(Date.now() + YEAR_MS);
  const openList = async () => {
    await phone.openTab("More");
    await phone.tapRow("Quotes and invoices");
  };
  await phone.openAs(owner);
  await openList();
  await expect(phone.getRow(invoice.number)).toBeVisible();

  await phone.goOffline();
  await phone.restartApp();
  await openList();

  await expect(phone.getText("Older closed projects may be missing or out of date.")).toBeVisible();
  await expect(phone.getRow(invoice.number)).toContainText("Overdue");
});

test("dragging a line changes the draft's order", async ({ phone, owner, page }) => {
  const project = await createProject(owner);
  const lines = ["Tile", "Prime"].map((name) => ({ name, qty: "1", unit: "pc", unitPrice: "10" }));
  await createDraft(owner, project, { lines });
  await phone.openAs(owner);
  await openCalcDocs(phone, project.name);
  await phone.tapRow("Draft");

  await phone.tapButton("Reorder");
  await dragRow(phone, "Tile", 70);
  await page.mouse.up();

  await expect
    .poll(() => owner.listRecords("/calcdocs"))
    .toMatchObject([{ lines: [{ name: "Prime" }, { name: "Tile" }] }]);
});

for (const { action, extension, expectedContent } of [
  { action: "Share PDF", extension: "pdf", expectedContent: "%PDF-" },
  { action: "Share XRechnung", extension: "xml", expectedContent: BUYER_REFERENCE },
]) {
  test(`"${action}" shares the invoice's ${extension} file`, async ({ phone, owner, page }) => {
    const project = await createXRechnungProject(owner);
    const invoice = await issueCalcDoc(owner, project, INVOICE);
    await phone.openAs(owner);
    await openCalcDocs(phone, project.name);
    await phone.tapRow(invoice.number);

    const [file] = await Promise.all([
      page.waitForEvent("download"),
      phone.chooseMenuAction(action),
    ]);

    expect(file.suggestedFilename()).toBe(`${invoice.number}.${extension}`);
    expect(await readFile(await file.path(), "latin1")).toContain(expectedContent);
  });
}

test("the tax adviser's CSV is shared from the company's list", async ({ phone, owner, page }) => {
  const invoice = await issueCalcDoc(owner, await createBillableProject(owner), INVOICE);
  await phone.openAs(owner);
  await phone.openTab("More");
  await phone.tapRow("Quotes and invoices");

  await phone.tapButton("CSV for the tax adviser");
  const [download] = await Promise.all([page.waitForEvent("download"), phone.tapRow("This year")]);

  expect(await readFile(await download.path(), "utf8")).toContain(`${invoice.number},Invoice,`);
});
