import { getMemberStatus, isLastOwner } from "./members";
import { buildMember } from "../test/factories";

it.each([
  [{ active: true, email: null }, "active"],
  [{ active: false, email: "lena@lotwerk.example" }, "deactivated"],
  [{ active: false, email: null }, "deleted"],
])("gives a member with %j the status %s", (fields, expectedStatus) => {
  expect(getMemberStatus(buildMember(fields))).toBe(expectedStatus);
});

it.each([
  [{ role: "office" }, true],
  [{ role: "owner", active: false }, true],
  [{ role: "owner" }, false],
])("beside a colleague with %j, isLastOwner is %s", (colleagueFields, expected) => {
  const owner = buildMember({ role: "owner" });

  expect(isLastOwner(owner, [owner, buildMember(colleagueFields)])).toBe(expected);
});
