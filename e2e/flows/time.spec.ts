import { readFile } from "node:fs/promises";

import type { ApiUser } from "../../dev/seed/apiUser";
import { toInstant, toLocalTime } from "../../domain/calendar";
import { sortByStart } from "../../domain/time/days";
import type { TimeEntry } from "../../types/records";
import { addColleague, createProject } from "../support/factories";
import { takePhotos } from "../support/files";
import { expect, test } from "../support/fixtures";
import type { Phone } from "../support/phone";

const TIME_ZONE = "Europe/Berlin";
/** A Tuesday in the past. The phone's clock is fixed to times of this day. */
const DATE = "2026-01-13";

function getInstant(time: string): string {
  return toInstant(DATE, time, TIME_ZONE);
}

function setTime(phone: Phone, time: string): Promise<void> {
  return phone.page.clock.setFixedTime(getInstant(time));
}

async function tapButtonAt(phone: Phone, time: string, name: string): Promise<void> {
  await setTime(phone, time);
  await phone.tapButton(name);
}

/** Returns `[project id, start, end, break minutes]` of each entry on the server. */
async function listIntervals(user: ApiUser) {
  const entries = sortByStart(await user.listRecords<TimeEntry>("/time-entries"));
  return entries.map(({ projectId, start, end, breakMin }) => [
    projectId,
    toLocalTime(start, TIME_ZONE),
    end && toLocalTime(end, TIME_ZONE),
    breakMin,
  ]);
}

/** The worker is in two projects, and planned on the bathroom. */
async function arrangeSites(owner: ApiUser) {
  const worker = await addColleague(owner, "worker", "Jonas Müller");
  const { memberId } = worker;
  const bathroom = await createProject(owner, { name: "Bathroom", memberIds: [memberId] });
  const stairwell = await createProject(owner, { name: "Stairwell", memberIds: [memberId] });
  await owner.post("/assignments", { projectId: bathroom.id, memberId, date: DATE });
  return { worker, bathroom, stairwell };
}

async function openToday(phone: Phone, worker: ApiUser): Promise<void> {
  await phone.openAs(worker);
  await phone.openTab("Today");
  await expect(phone.getText("Planned for you")).toBeVisible();
}

function expectSavedChanges(phone: Phone, changeCount: number): Promise<void> {
  const hasText = `Offline · ${changeCount} change`;
  return expect(phone.page.getByRole("status").filter({ hasText })).toBeVisible();
}

test.beforeEach(({ phone }) => setTime(phone, "07:00"));

test("acceptance 7: starting a timer on B stops the one on A", async ({ phone, owner }) => {
  const { worker, bathroom, stairwell } = await arrangeSites(owner);
  await phone.openAs(worker);
  await phone.openProject("Bathroom", "Time");
  await phone.tapButton("Start timer");
  await phone.goBack();

  await phone.openProject("Stairwell", "Time");
  await tapButtonAt(phone, "09:00", "Start timer");

  await expect(phone.getText("Running")).toBeVisible();
  await expect(phone.getText("Active")).toBeVisible();
  await expect
    .poll(() => listIntervals(owner))
    .toEqual([
      [bathroom.id, "07:00", "09:00", 0],
      [stairwell.id, "09:00", null, 0],
    ]);
});

test("two taps start the timer on today's site", async ({ phone, owner }) => {
  const { worker, bathroom } = await arrangeSites(owner);

  await openToday(phone, worker);
  await phone.tapButton("Start");

  await expect.poll(() => listIntervals(owner)).toEqual([[bathroom.id, "07:00", null, 0]]);
});

test("three taps take a photo for today's site", async ({ phone, owner }) => {
  const { worker, bathroom } = await arrangeSites(owner);

  await openToday(phone, worker);
  await phone.tapButton("Photo");
  await takePhotos(phone, 1);

  await expect.poll(() => owner.listRecords("/photos")).toMatchObject([{ projectId: bathroom.id }]);
});

test("a timer that runs offline across a restart becomes one entry", async ({ phone, owner }) => {
  const { worker, bathroom } = await arrangeSites(owner);
  await openToday(phone, worker);
  await phone.goOffline();
  await tapButtonAt(phone, "07:00", "Start");
  await expectSavedChanges(phone, 1);

  await setTime(phone, "15:00");
  await phone.restartApp();
  await expect(phone.getText("8:00:00")).toBeVisible();
  await phone.tapButton("Stop");
  await phone.goOnline();

  await expect.poll(() => listIntervals(owner)).toEqual([[bathroom.id, "07:00", "15:00", 0]]);
});

