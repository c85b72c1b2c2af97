import { createProject } from "../support/factories";
import { expect, test } from "../support/screenshotFixtures";

test("sync states", async ({ phone, owner, t, captureScreen }) => {
  const project = await createProject(owner, { name: "Badsanierung" });
  await phone.openAs(owner);
  await phone.tapButton(t("sync.button.synced"));
  await captureScreen("sync-up-to-date");
  await phone.goBack();

  await phone.goOffline();
  await phone.openProject(project.name);
  await phone.chooseMenuAction(t("projects.edit"));
  await phone.fillFields({ [t("projects.name")]: "Badsanierung Obergeschoss" });
  await phone.tapButton(t("common.save"));
  await expect(phone.getText(t("projects.tabs.overview"))).toBeVisible();
  await phone.goBack();
  await phone.tapButton(t("sync.button.offline"));
  await captureScreen("sync-waiting");

  await owner.patch(`/projects/${project.id}`, { status: "done" });
  await phone.goOnline();
  await expect(phone.getText(t("sync.notAccepted"))).toBeVisible();
  await captureScreen("sync-not-accepted");
});
