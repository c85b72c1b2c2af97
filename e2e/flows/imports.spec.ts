import { text } from "node:stream/consumers";

import { createContact } from "../support/factories";
import { expect, test } from "../support/fixtures";
import { chooseImportFile, openSupplierArticles, PRICE_LIST } from "../support/imports";
import type { Phone } from "../support/phone";

async function importAndOpenArticle(phone: Phone): Promise<void> {
  await openSupplierArticles(phone);
  await phone.tapButton("Import price list");
  await chooseImportFile(phone, "DATANORM.001", PRICE_LIST);
  await phone.tapButton("Import 1 entry");
  await phone.tapButton("Done");
  await phone.page.getByRole("searchbox").fill("kleber");
  await phone.tapRow("Flexkleber");
}

test("contacts are imported after a column is assigned by hand", async ({ phone, owner }) => {
  await phone.openAs(owner);
  await phone.openTab("Contacts");
  await phone.tapButton("Import contacts");

  await chooseImportFile(phone, "Kunden.csv", "Bauherr;Ort\nJürgen Müller;Hanau\nEva Roth;Mainz");
  await phone.tapRow("Bauherr");
  await phone.getControl("radio", "Name").click();
  await phone.tapButton("Import 2 entries");
  await phone.tapButton("Done");

  await expect(phone.getRow("Jürgen Müller")).toContainText("Hanau");
});

test("the preview survives an import that does not reach the server", async ({ phone, owner }) => {
  await phone.openAs(owner);
  await phone.openTab("Contacts");
  await phone.tapButton("Import contacts");
  await chooseImportFile(phone, "Kunden.csv", "Name;Ort\nEva Roth;Mainz");
  await phone.getControl("button", "Import 1 entry").waitFor();
  await phone.page.route("**/imports/**", (route) => route.abort(), { times: 1 });

  await phone.tapButton("Import 1 entry");

  await expect(phone.getText(/Can't reach server/).first()).toBeVisible();
  await expect(phone.getControl("button", "Import 1 entry")).toBeVisible();
});

test("a wholesaler's article reaches the catalogue with the markup", async ({ phone, owner }) => {
  await owner.patch("/company", { materialMarkupPct: "20" });
  await phone.openAs(owner);

  await importAndOpenArticle(phone);
  await phone.tapButton("Add to catalogue");

  await expect
    .poll(() => owner.listRecords("/catalog-items"))
    .toMatchObject([{ code: "K-25", kind: "material", unitPrice: "34.20" }]);
});

test("an article's sheet focuses a missing price", async ({ phone, owner }) => {
  await phone.openAs(owner);
  await importAndOpenArticle(phone);
  await phone.fillFields({ "Your net price": "" });

  await phone.tapButton("Add to catalogue");

  await expect(phone.getField("Your net price")).toBeFocused();
});

test("contacts are exported through the share sheet", async ({ phone, owner }) => {
  await createContact(owner, { name: "Eva Roth" });
  await phone.openAs(owner);
  await phone.openTab("Contacts");

  const download = phone.page.waitForEvent("download");
  await phone.chooseMenuAction("Export as CSV");

  expect(await text(await (await download).createReadStream())).toContain("customer,Eva Roth");
});