test("a whole day recorded offline, with a restart in the middle, arrives complete and once", async ({
  phone,
  owner,
}) => {
  const { worker, bathroom } = await arrangeSites(owner);
  const projectId = bathroom.id;
  await owner.post("/tasks", { projectId, title: "Level the floor", assigneeId: worker.memberId });
  await openToday(phone, worker);
  await phone.goOffline();

  await tapButtonAt(phone, "07:00", "Travel");
  await tapButtonAt(phone, "07:30", "On site");
  await phone.tapButton("Photo");
  await takePhotos(phone, 1);
  await phone.tapButton("Done");
  await phone.getControl("checkbox", "Level the floor").click();
  await tapButtonAt(phone, "12:00", "Break");
  await expectSavedChanges(phone, 5);

  await phone.restartApp();
  await phone.openTab("Today");
  await tapButtonAt(phone, "12:30", "Resume");
  await phone.tapButton("Material");
  await phone.fillFields({ Name: "Tile spacers", Quantity: "200" });
  await phone.tapButton("Save");
  await tapButtonAt(phone, "15:30", "Stop");
  await expect(phone.getText("Today 8:00 h")).toBeVisible();
  await phone.tapRow("Daily report");
  await phone.tapButton("Submit report");
  await expectSavedChanges(phone, 9);
  await phone.goOnline();

  const content = { timeEntries: [{ kind: "travel" }, { kind: "work" }] };
  await expect
    .poll(() => owner.listRecords("/daily-reports"))
    .toMatchObject([{ date: DATE, status: "submitted", content }]);
  await expect
    .poll(() => owner.listRecords("/photos"))
    .toMatchObject([{ uploadState: "uploaded" }]);
  expect(await owner.listRecords("/tasks")).toMatchObject([{ status: "done" }]);
  expect(await owner.listRecords("/usages")).toMatchObject([{ date: DATE, qty: "200.000" }]);
  expect(await listIntervals(owner)).toEqual([
    [projectId, "07:00", "07:30", 0],
    [projectId, "07:30", "15:30", 30],
  ]);
});

test("hours that arrive after the project was closed are accepted once it is reopened", async ({
  phone,
  owner,
}) => {
  const { worker, bathroom } = await arrangeSites(owner);
  await openToday(phone, worker);
  await phone.goOffline();
  await tapButtonAt(phone, "07:00", "Start");
  await tapButtonAt(phone, "17:00", "Stop");
  await owner.patch(`/projects/${bathroom.id}`, { status: "done" });
  await phone.goOnline();
  await phone.tapButton("Review");
  await expect(phone.getText(/The project has been closed/).first()).toBeVisible();

  await owner.patch(`/projects/${bathroom.id}`, { status: "active" });
  await phone.tapButton("Retry");

  await expect.poll(() => listIntervals(owner)).toEqual([[bathroom.id, "07:00", "17:00", 0]]);
});

test("a switch to a project that was closed meanwhile still ends the previous timer", async ({
  phone,
  owner,
}) => {
  const { worker, bathroom, stairwell } = await arrangeSites(owner);
  await openToday(phone, worker);
  await phone.goOffline();
  await tapButtonAt(phone, "07:00", "Start");
  await setTime(phone, "09:00");
  await phone.selectOption("Switch project", "Stairwell");
  await owner.patch(`/projects/${stairwell.id}`, { status: "done" });

  await phone.goOnline();

  await expect.poll(() => listIntervals(owner)).toEqual([[bathroom.id, "07:00", "09:00", 0]]);
});

test("an entry that overlaps one from the office is named and corrected", async ({
  phone,
  owner,
}) => {
  const { worker, bathroom, stairwell } = await arrangeSites(owner);
  await openToday(phone, worker);
  await phone.goOffline();
  await owner.post("/time-entries", {
    projectId: stairwell.id,
    memberId: worker.memberId,
    start: getInstant("12:00"),
    end: getInstant("14:00"),
  });
  await phone.tapButton("Hours");
  await phone.tapButton("Add time");
  await phone.selectOption("Project", "Bathroom");
  await phone.pickDateTime("Start", "13:00");
  await phone.pickDateTime("End", "16:30");
  await phone.tapButton("Save");
  await phone.goOnline();
  await phone.tapButton("Review");
  await expect(phone.getText(/Overlaps the entry on Stairwell, 12:00–14:00/).first()).toBeVisible();

  await phone.tapButton("Correct entry");
  await phone.pickDateTime("Start", "14:00");
  await phone.tapButton("Save");

  await expect
    .poll(() => listIntervals(owner))
    .toEqual([
      [stairwell.id, "12:00", "14:00", 0],
      [bathroom.id, "14:00", "16:30", 0],
    ]);
});

test("the office opens a person's hours and exports them as CSV", async ({ phone, owner }) => {
  const { worker, bathroom } = await arrangeSites(owner);
  const entry = { projectId: bathroom.id, start: getInstant("07:00"), end: getInstant("14:30") };
  await worker.post("/time-entries", entry);
  await owner.post("/time-entries", { ...entry, breakMin: 30 });
  await phone.openAs(owner);
  await phone.openTab("More");
  await phone.tapRow("Time evaluation");
  await expect(phone.getControl("img", "Tue: 14:30 h")).toBeVisible();

  await phone.tapRow("Break too short on Tue");
  await expect(phone.getRow("Bathroom")).toContainText("07:00–14:30");
  await phone.tapButton("Export CSV");
  const [download] = await Promise.all([
    phone.page.waitForEvent("download"),
    phone.tapRow("All entries"),
  ]);

  expect(download.suggestedFilename()).toBe("Time-entries_2026-01-12_2026-01-18.csv");
  const [, ...rows] = (await readFile(await download.path(), "utf8")).trim().split("\r\n");
  expect(rows).toEqual(["2026-01-13,Jonas Müller,7.50,Bathroom,Work,07:00,14:30,0,"]);
});
