import { buildCorrectedEdit, isSingleFormPlan, readRejectedPlan } from "./corrections";
import { buildPlanWrite } from "./writes";
import { buildAssignment, MONDAY, TUESDAY } from "../../test/planningFactories";

const jonas = buildAssignment({ memberId: "jonas" });
const lena = buildAssignment({ memberId: "lena" });

function buildRejectedPlan(edit) {
  return readRejectedPlan(buildPlanWrite(edit, {}).changes, edit.added[0]);
}

it.each([
  ["two members on one day", [jonas, lena], true],
  ["one member on two days", [jonas, { ...jonas, date: TUESDAY }], true],
  ["two members on different days", [jonas, { ...lena, date: TUESDAY }], false],
  ["two projects", [jonas, { ...lena, projectId: "stairs" }], false],
  ["a member and a machine", [jonas, buildAssignment({ machineName: "Lift" })], false],
])("decides whether one form plans %s", (_name, planned, expected) => {
  expect(isSingleFormPlan(planned)).toBe(expected);
});

it("corrects an update with an update of the same record", () => {
  const plan = buildRejectedPlan({ removed: [jonas], added: [{ ...jonas, memberId: "murat" }] });
  const corrected = { ...jonas, memberId: "lena" };

  expect(buildCorrectedEdit(plan, [corrected], [jonas])).toEqual({
    removed: [jonas],
    added: [corrected],
  });
});

it("gives a new id to an updated record that no longer exists", () => {
  const moved = { ...jonas, date: TUESDAY };
  const plan = buildRejectedPlan({ removed: [jonas], added: [moved] });

  expect(buildCorrectedEdit(plan, [moved], [])).toMatchObject({
    removed: [],
    added: [{ date: TUESDAY, id: expect.not.stringMatching(jonas.id) }],
  });
});

it("still removes the source of a move to another project", () => {
  const moved = buildAssignment({ memberId: "jonas", projectId: "stairs" });
  const plan = buildRejectedPlan({ removed: [jonas], added: [moved] });

  const edit = buildCorrectedEdit(plan, [{ ...moved, projectId: "attic" }], [jonas]);

  expect(edit).toMatchObject({ removed: [jonas], added: [{ projectId: "attic", date: MONDAY }] });
});

it("keeps a duplicate that the correction no longer supersedes", () => {
  const plan = buildRejectedPlan({ removed: [jonas], added: [{ ...jonas, id: "repeated" }] });

  expect(buildCorrectedEdit(plan, [{ ...jonas, date: TUESDAY }], [jonas]).removed).toEqual([]);
});

it("keeps the id of an unchanged entry", () => {
  const plan = buildRejectedPlan({ removed: [], added: [jonas, lena] });

  expect(buildCorrectedEdit(plan, [lena], []).added).toMatchObject([{ id: lena.id }]);
});
