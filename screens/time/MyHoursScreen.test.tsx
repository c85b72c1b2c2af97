import { screen } from "@testing-library/react-native";

import { MyHoursScreen } from "./MyHoursScreen";
import { buildProject } from "../../test/factories";
import { pressButton } from "../../test/interactions";
import { renderScreen } from "../../test/renderScreen";
import { buildTimeEntry, installFakeClock } from "../../test/timeFactories";

installFakeClock("18:00");

const project = buildProject();

function renderHours(...entries) {
  const timeEntries = entries.map((entry) => ({ ...entry, projectId: project.id }));
  return renderScreen(MyHoursScreen, { records: { projects: [project], timeEntries } });
}

it.each([
  [1, "Week 1 · 4–10 Jan", "Mon: 2:00 h"],
  [2, "Week 53 · 28 Dec – 3 Jan", "Sun: 1:00 h"],
])("goes back %i weeks to %s", async (weekCount, title, barLabel) => {
  await renderHours(
    buildTimeEntry("07:00", "08:00", { date: "2027-01-03" }),
    buildTimeEntry("00:15", "02:15", { date: "2027-01-04" }),
  );

  for (let index = 0; index < weekCount; index += 1) {
    await pressButton("Previous period");
  }

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.getByLabelText(barLabel)).toBeOnTheScreen();
});

it("leaves out a colleague's hours", async () => {
  await renderHours(buildTimeEntry("07:00", "15:00", { memberId: "colleague-id" }));

  expect(screen.getByText("No hours in this week")).toBeOnTheScreen();
});

it("points out a break that is too short without changing the hours", async () => {
  await renderHours(buildTimeEntry("07:00", "15:00"));

  expect(screen.getByText(/Break too short: 12 Jan/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Tue: 8:00 h")).toBeOnTheScreen();
});
