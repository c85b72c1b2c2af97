import { fireEventAsync, screen } from "@testing-library/react-native";

import { PlannedTodaySection } from "./PlannedTodaySection";
import { PlanningScreen } from "./PlanningScreen";
import { buildMember, buildProject, MEMBER_ID } from "../../test/factories";
import { pressButton } from "../../test/interactions";
import { buildAbsence, buildAssignment, MONDAY, TUESDAY } from "../../test/planningFactories";
import { renderScreen } from "../../test/renderScreen";
import { installFakeClock } from "../../test/timeFactories";

installFakeClock("10:00", MONDAY);

const LONG_NAME = "Renovation of the third floor after a change of tenants";

const bath = buildProject({ name: "Bath", address: "Lindenstraße 14" });
const ownAssignment = buildAssignment({ projectId: bath.id, memberId: MEMBER_ID });

function renderPlan(Screen, records = {}, role = "owner") {
  return renderScreen(Screen, {
    role,
    records: { projects: [bath], assignments: [ownAssignment], ...records },
  });
}

describe("the board", () => {
  it("steps back through week 1 to week 53", async () => {
    await renderPlan(PlanningScreen);

    await pressButton("Previous week");
    expect(screen.getByText("Week 1 · 4–10 Jan")).toBeOnTheScreen();
    await pressButton("Previous week");
    expect(screen.getByText("Week 53 · 28 Dec – 3 Jan")).toBeOnTheScreen();
  });

  it("names a member who is planned while absent", async () => {
    await renderPlan(PlanningScreen, { absences: [buildAbsence({ memberId: MEMBER_ID })] });

    expect(screen.getByText("Anna Becker is planned on Monday but away")).toBeOnTheScreen();
  });

  it("frees the days that were planned for a cancelled project", async () => {
    const attic = buildProject({ status: "cancelled", closedAt: "2027-01-08T12:00:00Z" });
    const assignments = [
      ownAssignment,
      buildAssignment({ projectId: attic.id, memberId: MEMBER_ID }),
    ];

    await renderPlan(PlanningScreen, { projects: [bath, attic], assignments });

    expect(screen.getByLabelText("Anna Becker, Monday: Bath")).toBeOnTheScreen();
  });

  it.each([
    ["a member's day", `Anna Becker, Monday: ${LONG_NAME}`],
    ["the header of its row", LONG_NAME],
  ])("shows a shortened project name in full after a tap on %s", async (_name, label) => {
    await renderPlan(PlanningScreen, { projects: [{ ...bath, name: LONG_NAME }] });

    await fireEventAsync.press(screen.getByLabelText(label));

    expect(screen.getByText(LONG_NAME)).not.toHaveProp("numberOfLines");
  });

  it("removes an assignment by tapping", async () => {
    await renderPlan(PlanningScreen);

    await pressButton("Anna Becker, Monday: Bath");
    await pressButton("Remove Bath");

    expect(screen.getByLabelText("Anna Becker, Monday: Nothing planned")).toBeOnTheScreen();
  });
});

describe("a worker's plan", () => {
  const lena = buildMember({ name: "Lena Schulz" });

  it("lists their own days only", async () => {
    const otherDay = buildAssignment({ projectId: bath.id, memberId: lena.id, date: TUESDAY });

    await renderPlan(
      PlanningScreen,
      { members: [lena], assignments: [ownAssignment, otherDay] },
      "worker",
    );

    expect(screen.getAllByText("Bath")).toHaveLength(1);
  });

  it("shows today's crew, machines and material", async () => {
    const others = [
      { memberId: lena.id },
      { machineName: "Tile cutter" },
      { materialName: "Adhesive", qty: "75.000", unit: "kg" },
    ].map((fields) => buildAssignment({ projectId: bath.id, ...fields }));

    await renderPlan(
      PlannedTodaySection,
      { members: [lena], assignments: [ownAssignment, ...others] },
      "worker",
    );

    expect(screen.getByLabelText(/Lena Schulz/)).toBeOnTheScreen();
    expect(screen.getByText("Tile cutter")).toBeOnTheScreen();
    expect(screen.getByText("Adhesive · 75 kg")).toBeOnTheScreen();
  });

  it("names the next site on a free day", async () => {
    await renderPlan(
      PlannedTodaySection,
      { assignments: [{ ...ownAssignment, date: TUESDAY }] },
      "worker",
    );

    expect(screen.getByText("Next: Tue, 12 Jan · Bath")).toBeOnTheScreen();
  });
});
