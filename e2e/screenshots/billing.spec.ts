import { addDays } from "../../domain/calendar";
import { createDraft, finaliseOpenDraft, openCalcDocs, YEAR } from "../support/billing";
import { createContact, createProject } from "../support/factories";
import { expect, test } from "../support/screenshotFixtures";

test("calculation", async ({ phone, demo, t, captureScreen }) => {
  await phone.openAs(demo.staff.anna);
  await phone.openProject(demo.projects.attic.name);
  await captureScreen("billing-next-step");
  await phone.tapRow(t("projects.nextStep.draft.title"));
  await captureScreen("billing-draft");
  await phone.getText(t("calcdocs.totals.net")).scrollIntoViewIfNeeded();
  await captureScreen("billing-draft-end");
  await phone.tapRow("Dachschräge");
  await captureScreen("billing-line-form");
  await phone.goBack();
  await phone.tapButton(t("calcdocs.reorder"));
  await captureScreen("billing-reorder");
  await phone.tapButton(t("common.done"));
  await phone.tapButton(t("calcdocs.finalise"));
  await captureScreen("billing-finalise");
});

test("from quote to final invoice", async ({ phone, demo, t, captureScreen }) => {
  await phone.openAs(demo.staff.anna);
  await openCalcDocs(phone, demo.projects.bathroom.name);
  await captureScreen("billing-project-list");
  await phone.tapRow(`AN-${YEAR}`);
  await captureScreen("billing-quote");
  await phone.tapRow(t("calcdocs.progress.title"));
  await captureScreen("billing-progress-share");
  await phone.tapButton(t("common.close"));
  await phone.goOffline();
  await phone.tapButton(t("calcdocs.createFinalInvoice"));
  await captureScreen("billing-final-invoice-offline");
  await phone.tapRow("Familie Weber");
  await captureScreen("billing-details-form");
  await phone.goBack();
  await phone.tapRow(t("calcdocs.available.invoice"));
  await captureScreen("billing-sources");
});

test("company list and payments", async ({ phone, demo, t, captureScreen }) => {
  // The demo's invoices are issued today, so none is overdue before tomorrow.
  await phone.page.clock.setSystemTime(`${addDays(demo.today, 2)}T09:00:00Z`);
  await phone.openAs(demo.staff.anna);
  await phone.openTab(t("common.tabs.More"));
  await phone.tapRow(t("more.calcdocs"));
  await captureScreen("billing-company-list");
  await phone.tapButton(t("calcdocs.export.title"));
  await captureScreen("billing-export");
  await phone.tapButton(t("common.close"));
  await phone.getControl("radio", `${t("calcdocs.filters.overdue")} 1`).click();
  await phone.tapRow(`RE-${YEAR}`);
  await captureScreen("billing-invoice");
  await phone.getText(t("calcdocs.projectClosed")).scrollIntoViewIfNeeded();
  await captureScreen("billing-invoice-end");
  await phone.tapButton(t("common.moreActions"));
  await captureScreen("billing-invoice-menu");
  await phone.tapButton(t("common.close"));
  await phone.tapButton(t("payments.record"));
  await phone.fillFields({ [t("payments.amount")]: "9000" });
  await phone.tapButton(t("common.save"));
  await captureScreen("billing-payment-error");
});

test("empty and incomplete states with long names", async ({ phone, owner, t, captureScreen }) => {
  const contact = await createContact(owner, {
    name: "Wohnungseigentümergemeinschaft Hanauer Landstraße 410–418",
  });
  const project = await createProject(owner, { contactId: contact.id });
  await phone.openAs(owner);
  await openCalcDocs(phone, project.name);
  await captureScreen("billing-empty");
  await phone.tapButton(t("calcdocs.newQuote"));
  await captureScreen("billing-draft-empty");
  await phone.goBack();

  const lines = [
    { name: "Nische mauern", qty: "1", unit: "pc", unitPrice: "0" },
    { name: "Wärmedämmung".repeat(16), qty: "12345.678", unit: "m2", unitPrice: "132.50" },
  ];
  await createDraft(owner, project, {
    kind: "invoice",
    invoiceType: "progress",
    lines,
    discountPct: "3",
  });
  await phone.tapRow(t("calcdocs.types.progress"));
  await captureScreen("billing-draft-long-names");
  await finaliseOpenDraft(phone);
  await expect(phone.getText(t("calcdocs.missing.title"))).toBeVisible();
  await captureScreen("billing-missing-data");
});
