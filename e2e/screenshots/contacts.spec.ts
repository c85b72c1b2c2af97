import { test } from "../support/screenshotFixtures";

test("contacts", async ({ phone, demo, t, captureScreen }) => {
  await phone.openAs(demo.staff.anna);
  await phone.openTab(t("common.tabs.Contacts"));
  await captureScreen("contacts-list");
  await phone.tapRow("Dr. Elif Yilmaz");
  await captureScreen("contacts-prospect");
  await phone.goBack();
  await phone.tapRow("Familie Weber");
  await captureScreen("contacts-detail");
  await phone.chooseMenuAction(t("contacts.delete"));
  await captureScreen("contacts-delete-blocked");
  await phone.tapButton(t("common.ok"));
  await phone.chooseMenuAction(t("contacts.edit"));
  await captureScreen("contacts-form");
});

test("no contacts", async ({ phone, owner, t, captureScreen }) => {
  await phone.openAs(owner);
  await phone.openTab(t("common.tabs.Contacts"));
  await captureScreen("contacts-empty");
});
