import { PASSWORD } from "../support/factories";
import { test } from "../support/screenshotFixtures";
import { openSettings, restartLocked } from "../support/settings";

const TITLE_KEYS_BY_SCREENSHOT = {
  "settings-company": "settings.company.title",
  "settings-billing": "settings.billing.title",
  "settings-terms": "settings.terms.title",
  "settings-numbering": "settings.numbering.title",
  "settings-about": "settings.about.title",
  "account-email": "account.email.title",
  "account-password": "account.password.title",
  "account-data-protection": "account.privacy.title",
} as const;

test("settings of an owner", async ({ phone, demo, t, captureScreen }) => {
  await phone.openAs(demo.staff.anna);
  await openSettings(phone);
  await captureScreen("settings-owner");
  for (const [name, titleKey] of Object.entries(TITLE_KEYS_BY_SCREENSHOT)) {
    await phone.tapRow(t(titleKey));
    await captureScreen(name);
    await phone.goBack();
  }
  await phone.tapRow(t("account.deleteAccount.action"));
  await captureScreen("account-last-owner");
  await phone.tapRow(t("account.deleteCompany.action"));
  await captureScreen("account-delete-company");
});

test("e-mail address that is taken", async ({ phone, owner, demo, t, captureScreen }) => {
  await phone.openAs(owner);
  await openSettings(phone, t("account.email.title"));
  await phone.fillFields({
    [t("account.email.new")]: demo.staff.anna.session.member.email,
    [t("account.password.current")]: PASSWORD,
  });
  await phone.tapButton(t("account.email.title"));
  await phone.getText(t("errors.codes.email_taken")).waitFor();
  await captureScreen("account-email-taken");
});

test("settings of the office", async ({ phone, demo, t, captureScreen }) => {
  await phone.openAs(demo.staff.thomas);
  await openSettings(phone, t("settings.company.title"));
  await captureScreen("settings-company-read-only");
});

test("settings of a worker", async ({ phone, demo, t, captureScreen }) => {
  await phone.openAs(demo.staff.jonas);
  await openSettings(phone);
  await captureScreen("settings-worker");
  await phone.tapRow(t("account.deleteAccount.action"));
  await captureScreen("account-delete");
  await phone.goBack();
  await phone.goOffline();
  await phone.tapRow("Jonas Keller");
  await phone.tapButton(t("common.save"));
  await phone.tapButton(t("account.signOut.action"));
  await captureScreen("account-sign-out-unsent");
});

test("app lock", async ({ phone, owner, captureScreen }) => {
  await phone.openAs(owner);
  await restartLocked(phone);
  await captureScreen("app-lock");
});

test("crash", async ({ phone, owner, t, captureScreen, consoleProblems }) => {
  await phone.openAs(owner);
  await openSettings(phone);
  // The numbering form calls `padStart` while it renders.
  await phone.page.evaluate(() => Reflect.deleteProperty(String.prototype, "padStart"));
  await phone.tapRow(t("settings.numbering.title"));
  await phone.getText(t("crash.title")).waitFor();
  await captureScreen("crash");
  // React logs the error that this test causes.
  consoleProblems.length = 0;
});
