import { readFile } from "node:fs/promises";

import { addColleague, PASSWORD } from "../support/factories";
import { expect, test } from "../support/fixtures";
import type { Phone } from "../support/phone";
import { openSettings, restartLocked } from "../support/settings";

async function confirmDeletion(phone: Phone, buttonLabel: string) {
  await phone.fillFields({ Password: PASSWORD });
  await phone.tapButton(buttonLabel);
  await phone.tapButton("Delete for good");
}

test("company details and a logo saved offline reach the server", async ({ phone, owner }) => {
  await phone.openAs(owner);
  await openSettings(phone, "Company details");
  await phone.goOffline();

  const fileChooser = phone.page.waitForEvent("filechooser");
  await phone.tapRow("Add logo");
  await (await fileChooser).setFiles("assets/icon.png");
  await phone.getRow("Change logo").waitFor();
  await phone.fillFields({ Town: "Offenbach" });
  await phone.tapButton("Save");
  await expect(phone.getRow("Company details")).toContainText("Offenbach");
  await phone.goOnline();

  await expect(async () => {
    const { logoRef } = await owner.get("/company");
    expect((await owner.sendRequest("GET", `/files/${logoRef}`)).status).toBe(200);
  }).toPass();
});

test("a next number that was overtaken offline can be corrected", async ({ phone, owner }) => {
  await phone.openAs(owner);
  await openSettings(phone, "Numbering");
  await phone.goOffline();
  await phone.fillFields({ "Next invoice number": "20" });
  await phone.tapButton("Save");
  await phone.getRow("Numbering").waitFor();
  await owner.patch("/company", { nextInvoiceNo: 30 });
  await phone.goOnline();

  await phone.goBack();
  await phone.tapButton("Sync: changes not accepted");
  await phone.tapButton("Correct entry");
  await expect(phone.getField("Next invoice number")).toHaveValue("20");
  await phone.fillFields({ "Next invoice number": "40" });
  await phone.tapButton("Save");

  await expect.poll(async () => (await owner.get("/company")).nextInvoiceNo).toBe(40);
});

test("a changed password works after signing out", async ({ phone, owner }) => {
  const newPassword = "a different password";
  await phone.openAs(owner);
  await openSettings(phone, "Change password");

  await phone.fillFields({ "Current password": PASSWORD, "New password": newPassword });
  await phone.tapButton("Change password");
  await phone.tapButton("Sign out");
  await phone.fillFields({ "E-mail": owner.session.member.email, Password: newPassword });
  await phone.tapButton("Sign in");

  await expect(phone.getText("No projects yet")).toBeVisible();
});

test("a changed e-mail address works after signing out", async ({ phone, owner }) => {
  const newEmail = `new-${owner.session.member.email}`;
  await phone.openAs(owner);
  await openSettings(phone, "Change e-mail address");

  await phone.fillFields({ "New e-mail address": newEmail, "Current password": PASSWORD });
  await phone.tapButton("Change e-mail address");
  await phone.tapButton("Sign out");
  await phone.fillFields({ "E-mail": newEmail, Password: PASSWORD });
  await phone.tapButton("Sign in");

  await expect(phone.getText("No projects yet")).toBeVisible();
});

test("the chosen language survives a restart", async ({ phone, owner }) => {
  await phone.openAs(owner);
  await openSettings(phone, "Language");

  await phone.getControl("radio", "Deutsch").click();
  await phone.getControl("heading", "Einstellungen").waitFor();
  await phone.restartApp();

  await expect(phone.getControl("tab", "Mehr")).toBeVisible();
});

test("the app lock hides the app until it is unlocked", async ({ phone, owner }) => {
  await phone.openAs(owner);

  await restartLocked(phone);
  await expect(phone.getText("Lotwerk is locked")).toBeVisible();
  await expect(phone.getControl("tab", "More")).toBeHidden();

  phone.page.once("dialog", (dialog) => dialog.accept());
  await phone.tapButton("Unlock");
  await expect(phone.getControl("tab", "More")).toBeVisible();
});

test("deleting an account leaves nothing of it on the phone", async ({ phone, owner }) => {
  const worker = await addColleague(owner);
  await phone.openAs(worker);
  await openSettings(phone, "Delete account");

  await confirmDeletion(phone, "Delete account");

  await expect(phone.getText("Your account has been deleted")).toBeVisible();
  expect(await phone.page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    worker.memberId,
  );
});

test("the last owner exports the company and deletes it", async ({ phone, owner }) => {
  await phone.openAs(owner);
  await openSettings(phone, "Delete account", "Delete company");

  const download = phone.page.waitForEvent("download");
  await phone.tapRow("Export company data");
  expect(await readFile(await (await download).path(), "latin1")).toContain(
    "records/companies.json",
  );

  await confirmDeletion(phone, "Delete company");
  await expect(phone.getText("The company has been deleted")).toBeVisible();
  expect((await owner.sendRequest("GET", "/company")).status).toBe(401);
});
