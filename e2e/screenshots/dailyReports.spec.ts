import { test } from "../support/screenshotFixtures";
import { drawSignature } from "../support/siteWork";

test("report form and signature", async ({ phone, demo, t, captureScreen }) => {
  await phone.openAs(demo.staff.jonas);
  await phone.openProject(demo.projects.bathroom.name);
  await phone.tapRow(t("dailyReports.title"));
  await captureScreen("reports-list-worker");
  await phone.tapButton(t("dailyReports.todayReport"));
  await phone.getControl("radio", t("dailyReports.weathers.cloudy")).click();
  await captureScreen("reports-form");
  await phone.fillFields({ [t("common.notes")]: "Estrich am Fenster ist noch feucht." });
  // Offline, the stopped timer does not change the shared demo company.
  await phone.goOffline();
  await phone.tapRow(t("dailyReports.signature.title"));
  await captureScreen("reports-running-timer");
  await phone.tapButton(t("dailyReports.runningTimer.confirm"));
  await drawSignature(phone);
  await captureScreen("reports-signature");
  await phone.tapButton(t("dailyReports.signature.accept"));
  await phone.getText(t("dailyReports.signedHint")).scrollIntoViewIfNeeded();
  await captureScreen("reports-form-locked");
  await phone.getControl("button", t("dailyReports.signature.remove")).scrollIntoViewIfNeeded();
  await captureScreen("reports-form-signed");
});

test("office list and submitted report", async ({ phone, demo, t, captureScreen }) => {
  await phone.openAs(demo.staff.anna);
  await phone.openTab(t("common.tabs.More"));
  await phone.tapRow(t("dailyReports.title"));
  await captureScreen("reports-list");
  await phone.tapRow(`Jonas Keller Badsanierung ${t("dailyReports.statuses.submitted")}`);
  await captureScreen("reports-submitted");
  await phone.getControl("button", t("dailyReports.reopen")).scrollIntoViewIfNeeded();
  await captureScreen("reports-submitted-signature");
  await phone.tapButton(t("dailyReports.reopen"));
  await captureScreen("reports-reopen");
  await phone.tapButton(t("common.cancel"));
  // Offline, the PDF stays on this phone and does not change the shared demo company.
  await phone.goOffline();
  await phone.tapButton(t("dailyReports.savePdf"));
  await phone
    .getText(new RegExp(t("documents.pageCount", { count: 1 }).replace("1", "\\d")))
    .waitFor();
  await captureScreen("reports-pdf");
});

test("no reports", async ({ phone, owner, t, captureScreen }) => {
  await phone.openAs(owner);
  await phone.openTab(t("common.tabs.More"));
  await phone.tapRow(t("dailyReports.title"));
  await captureScreen("reports-empty");
});
