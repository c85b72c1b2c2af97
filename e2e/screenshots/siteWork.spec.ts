import { createProject } from "../support/factories";
import { test } from "../support/screenshotFixtures";

const LONG_NAME = "Wärmedämmverbundsystemsockelabschlussprofil".repeat(4);

test("tasks", async ({ phone, demo, t, captureScreen }) => {
  await phone.openAs(demo.staff.jonas);
  await phone.openProject(demo.projects.bathroom.name, t("projects.tabs.tasks"));
  await captureScreen("tasks-tab");
  await phone.tapRow("Revisionsklappe");
  await captureScreen("tasks-form");
  await phone.goBack();
  await phone.goBack();
  await phone.openTab(t("common.tabs.Today"));
  await phone.tapButton(t("tasks.showAll", { total: 4 }));
  await captureScreen("tasks-mine");
});

test("material and costs", async ({ phone, demo, t, captureScreen }) => {
  await phone.openAs(demo.staff.anna);
  await phone.openProject(demo.projects.bathroom.name);
  await phone.getRow(t("dailyReports.title")).scrollIntoViewIfNeeded();
  await captureScreen("costs-card");
  await phone.tapRow(t("costs.soFar"));
  await captureScreen("costs-sheet");
  await phone.tapButton(new RegExp(`^${t("costs.categories.machine")}`));
  await captureScreen("usages-tab");
  await phone.tapButton(t("usages.log"));
  await captureScreen("usages-catalog");
  await phone.tapButton(/^Flexkleber/);
  await phone.fillFields({ [t("usages.quantity")]: "3" });
  await captureScreen("usages-form");
  await phone.openPicker(t("usages.item"));
  await phone.tapButton(t("catalog.freeItem"));
  await phone.getControl("radio", t("usages.kinds.machine")).click();
  await phone.tapButton(t("common.save"));
  await captureScreen("usages-form-free-errors");
});

test("steps and templates", async ({ phone, demo, t, captureScreen }) => {
  await phone.openAs(demo.staff.anna);
  await phone.openProject(demo.projects.bathroom.name, t("projects.tabs.steps"));
  await captureScreen("steps-tab");
  await phone.tapRow("Verlegeplan");
  await captureScreen("steps-edit");
  await phone.restartApp();
  await phone.openTab(t("common.tabs.More"));
  await phone.tapRow(t("more.settings"));
  await phone.tapRow(t("steps.templates.title"));
  await captureScreen("steps-templates");
  await phone.tapRow(t("common.trades.electrical"));
  await captureScreen("steps-template-form");
});

test("empty tabs and long names", async ({ phone, owner, t, captureScreen }) => {
  const { id: projectId, name } = await createProject(owner);
  const usage = { date: "2027-01-05", kind: "material", qty: "123456.5", unit: "m2" };
  const tabs = [
    { tab: "tasks", collection: "tasks", fields: { title: LONG_NAME, due: "2020-01-01" } },
    { tab: "materials", collection: "usages", fields: { ...usage, freeName: LONG_NAME } },
    { tab: "steps", collection: "steps", fields: { title: LONG_NAME } },
  ] as const;
  await phone.openAs(owner);
  await phone.openProject(name);
  await captureScreen("costs-empty");
  for (const { tab, collection, fields } of tabs) {
    await phone.openTab(t(`projects.tabs.${tab}`));
    await captureScreen(`${collection}-empty`);
    await owner.post(`/${collection}`, { projectId, ...fields });
    await phone.getRow(LONG_NAME).waitFor();
    await captureScreen(`${collection}-long-name`);
  }
});
