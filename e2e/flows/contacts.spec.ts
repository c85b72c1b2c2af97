import { createContact, createProject } from "../support/factories";
import { expect, test } from "../support/fixtures";

test("acceptance 12: deleting a contact that has a project is blocked", async ({
  phone,
  owner,
}) => {
  await createProject(owner);
  await phone.openAs(owner);
  await phone.openTab("Contacts");
  await phone.tapRow("Weber family");

  await phone.chooseMenuAction("Delete contact");

  await expect(phone.getText(/^Weber family has a project/)).toBeVisible();
  expect(await owner.listRecords("/contacts")).toHaveLength(1);
});

test("a prospect is converted to a customer", async ({ phone, owner }) => {
  await createContact(owner, { name: "Dr. Yilmaz", type: "prospect" });
  await phone.openAs(owner);
  await phone.openTab("Contacts");
  await phone.tapRow("Dr. Yilmaz");

  await phone.tapButton("Convert to customer");

  await expect.poll(() => owner.listRecords("/contacts")).toMatchObject([{ type: "customer" }]);
});

test("search finds a contact by a transcribed umlaut", async ({ phone, owner }) => {
  await createContact(owner, { name: "Müller" });
  await createContact(owner, { name: "Weber" });
  await phone.openAs(owner);
  await phone.openTab("Contacts");

  await phone.page.getByRole("searchbox").fill("mueller");

  await expect(phone.getText("Weber")).toBeHidden();
  await expect(phone.getText("Müller")).toBeVisible();
});
