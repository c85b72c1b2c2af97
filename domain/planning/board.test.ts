import { getDropPlacement } from "./board";
import { buildAssignment, TUESDAY } from "../../test/planningFactories";

const memberCell = { rowKind: "member", rowId: "lena", date: TUESDAY };
const projectCell = { rowKind: "project", rowId: "stairs", date: TUESDAY };
const trayItem = { projectId: "bath" };
const staffItem = { ...trayItem, assignment: buildAssignment({ memberId: "jonas", note: "Key" }) };
const machineItem = { ...trayItem, assignment: buildAssignment({ machineName: "Lift" }) };

it("moves an assignment with its note to another member", () => {
  expect(getDropPlacement(staffItem, memberCell)).toMatchObject({
    projectId: "bath",
    memberId: "lena",
    date: TUESDAY,
    note: "Key",
  });
});

it("moves a machine to another project", () => {
  expect(getDropPlacement(machineItem, projectCell)).toMatchObject({
    projectId: "stairs",
    machineName: "Lift",
  });
});

it.each([
  ["a project on a reservation row", trayItem, projectCell],
  ["a member's assignment on a reservation row", staffItem, projectCell],
  ["a machine on a member's row", machineItem, memberCell],
])("refuses %s", (_name, item, cell) => {
  expect(getDropPlacement(item, cell)).toBeNull();
});
