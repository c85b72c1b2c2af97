import type { ApiUser } from "../../dev/seed/apiUser";
import { addDays, toInstant, toLocalDate } from "../../domain/calendar";
import { addColleague, createProject } from "../support/factories";
import { expect, test } from "../support/fixtures";
import type { Phone } from "../support/phone";
import { drawSignature, openRejectedWrite } from "../support/siteWork";

const TIME_ZONE = "Europe/Berlin";
// The worked day is yesterday, so that the shift lies in the past at any time of day.
const DATE = addDays(toLocalDate(Date.now(), TIME_ZONE), -1);
const SHIFT_START = toInstant(DATE, "07:30", TIME_ZONE);
const SHIFT_END = toInstant(DATE, "15:30", TIME_ZONE);

async function arrangeWorkedDay(owner: ApiUser, end: string | null = SHIFT_END) {
  const worker = await addColleague(owner);
  const project = await createProject(owner, { memberIds: [worker.memberId] });
  const projectId = project.id;
  const usage = { kind: "material", freeName: "Tile adhesive", qty: "50", unit: "kg" };
  const task = { title: "Level the floor", status: "done", doneAt: SHIFT_END };
  await worker.post("/time-entries", { projectId, start: SHIFT_START, end });
  await worker.post("/usages", { projectId, date: DATE, ...usage });
  await worker.post("/tasks", { projectId, ...task });
  return { worker, project };
}

function submitReport(worker: ApiUser, projectId: string) {
  const content = { timeEntries: [], usages: [], tasks: [{ title: "Prime" }], photos: [] };
  return worker.post("/daily-reports", { projectId, date: DATE, status: "submitted", content });
}

async function openMissingReportOffline(phone: Phone, projectName: string): Promise<void> {
  await phone.openProject(projectName);
  await phone.tapRow("1 missing");
  await phone.goOffline();
  await phone.tapRow("Missing");
}

async function submitSignedReport(phone: Phone): Promise<void> {
  await phone.tapRow("Customer signature");
  await drawSignature(phone);
  await phone.tapButton("Use signature");
  await phone.tapButton("Submit report");
}

test("four taps stop the timer and submit the pre-filled report", async ({ phone, owner }) => {
  const { worker } = await arrangeWorkedDay(owner, null);
  await phone.page.clock.setSystemTime(SHIFT_END);
  await phone.openAs(worker);

  await phone.openTab("Today");
  await phone.tapRow("Daily report");
  await phone.tapButton("Submit report");
  await phone.tapButton("Stop and continue");

  const content = { usages: [{ name: "Tile adhesive" }], tasks: [{ title: "Level the floor" }] };
  await expect
    .poll(() => owner.listRecords("/daily-reports"))
    .toMatchObject([{ status: "submitted", content }]);
  expect(await owner.listRecords("/time-entries")).toMatchObject([{ end: expect.any(String) }]);
});

test("a report that is signed offline arrives once after a restart", async ({ phone, owner }) => {
  const { worker, project } = await arrangeWorkedDay(owner);
  await phone.openAs(worker);
  await openMissingReportOffline(phone, project.name);

  await phone.getControl("radio", "Cloudy").click();
  await phone.fillFields({ Notes: "Screed is still damp." });
  await submitSignedReport(phone);
  await expect(phone.getControl("button", "Save PDF to Documents")).toBeVisible();
  await phone.restartApp();
  await phone.goOnline();

  await expect
    .poll(() => owner.listRecords("/daily-reports"))
    .toMatchObject([
      {
        weather: "cloudy",
        notes: "Screed is still damp.",
        signature: { signerName: "Weber family" },
      },
    ]);
});

test("the signature screen focuses a missing signer's name", async ({ phone, owner }) => {
  const { worker, project } = await arrangeWorkedDay(owner);
  await phone.openAs(worker);
  await openMissingReportOffline(phone, project.name);
  await phone.tapRow("Customer signature");
  await phone.fillFields({ "Signed by": "" });
  await drawSignature(phone);

  await phone.tapButton("Use signature");

  await expect(phone.getField("Signed by")).toBeFocused();
});

test("a rejected report keeps its signature when it is corrected", async ({ phone, owner }) => {
  const { worker, project } = await arrangeWorkedDay(owner);
  await phone.openAs(worker);
  await openMissingReportOffline(phone, project.name);
  await phone.fillFields({ Notes: "Handed in late." });
  await submitSignedReport(phone);

  await openRejectedWrite(phone, owner, project.id);
  await phone.tapButton("Submit report");

  await expect
    .poll(() => owner.listRecords("/daily-reports"))
    .toMatchObject([
      { date: DATE, notes: "Handed in late.", signature: { signerName: "Weber family" } },
    ]);
});

test("the office reopens a submitted report", async ({ phone, owner }) => {
  const { worker, project } = await arrangeWorkedDay(owner);
  await submitReport(worker, project.id);
  await phone.openAs(owner);
  await phone.openTab("More");
  await phone.tapRow("Daily reports");

  await phone.tapRow("Jonas Keller");
  await phone.tapButton("Reopen report");
  await phone.tapButton("Reopen");

  await expect(phone.getText("Recorded by Jonas Keller")).toBeVisible();
  await expect.poll(() => owner.listRecords("/daily-reports")).toMatchObject([{ status: "draft" }]);
});

test("a report of a closed project is printed to Documents", async ({ phone, owner }) => {
  const { worker, project } = await arrangeWorkedDay(owner);
  await submitReport(worker, project.id);
  await owner.patch(`/projects/${project.id}`, { status: "done" });
  await phone.openAs(owner);
  await phone.openProject(project.name);
  await phone.tapRow("1 submitted");

  await phone.tapRow("Jonas Keller");
  await phone.tapButton("Save PDF to Documents");

  await expect
    .poll(() => owner.listRecords("/documents"))
    .toMatchObject([{ name: expect.stringMatching(/^Daily report .+ Jonas Keller\.pdf$/) }]);
});
