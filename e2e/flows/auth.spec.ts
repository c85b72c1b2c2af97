import { addColleague, generateEmail, PASSWORD } from "../support/factories";
import { expect, test } from "../support/fixtures";
import type { Phone } from "../support/phone";

async function signUp(phone: Phone, email: string) {
  await phone.page.goto("/");
  await phone.tapButton("Create a company");
  await phone.fillFields({
    "Company name": "Becker Ausbau",
    "Your name": "Anna Becker",
    "E-mail": email,
    Password: PASSWORD,
  });
  await phone.tapButton("Create company");
}

test("acceptance 1: a new account has no projects and no contacts", async ({ phone }) => {
  await signUp(phone, generateEmail());

  await expect(phone.getText("No projects yet")).toBeVisible();
  await phone.openTab("Contacts");
  await expect(phone.getText("No contacts yet")).toBeVisible();
});

test("a taken e-mail address is reported and the form keeps its input", async ({
  phone,
  owner,
}) => {
  await signUp(phone, owner.session.member.email.toUpperCase());

  await expect(
    phone.getText("There is already an account with this e-mail address."),
  ).toBeVisible();
  await expect(phone.getField("Company name")).toHaveValue("Becker Ausbau");
});

test("a wrong password is reported", async ({ phone, owner }) => {
  await phone.page.goto("/");

  await phone.fillFields({ "E-mail": owner.session.member.email, Password: "wrong password" });
  await phone.tapButton("Sign in");

  await expect(phone.getText("Wrong e-mail address or password.")).toBeVisible();
});

test("a worker sets a new password with a code from the owner", async ({ phone, owner }) => {
  const worker = await addColleague(owner);
  const { code } = await owner.post(`/members/${worker.memberId}/reset-code`);
  await phone.page.goto("/");

  await phone.fillFields({ "E-mail": worker.session.member.email });
  await phone.tapButton("Forgot password?");
  await phone.tapButton("I already have a code");
  await phone.fillFields({ Code: code.toLowerCase(), "New password": "a different password" });
  await phone.tapButton("Save and sign in");

  await expect(phone.getControl("tab", "More")).toBeVisible();
});
