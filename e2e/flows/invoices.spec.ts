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
import { getRenderedPages } from "../support/files";
import { expect, test } from "../support/fixtures";

const INVOICE = { kind: "invoice", serviceStart: "2027-01-04" };
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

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

test("the tax adviser's CSV is shared from the company's list", async ({ phone, owner, page }) => {
  const invoice = await issueCalcDoc(owner, await createBillableProject(owner), INVOICE);
  await phone.openAs(owner);
  await phone.openTab("More");
  await phone.tapRow("Quotes and invoices");

  await phone.tapButton("CSV for the tax adviser");
  const [download] = await Promise.all([page.waitForEvent("download"), phone.tapRow("This year")]);

  expect(await readFile(await download.path(), "utf8")).toContain(`${invoice.number},Invoice,`);
});

test("the Overview leads from an unpaid invoice to the closed project", async ({
  phone,
  owner,
}) => {
  const project = await createBillableProject(owner);
  await issueCalcDoc(owner, project, INVOICE);
  await phone.openAs(owner);
  await phone.openProject(project.name);

  await phone.tapRow("Record the payment");
  await phone.tapButton("Record payment");
  await phone.tapButton("Save");
  await phone.chooseMenuAction("Show project");
  await phone.tapRow("Wrap up the job");
  await phone.tapButton("Mark as done");

  await expect.poll(() => owner.listRecords("/projects")).toMatchObject([{ status: "done" }]);
});

test("an invoice opens its customer", async ({ phone, owner }) => {
  const project = await createBillableProject(owner, { email: "weber@post.example" });
  await issueCalcDoc(owner, project, INVOICE);
  await phone.openAs(owner);
  await openCalcDocs(phone, project.name);
  await phone.tapRow(`RE-${YEAR}-0001`);

  await phone.tapRow("Weber family");

  await expect(phone.getText("weber@post.example")).toBeVisible();
});
