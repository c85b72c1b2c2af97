import { screen } from "@testing-library/react-native";

import { ChangeEmailScreen } from "./ChangeEmailScreen";
import { ChangePasswordScreen } from "./ChangePasswordScreen";
import { DataProtectionScreen } from "./DataProtectionScreen";
import { DeleteAccountScreen } from "./DeleteAccountScreen";
import { DeleteCompanyScreen } from "./DeleteCompanyScreen";
import { loadStoredSession } from "../../services/storage/credentialStorage";
import { buildContact, buildErrorResponse, buildProject } from "../../test/factories";
import { fillFields, pressButton } from "../../test/interactions";
import { renderScreen } from "../../test/renderScreen";

it("reports a wrong current password at its field", async () => {
  const phone = await renderScreen(ChangePasswordScreen);
  phone.handleRequest.mockReturnValue(buildErrorResponse(403, "wrong_password"));

  await fillFields({ "Current password": "wrong", "New password": "a different password" });
  await pressButton("Change password");

  expect(screen.getByRole("alert")).toHaveTextContent("This password is wrong.");
});

describe("e-mail change", () => {
  async function submitEmailChange(response) {
    const phone = await renderScreen(ChangeEmailScreen, { role: "worker" });
    phone.handleRequest.mockReturnValue(response);
    await fillFields({ "New e-mail address": "Anna@Neu.example", "Current password": "secret" });
    await pressButton("Change e-mail address");
    return phone;
  }

  it("updates the account with the address that the server normalized", async () => {
    const phone = await submitEmailChange({ status: 200, body: { email: "anna@neu.example" } });

    expect(phone.state.session.account.email).toBe("anna@neu.example");
  });

  it("stores the address for the next start", async () => {
    const phone = await submitEmailChange({ status: 200, body: { email: "anna@neu.example" } });

    const session = await loadStoredSession(phone.device.secretStorage);
    expect(session.email).toBe("anna@neu.example");
  });

  it("reports a taken address at its field", async () => {
    await submitEmailChange(buildErrorResponse(409, "email_taken"));

    expect(screen.getByRole("alert")).toHaveTextContent(/already an account with this e-mail/);
  });

  it("reports an address that only the server finds malformed at its field", async () => {
    const { status, body } = buildErrorResponse(422, "validation_failed");
    const fields = [{ field: "email", message: "value is not a valid email address" }];

    await submitEmailChange({ status, body: { ...body, fields } });

    expect(screen.getByRole("alert")).toHaveTextContent("This is not an e-mail address.");
  });
});

it("offers the office neither the company's export nor its deletion", async () => {
  await renderScreen(DataProtectionScreen, { role: "office" });

  expect(screen.queryByText(/Export company data|Delete company/)).toBeNull();
});

it("asks the last owner to hand the company over before leaving", async () => {
  await renderScreen(DeleteAccountScreen);

  expect(screen.getByRole("button", { name: /Hand over the company/ })).toBeVisible();
});

it("stays signed in when the deletion does not reach the server", async () => {
  const phone = await renderScreen(DeleteAccountScreen, { role: "worker" });

  await fillFields({ Password: "correct horse battery" });
  await pressButton("Delete account");
  await pressButton("Delete for good");

  expect(phone.handleRequest).toHaveBeenCalledWith(
    expect.objectContaining({ path: "/account/delete" }),
  );
  expect(phone.state.session.account).not.toBeNull();
});

it("counts what deleting the company removes", async () => {
  const records = { projects: [buildProject(), buildProject()], contacts: [buildContact()] };

  await renderScreen(DeleteCompanyScreen, { records });

  expect(screen.getByText(/^2 projects, 1 contact and/)).toBeVisible();
});
