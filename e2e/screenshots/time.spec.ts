import { addColleague, createProject } from "../support/factories";
import { test } from "../support/screenshotFixtures";

const HOUR_MS = 3_600_000;

test("today", async ({ phone, demo, t, captureScreen }) => {
  await phone.openAs(demo.staff.jonas);
  await captureScreen("time-running-bar");
  await phone.openTab(t("common.tabs.Today"));
  await captureScreen("today-running");
  await phone.openPicker(t("time.timer.switchProject"));
  await captureScreen("today-switch-project");
  await phone.tapButton(t("common.close"));
  await phone.goOffline();
  await phone.tapButton(t("time.break"));
  await captureScreen("today-break-offline");
  await phone.tapButton(t("time.timer.stop"));
  await captureScreen("today-stopped");
});

test("my hours and the entry form", async ({ phone, demo, t, captureScreen }) => {
  await phone.openAs(demo.staff.jonas);
  await phone.openTab(t("common.tabs.Today"));
  await phone.tapButton(t("today.hours"));
  await captureScreen("time-my-hours");
  await phone.tapButton(t("time.nextPeriod"));
  await captureScreen("time-my-hours-empty");
  await phone.tapButton(t("time.add"));
  await phone.pickDateTime(t("common.end"), "06:00");
  await captureScreen("time-form-error");
  await phone.pickDateTime(t("common.end"), "15:30");
  await phone.selectOption(t("common.project"), demo.projects.bathroom.name);
  await captureScreen("time-form");
});

test("time tab", async ({ phone, demo, t, captureScreen }) => {
  await phone.openAs(demo.staff.anna);
  await phone.openProject(demo.projects.bathroom.name, t("projects.tabs.time"));
  await captureScreen("time-tab");
  await phone.goBack();
  await phone.openProject(demo.projects.attic.name, t("projects.tabs.time"));
  await captureScreen("time-tab-empty");
});

test("no site, long names and a forgotten timer", async ({ phone, owner, t, captureScreen }) => {
  const worker = await addColleague(owner, "worker", "Maximilian Freiherr von Hohenberg-Lichtenau");
  await phone.openAs(worker);
  await phone.openTab(t("common.tabs.Today"));
  await captureScreen("today-empty");

  const name = "Wärmedämmverbundsystemfassadeninstandsetzung Schwanheimer Ufer 12–18";
  const { id: projectId } = await createProject(owner, { name, memberIds: [worker.memberId] });
  for (const hoursAgo of [31, 15]) {
    const start = new Date(Date.now() - hoursAgo * HOUR_MS).toISOString();
    await worker.post("/time-entries", { projectId, start });
  }
  await phone.getControl("button", t("today.checkEntry")).waitFor();
  await captureScreen("today-long-names");
  await phone.tapButton(t("time.timer.stop"));
  await captureScreen("time-long-entry-question");
  await phone.tapButton(t("time.longEntry.correct"));
  await captureScreen("time-form-running");
  await phone.goBack();
  await phone.tapButton(t("common.project"));
  await phone.openTab(t("projects.tabs.time"));
  await owner.patch(`/projects/${projectId}`, { status: "done" });
  await phone.getText(t("projects.readOnly")).waitFor();
  await captureScreen("time-tab-read-only");
});

test("time evaluation", async ({ phone, demo, t, captureScreen }) => {
  await phone.openAs(demo.staff.thomas);
  await phone.openTab(t("common.tabs.More"));
  await phone.tapRow(t("timeEvaluation.title"));
  await captureScreen("time-evaluation");
  await phone.tapButton(t("timeEvaluation.period.choose"));
  await captureScreen("time-evaluation-period");
  await phone.getControl("radio", t("timeEvaluation.period.current.year")).click();
  await captureScreen("time-evaluation-year");

  await phone.tapButton(t("timeEvaluation.period.choose"));
  await phone.pickDateTime(t("timeEvaluation.period.from"), demo.projects.shop.start ?? "");
  await phone.pickDateTime(t("timeEvaluation.period.to"), demo.today);
  await phone.tapButton(t("timeEvaluation.period.apply"));
  await phone.tapRow("Murat Aydin");
  await captureScreen("time-evaluation-person");
  await phone.goBack();
  await phone.getControl("radio", t("timeEvaluation.groupings.project")).click();
  await captureScreen("time-evaluation-projects");
  await phone.tapButton(t("timeEvaluation.export.title"));
  await captureScreen("time-evaluation-export");
  await phone.tapButton(t("common.close"));

  await phone.tapButton(t("time.nextPeriod"));
  await captureScreen("time-evaluation-empty");
  await phone.goOffline();
  await phone.tapButton(t("time.previousPeriod"));
  await captureScreen("time-evaluation-offline");
});
