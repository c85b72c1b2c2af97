import { API_URL } from "../support/addresses";
import { createProject, PASSWORD } from "../support/factories";
import { takePhotos } from "../support/files";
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

test("uploads", async ({ phone, page, owner, t, captureScreen }) => {
  const project = await createProject(owner, { name: "Badsanierung" });
  await phone.openAs(owner);
  const heldUploads = [];
  await page.route(`${API_URL}/files`, (route) => heldUploads.push(route));
  await phone.openProject(project.name);
  await phone.tapButton(t("projects.quickActions.photo"));
  await takePhotos(phone, 3);
  await phone.tapButton(t("common.done"));
  await phone.goBack();
  await phone.tapButton(t("sync.button.sending"));

  await phone.getText(t("sync.progress", { position: 1, totalCount: 3 })).waitFor();
  await heldUploads[0].continue();
  await phone.getText(t("sync.progress", { position: 2, totalCount: 3 })).waitFor();
  await captureScreen("sync-sending");

  const json = { code: "file_corrupt", message: "", details: {}, fields: [] };
  await expect.poll(() => heldUploads.length).toBe(2);
  await heldUploads[1].fulfill({ status: 422, json });
  await phone.getText(t("sync.notAccepted")).waitFor();
  await captureScreen("sync-upload-failed");
});

test("first sync", async ({ phone, page, owner, t, captureScreen }) => {
  const heldPulls = [];
  await page.route(`${API_URL}/sync*`, (route) => heldPulls.push(route));
  await page.goto("/");
  await phone.fillFields({
    [t("common.email")]: owner.session.member.email,
    [t("auth.password")]: PASSWORD,
  });
  await phone.tapButton(t("auth.signIn"));
  await phone.getText(t("common.tabs.Projects")).waitFor();
  await captureScreen("sync-first-loading");

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await heldPulls[0].abort();
  await phone.getControl("button", t("common.retry")).waitFor();
  await captureScreen("sync-first-failed");
});

test("unreachable server", async ({ phone, page, demo, t, captureScreen }) => {
  await phone.openAs(demo.staff.anna);
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await phone.restartApp();
  await phone.getText(t("errors.unreachable")).waitFor();
  await captureScreen("sync-server-unreachable");
});
