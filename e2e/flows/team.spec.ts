import { addColleague, generateEmail, PASSWORD } from "../support/factories";
import { expect, test } from "../support/fixtures";
import { openSettings } from "../support/settings";

test("a colleague joins with a shared invite", async ({ phone, secondPhone, owner }) => {
  await phone.page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await phone.openAs(owner);
  await openSettings(phone, "Staff and roles");
  await phone.tapButton("Invite");
  await phone.tapButton("Create code");
  await phone.tapButton("Share code");
  const sharedMessage = await phone.page.evaluate(() => navigator.clipboard.readText());
  await phone.tapButton("Close");

  await secondPhone.page.goto("/");
  await secondPhone.tapButton("Join with an invite code");
  await secondPhone.fillFields({
    "Invite code": sharedMessage,
    "Your name": "Lena Schulz",
    "E-mail": generateEmail(),
    Password: PASSWORD,
  });
  await secondPhone.tapButton("Join");

  await expect(secondPhone.getControl("tab", "More")).toBeVisible();
  await expect(phone.getRow("Lena Schulz")).toContainText("Worker");
  await expect(phone.getText("Open invites")).toBeHidden();
});

test("a new role and a deactivation reach an open app", async ({ phone, secondPhone, owner }) => {
  await secondPhone.openAs(await addColleague(owner));
  await openSettings(secondPhone);
  await phone.openAs(owner);

  await openSettings(phone, "Staff and roles", "Jonas Keller", "Change role");
  await phone.getControl("radio", /^Office/).click();
  await phone.tapButton("Change role");
  await expect(secondPhone.getRow("Company details")).toBeVisible();

  await phone.tapRow("Deactivate");
  await phone.tapButton("Deactivate");
  await expect(secondPhone.getControl("button", "Sign in")).toBeVisible();
});

test("a revoked invite is removed", async ({ phone, owner }) => {
  await owner.post("/invites", { role: "worker", label: "Lena" });
  await phone.openAs(owner);
  await openSettings(phone, "Staff and roles");

  await phone.tapButton("Revoke invite");
  await phone.tapButton("Revoke");

  await expect(phone.getText("Lena")).toBeHidden();
  expect(await owner.listRecords("/invites")).toEqual([]);
});
