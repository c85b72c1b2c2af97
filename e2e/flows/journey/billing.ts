import { finaliseOpenDraft, YEAR } from "../../support/billing";
import { getRenderedPages } from "../../support/files";
import { expect } from "../../support/fixtures";
import type { Phone } from "../../support/phone";

const QUOTE_NUMBER = `AN-${YEAR}-0001`;

async function finaliseAs(phone: Phone, expectedNumber: string): Promise<void> {
  await finaliseOpenDraft(phone);
  await expect(phone.getControl("heading", expectedNumber)).toBeVisible();
}

/** Ends on the project's Overview tab. */
export async function issueAcceptedQuote(phone: Phone): Promise<void> {
  const { t } = phone;
  await phone.openTab(t("projects.tabs.overview"));
  await phone.tapRow(t("calcdocs.title"));
  await phone.tapButton(t("calcdocs.newQuote"));
  await phone.tapRow(t("calcdocs.available.quote"));
  await phone.tapButton(t("calcdocs.addLines", { count: 1 }));
  await phone.tapButton(t("calcdocs.freeLine"));
  await phone.fillFields({
    [t("calcdocs.line.name")]: "Decke spachteln und streichen",
    [t("calcdocs.line.unitPrice")]: "480",
  });
  await phone.tapButton(t("common.save"));
  await finaliseAs(phone, QUOTE_NUMBER);
  await phone.getControl("radio", t("calcdocs.states.accepted")).click();
  await phone.goBack();
  // (26.221 m² × 68.50 + 480.00) × 1.19
  await expect(phone.getRow(QUOTE_NUMBER)).toContainText("2.708,61 €");
  await phone.goBack();
}

/** Starts on the project's Overview tab. */
export async function issueProgressInvoice(phone: Phone): Promise<void> {
  const { t } = phone;
  await phone.tapRow(t("calcdocs.title"));
  await phone.tapRow(QUOTE_NUMBER);
  await phone.tapRow(t("calcdocs.progress.title"));
  await phone.tapButton(t("calcdocs.progress.create"));
  await finaliseAs(phone, `RE-${YEAR}-0001`);
  // The default share is 30 % of the quote.
  await expect(phone.getText("812,58 €")).toBeVisible();
}

/** Starts on an invoice, and returns to its quote. */
export async function recordFullPayment(phone: Phone): Promise<void> {
  const { t } = phone;
  await phone.tapButton(t("payments.record"));
  await phone.tapButton(t("common.save"));
  await expect(phone.getText(t("calcdocs.states.paid"))).toBeVisible();
  await phone.goBack();
}

/** Starts on the quote. */
export async function issueFinalInvoice(phone: Phone): Promise<void> {
  const { t } = phone;
  await phone.tapButton(t("calcdocs.createFinalInvoice"));
  await finaliseAs(phone, `RE-${YEAR}-0002`);
  await phone.tapButton(t("calcdocs.pdf"));
  // 2,708.61 − 812.58
  await expect(getRenderedPages(phone).first()).toContainText(/Restbetrag\s+1\.896,03/);
  await phone.goBack();
}

export async function closeProject(phone: Phone): Promise<void> {
  const { t } = phone;
  await phone.chooseMenuAction(t("projects.statusActions.done"));
  const dialog = phone.page.getByTestId("dialog");
  await dialog.getByRole("button", { name: t("projects.statusActions.done") }).click();
  await expect(phone.getText(t("projects.readOnly"))).toBeVisible();
}
