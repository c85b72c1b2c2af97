import { act, screen } from "@testing-library/react-native";

import { TimeEntryFormScreen } from "./TimeEntryFormScreen";
import { buildMember, buildProject } from "../../test/factories";
import { fillFields, listQueuedRequests, pressButton, pressControl } from "../../test/interactions";
import { renderScreen } from "../../test/renderScreen";
import { buildTimeEntry, getInstant, installFakeClock, TEST_DATE } from "../../test/timeFactories";

installFakeClock("18:00");

const bathroom = buildProject({ name: "Bathroom" });
const stairwell = buildProject({ name: "Stairwell" });
const colleague = buildMember({ name: "Jonas Keller", role: "worker" });
const savedEntry = buildTimeEntry("07:00:20", "12:00:40", { projectId: bathroom.id });

async function renderForm({ role = "worker", timeEntries = [], recordId } = {}) {
  const phone = await renderScreen(TimeEntryFormScreen, {
    role,
    params: { projectId: bathroom.id, recordId },
    records: { projects: [bathroom, stairwell], members: [colleague], timeEntries },
  });

  async function pickValue(label, isoDateTime) {
    await pressButton(new RegExp(`^${label}: `));
    const [{ onConfirm }] = phone.device.DatePicker.mock.lastCall;
    await act(async () => onConfirm(new Date(isoDateTime)));
  }

  return {
    pickTime: (label, time) => pickValue(label, `${TEST_DATE}T${time}`),
    pickDate: (label, date) => pickValue(label, `${date}T12:00`),
    listRequests: () => listQueuedRequests(phone),
  };
}

async function selectOption(label, name) {
  await pressButton(new RegExp(`^${label}: `));
  await pressControl("radio", name);
}

it("requires the end of a new entry", async () => {
  await renderForm();

  await pressButton("Save");

  expect(screen.getByRole("alert")).toHaveTextContent("Please fill this in.");
});

it("refuses an end before the start", async () => {
  const form = await renderForm();

  await form.pickTime("End", "06:00");
  await pressButton("Save");

  expect(screen.getByText(/The end must be after the start/)).toBeOnTheScreen();
  expect(form.listRequests()).toEqual([]);
});

it.each([
  ["90", "The break must be shorter than the entry."],
  ["0,5", "Enter whole minutes, such as 30."],
])("refuses a break of %s in one hour", async (breakText, message) => {
  const form = await renderForm();

  await form.pickTime("End", "08:00");
  await fillFields({ Break: breakText });
  await pressButton("Save");

  expect(screen.getByRole("alert")).toHaveTextContent(message);
});

it("names the entry that the times overlap", async () => {
  const form = await renderForm({
    timeEntries: [buildTimeEntry("12:00", "14:00", { projectId: stairwell.id })],
  });

  await form.pickTime("Start", "13:00");
  await form.pickTime("End", "16:30");

  expect(screen.getByText("Overlaps the entry on Stairwell, 12:00–14:00.")).toBeOnTheScreen();
});

it("continues a new entry from the day's latest one", async () => {
  const form = await renderForm({ timeEntries: [savedEntry] });

  await form.pickTime("End", "16:00");
  await pressButton("Save");

  expect(form.listRequests()).toMatchObject([{ body: { start: savedEntry.end } }]);
});

it("saves an entry across midnight", async () => {
  const form = await renderForm();

  await form.pickDate("Date", "2027-01-08");
  await form.pickTime("Start", "22:00");
  await form.pickDate("End date", "2027-01-09");
  await form.pickTime("End", "02:00");
  await pressButton("Save");

  expect(form.listRequests()).toMatchObject([
    { body: { start: "2027-01-08T21:00:00.000Z", end: "2027-01-09T01:00:00.000Z" } },
  ]);
});

it("moves the end together with the date", async () => {
  const form = await renderForm();

  await form.pickDate("Date", "2027-01-08");

  expect(screen.getByRole("button", { name: "End date: 8 Jan 2027" })).toBeOnTheScreen();
});

it("keeps the timer's seconds when only the note changes", async () => {
  const form = await renderForm({ timeEntries: [savedEntry], recordId: savedEntry.id });

  await fillFields({ Note: "Primed the walls" });
  await pressButton("Save");

  expect(form.listRequests().map(({ body }) => body)).toEqual([{ note: "Primed the walls" }]);
});

it("counts a running break when an end is entered", async () => {
  const timer = { ...savedEntry, end: null, breakStartedAt: getInstant("15:30") };
  const form = await renderForm({ timeEntries: [timer], recordId: timer.id });

  await form.pickTime("End", "16:00");
  await pressButton("Save");

  expect(form.listRequests().map(({ body }) => body)).toEqual([
    { end: getInstant("16:00"), breakMin: 30 },
  ]);
});

it("moves an entry to another project with one request", async () => {
  const form = await renderForm({ timeEntries: [savedEntry], recordId: savedEntry.id });

  await selectOption("Project", "Stairwell");
  await pressButton("Save");

  expect(form.listRequests()).toMatchObject([
    { method: "POST", body: { projectId: stairwell.id, replacedEntryId: savedEntry.id } },
  ]);
});

it("deletes an entry after confirmation", async () => {
  const form = await renderForm({ timeEntries: [savedEntry], recordId: savedEntry.id });

  await pressButton("Delete");
  await pressButton("Delete");

  expect(form.listRequests()).toEqual([
    { method: "DELETE", path: `/time-entries/${savedEntry.id}` },
  ]);
});

it("lets the office enter time for a colleague", async () => {
  const form = await renderForm({ role: "office" });

  await selectOption("Person", /Jonas Keller/);
  await form.pickTime("End", "15:00");
  await pressButton("Save");

  expect(form.listRequests()).toMatchObject([{ body: { memberId: colleague.id } }]);
});

it("offers a worker no choice of person", async () => {
  await renderForm();

  expect(screen.queryByRole("button", { name: /^Person/ })).toBeNull();
});
