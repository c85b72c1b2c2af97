import { screen } from "@testing-library/react-native";

import { InviteFormSheet } from "./InviteFormSheet";
import { MemberScreen } from "./MemberScreen";
import { TeamScreen } from "./TeamScreen";
import { buildMember, MEMBER_ID } from "../../test/factories";
import { renderScreen } from "../../test/renderScreen";

function renderColleague({ role = "owner", ...fields } = {}) {
  const colleague = buildMember({ role: "worker", email: "jonas@lotwerk.example", ...fields });
  const records = { members: [colleague] };
  return renderScreen(MemberScreen, { role, records, params: { memberId: colleague.id } });
}

it("says offline that invites need a connection", async () => {
  await renderScreen(TeamScreen);

  expect(screen.getByText("Invites and roles need a connection.")).toBeOnTheScreen();
});

it.each([
  ["owner", true],
  ["office", false],
])("lets the role %s choose the invited role: %s", async (role, hasChoice) => {
  await renderScreen(InviteFormSheet, { role });

  expect(screen.queryByLabelText("Role") !== null).toBe(hasChoice);
});

it("says offline that each access change needs a connection", async () => {
  await renderColleague();

  expect(screen.getAllByText("Needs a connection")).toHaveLength(3);
});

it("offers the office no access changes", async () => {
  await renderColleague({ role: "office" });

  expect(screen.getByText("Only an owner can change roles and access.")).toBeVisible();
});

it("does not offer to reactivate a deleted account", async () => {
  await renderColleague({ active: false, email: null });

  expect(screen.queryByText("Reactivate")).toBeNull();
});

it("tells the last owner why their role cannot change", async () => {
  await renderScreen(MemberScreen, { params: { memberId: MEMBER_ID } });

  expect(screen.getByText(/You are the only owner/)).toBeVisible();
});
