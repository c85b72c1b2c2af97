import { readFile } from "node:fs/promises";

import {
  createBillableProject,
  createDraft,
  expectAmounts,
  finaliseOpenDraft,
  issueCalcDoc,
  openCalcDocs,
  startTapCounter,
  YEAR,
} from "../support/billing";
import { createProject } from "../support/factories";
import { expect, test } from "../support/fixtures";
import { dragRow } from "../support/measuring";

const INVOICE = { kind: "invoice", serviceStart: "2027-01-04" };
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
