import { screen } from "@testing-library/react-native";

import { JoinScreen } from "./JoinScreen";
import { buildErrorResponse } from "../../test/factories";
import { fillFields, pressButton } from "../../test/interactions";
import { renderScreen } from "../../test/renderScreen";

async function submitJoinForm({ inviteCode = "7KQ2M-XW9RD", response = undefined }) {
  const phone = await renderScreen(JoinScreen);
  phone.handleRequest.mockReturnValue(response);
  await fillFields({
    "Invite code": inviteCode,
    "Your name": "Lena Schulz",
    "E-mail": "lena@lotwerk.example",
    Password: "correct horse battery",
  });
  await pressButton("Join");
  return phone;
}

it.each([
  ["invite_invalid", /is not known/],
  ["invite_used", /already been used/],
  ["invite_expired", /has expired/],
  ["email_taken", /already an account/],
])("explains the refusal %s", async (code, expectedText) => {
  await submitJoinForm({ response: buildErrorResponse(422, code) });

  expect(screen.getByRole("alert")).toHaveTextContent(expectedText);
});

it("says when the server cannot be reached", async () => {
  await submitJoinForm({});

  expect(screen.getByText("Can't reach server")).toBeVisible();
});

it("takes the code from a pasted message", async () => {
  const phone = await submitJoinForm({
    inviteCode: "Join MALER-WEBER with this code: 7KQ2M-XW9RD",
  });

  const [{ body }] = phone.handleRequest.mock.calls.find(([{ path }]) => path === "/auth/join");
  expect(body.inviteCode).toBe("7KQ2M-XW9RD");
});
