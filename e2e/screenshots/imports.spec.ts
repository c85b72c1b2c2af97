import { chooseImportFile, openSupplierArticles, PRICE_LIST } from "../support/imports";
import { expect, test } from "../support/screenshotFixtures";

const CONTACT_LIST = `Kundenliste 2026
Name;Handy;Geburtstag
Jürgen Müller;0171 3920011;3.4.1961
Eva Roth;4,91714E+11;
Wohnungseigentümergemeinschaft Schwanheimer Ufer;;`;

test("contact import", async ({ phone, owner, t, captureScreen }) => {
  await phone.openAs(owner);
  await phone.openTab(t("common.tabs.Contacts"));
  await phone.tapButton(t("contacts.import"));
  await captureScreen("imports-start");
  await chooseImportFile(phone, "Kunden.csv", 'Name;Ort\n"Weber;Hanau');
  await expect(phone.page.getByRole("alert")).toBeVisible();
  await captureScreen("imports-unreadable");
  await chooseImportFile(phone, "Kunden.csv", CONTACT_LIST);
  await expect(phone.getText(t("imports.columns"))).toBeVisible();
  await captureScreen("imports-preview");

  await phone.page.route("**/imports/*", async (route) => {
    await captureScreen("imports-progress");
    await route.continue();
  });
  await phone.tapButton(t("imports.confirm", { count: 2, number: 2 }));
  await expect(phone.getText(t("imports.finished"))).toBeVisible();
  await captureScreen("imports-result");
});

test("first price list", async ({ phone, owner, t, captureScreen }) => {
  await phone.openAs(owner);
  await openSupplierArticles(phone);
  await captureScreen("imports-articles-empty");
  await phone.tapButton(t("imports.titles.supplierArticles"));
  await chooseImportFile(phone, "DATANORM.001", PRICE_LIST);
  await expect(phone.getText("Baustoffe Nord")).toBeVisible();
  await captureScreen("imports-articles-preview");
});

test("article search", async ({ phone, demo, t, captureScreen }) => {
  await phone.openAs(demo.staff.thomas);
  await openSupplierArticles(phone);
  await captureScreen("imports-articles-start");
  await phone.page.getByRole("searchbox").fill("kleber");
  await expect(phone.getRow("Natursteinkleber")).toBeVisible();
  await captureScreen("imports-articles-results");
  await phone.tapRow("Natursteinkleber");
  await captureScreen("imports-articles-copy");
});
