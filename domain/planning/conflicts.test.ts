import { findConflicts } from "./conflicts";
import { buildAbsence, buildAssignment, TUESDAY } from "../../test/planningFactories";

function buildPair(first, second) {
  return [buildAssignment(first), buildAssignment({ projectId: "stairs", ...second })];
}

it.each([
  ["a member", { memberId: "jonas" }, { memberId: "jonas" }],
  [
    "a machine in any case or spacing",
    { machineName: "Große Säge" },
    { machineName: " GROSSE  SÄGE" },
  ],
])("reports %s on two projects on one day", (_name, first, second) => {
  const assignments = buildPair(first, second);

  expect(findConflicts(assignments, [])).toEqual([
    { reason: "doubleBooked", assignments, projectCount: 2 },
  ]);
});

it.each([
  ["different days", { memberId: "jonas" }, { memberId: "jonas", date: TUESDAY }],
  ["different members", { memberId: "jonas" }, { memberId: "lena" }],
  ["the same project twice", { memberId: "jonas" }, { memberId: "jonas", projectId: "bath" }],
  ["different machines", { machineName: "Lift 1" }, { machineName: "Lift 2" }],
  ["the same material", { materialName: "Grout" }, { materialName: "Grout" }],
])("accepts %s", (_name, first, second) => {
  expect(findConflicts(buildPair(first, second), [])).toEqual([]);
});

it("reports a member who is planned on the last day of an absence", () => {
  const assignment = buildAssignment({ memberId: "lena", date: TUESDAY });
  const absence = buildAbsence({ memberId: "lena", end: TUESDAY });

  expect(findConflicts([assignment], [absence])).toMatchObject([{ reason: "absent" }]);
});
