import { createProject } from "../support/factories";
import { test } from "../support/screenshotFixtures";

test("survey in progress", async ({ phone, demo, t, captureScreen }) => {
  await phone.openAs(demo.staff.anna);
  await phone.openProject(demo.projects.bathroom.name);
  await phone.tapRow(t("survey.title"));
  await captureScreen("survey-list");
  await phone.tapButton(t("survey.protocol.shortTitle"));
  await captureScreen("survey-protocol-choice");
  await phone.tapButton(t("common.close"));
  await phone.tapButton(t("survey.nextRoom"));
  await phone.tapButton(t("survey.saveAndContinue"));
  await captureScreen("survey-form-errors");
  await phone.goBack();
  await phone.tapRow("Feuchteschaden");
  await captureScreen("survey-form");
  await phone.tapButton(t("survey.projectPhotos"));
  await captureScreen("survey-photo-picker");
});

test("empty survey, then closed with long names", async ({ phone, owner, t, captureScreen }) => {
  const { id: projectId, name } = await createProject(owner);
  await phone.openAs(owner);
  await phone.openProject(name);
  await phone.tapRow(t("survey.title"));
  await captureScreen("survey-empty");
  const label = "Hauswirtschaftsraumvorflurerweiterung".repeat(2);
  const node = await owner.post("/structure-nodes", { projectId, label, kind: "room" });
  const finding = { condition: "damaged", notes: label.repeat(3), estimate: "123456789.00" };
  await owner.post("/survey-entries", { projectId, nodeId: node.id, ...finding });
  await owner.patch(`/projects/${projectId}`, { status: "done" });
  await phone.getText(t("projects.readOnly")).waitFor();
  await captureScreen("survey-read-only");
  await phone.tapRow(label);
  await captureScreen("survey-entry-read-only");
});
