import { buildPlacementEdit, buildWeekCopy, findUpdate } from "./edits";
import { buildAbsence, buildAssignment, MONDAY, TUESDAY } from "../../test/planningFactories";

describe("buildPlacementEdit", () => {
  const lift = buildAssignment({ machineName: "Lift", note: "From 7:00" });

  it("keeps the record when it moves within its project", () => {
    const edit = buildPlacementEdit([{ ...lift, date: TUESDAY }], [lift], lift);

    expect(findUpdate(edit)).toEqual({ previous: lift, next: { ...lift, date: TUESDAY } });
  });

  it("replaces the record when it moves to another project", () => {
    const edit = buildPlacementEdit([{ ...lift, projectId: "stairs" }], [lift], lift);

    expect(edit).toMatchObject({ removed: [lift], added: [{ projectId: "stairs" }] });
    expect(findUpdate(edit)).toBeUndefined();
  });

  it("supersedes a duplicate and keeps its note", () => {
    const placements = [MONDAY, TUESDAY].map((date) => ({ ...lift, date, note: "" }));

    expect(buildPlacementEdit(placements, [lift])).toMatchObject({
      removed: [lift],
      added: [
        { date: MONDAY, note: "From 7:00" },
        { date: TUESDAY, note: "" },
      ],
    });
  });
});

describe("buildWeekCopy", () => {
  const source = buildAssignment({ memberId: "jonas", date: "2027-01-04", note: "Key at no. 16" });
  const emptyWeek = { assignments: [], absences: [], activeMemberIds: ["jonas"] };

  it("repeats an assignment on the same weekday without its note", () => {
    expect(buildWeekCopy([source], emptyWeek).added).toMatchObject([
      { memberId: "jonas", date: MONDAY, note: "" },
    ]);
  });

  it.each([
    ["planned there already", { assignments: [buildAssignment({ memberId: "jonas" })] }],
    ["absent", { absences: [buildAbsence({ memberId: "jonas" })] }],
    ["deactivated", { activeMemberIds: [] }],
  ])("skips a member who is %s", (_name, targetFields) => {
    expect(buildWeekCopy([source], { ...emptyWeek, ...targetFields }).added).toEqual([]);
  });

  it("repeats machines but not material", () => {
    const reservations = [
      buildAssignment({ machineName: "Lift" }),
      buildAssignment({ materialName: "Grout" }),
    ];

    expect(buildWeekCopy(reservations, emptyWeek).added).toMatchObject([{ machineName: "Lift" }]);
  });
});
