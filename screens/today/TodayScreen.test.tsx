import { act, screen } from "@testing-library/react-native";

import { TodayScreen } from "./TodayScreen";
import * as AppTextModule from "../../components/basics/AppText";
import { buildProject, buildRecord, MEMBER_ID } from "../../test/factories";
import { listQueuedRequests, pressButton, pressControl } from "../../test/interactions";
import { renderScreen } from "../../test/renderScreen";
import {
  buildTimeEntry,
  getInstant,
  getTimeMs,
  installFakeClock,
  TEST_DATE,
} from "../../test/timeFactories";

installFakeClock("10:44:45");

const renderText = jest.spyOn(AppTextModule, "AppText");
const bathroom = buildProject({ name: "Bathroom", memberIds: [MEMBER_ID] });
const stairwell = buildProject({ name: "Stairwell", memberIds: [MEMBER_ID] });
const runningTimer = buildTimeEntry("07:32", null, { projectId: bathroom.id });
const forgottenTimer = buildTimeEntry("07:00", null, {
  projectId: bathroom.id,
  date: "2027-01-11",
});

function renderToday(records = {}) {
  return renderScreen(TodayScreen, {
    role: "worker",
    records: { projects: [bathroom, stairwell], ...records },
  });
}

it("starts the timer on the planned site with one tap", async () => {
  const assignment = { projectId: stairwell.id, memberId: MEMBER_ID, date: TEST_DATE, note: "" };
  const phone = await renderToday({
    assignments: [buildRecord({ ...assignment, machineName: null, materialName: null })],
    timeEntries: [buildTimeEntry("07:00", "15:00", { projectId: bathroom.id, date: "2027-01-11" })],
  });

  await pressButton("Start");

  expect(listQueuedRequests(phone)).toMatchObject([
    { method: "POST", body: { projectId: stairwell.id, start: getInstant("10:44:45"), end: null } },
  ]);
});

it("does not stop the timer with the second tap of a double tap", async () => {
  const phone = await renderToday();

  await pressButton("Start");
  await pressButton("Stop");

  expect(listQueuedRequests(phone)).toMatchObject([{ method: "POST", path: "/time-entries" }]);
});

it("adds today's entries of all projects to the running timer", async () => {
  const travel = buildTimeEntry("07:00", "07:30", { projectId: stairwell.id });

  await renderToday({ timeEntries: [travel, runningTimer] });

  expect(screen.getByText("Today 3:42 h")).toBeOnTheScreen();
});

it("renders only the clock when a second passes", async () => {
  await renderToday({ timeEntries: [runningTimer] });
  renderText.mockClear();

  await act(() => jest.advanceTimersByTimeAsync(1_000));

  expect(renderText.mock.calls.map(([props]) => props.children)).toEqual(["3:12:46"]);
});

it("does not count a break", async () => {
  await renderToday({ timeEntries: [runningTimer] });
  await pressButton("Break");
  jest.setSystemTime(getTimeMs("11:14:45"));

  await pressButton("Resume");

  expect(screen.getByRole("timer")).toHaveTextContent("3:12:45");
});

it("switches the project with one request", async () => {
  const phone = await renderToday({ timeEntries: [runningTimer] });

  await pressButton("Switch project: Bathroom");
  await pressControl("radio", "Stairwell");

  expect(listQueuedRequests(phone)).toMatchObject([
    { body: { projectId: stairwell.id, previousTimer: { start: runningTimer.start } } },
  ]);
});

it("keeps recording travel when the destination changes", async () => {
  const phone = await renderToday({ timeEntries: [{ ...runningTimer, kind: "travel" }] });

  await pressButton("Switch project: Bathroom");
  await pressControl("radio", "Stairwell");

  expect(listQueuedRequests(phone)).toMatchObject([{ body: { kind: "travel" } }]);
});

it("changes from travel to work on arrival", async () => {
  const phone = await renderToday({ timeEntries: [{ ...runningTimer, kind: "travel" }] });

  await pressButton("On site");

  expect(listQueuedRequests(phone)).toMatchObject([
    { body: { projectId: bathroom.id, kind: "work" } },
  ]);
});

it("starts no timer during an entry that was made in advance", async () => {
  const entry = buildTimeEntry("07:00", "16:00", { projectId: bathroom.id });
  const phone = await renderToday({ timeEntries: [entry] });

  await pressButton("Start");

  expect(listQueuedRequests(phone)).toEqual([]);
});

it("stops a timer above 14 hours once the member has confirmed it", async () => {
  const phone = await renderToday({ timeEntries: [forgottenTimer] });

  await pressButton("Stop");
  await pressButton("That's right");

  expect(listQueuedRequests(phone)).toMatchObject([
    { method: "PATCH", body: { longDurationConfirmed: true } },
  ]);
});

it("asks to check a timer that was stopped automatically after 14 hours", async () => {
  await renderToday({ timeEntries: [{ ...forgottenTimer, end: getInstant("07:00") }] });

  expect(screen.getByText("Your timer of 11 Jan ran for more than 14 hours.")).toBeOnTheScreen();
});

it("tells a worker without a project what happens next", async () => {
  await renderToday({ projects: [] });

  expect(screen.getByText(/Once the office adds you to a project/)).toBeOnTheScreen();
});
