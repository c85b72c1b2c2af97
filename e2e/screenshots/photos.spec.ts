import { randomUUID } from "node:crypto";

import { createProject } from "../support/factories";
import { takePhotos } from "../support/files";
import type { Phone } from "../support/phone";
import { expect, test } from "../support/screenshotFixtures";

async function waitForThumbnails({ page, t }: Phone) {
  const tiles = page.getByRole("button", { name: `${t("photos.photo")},` });
  await expect(tiles.first()).toBeVisible();
  await expect(tiles.filter({ hasNot: page.locator("img") })).toHaveCount(0);
}

test("photo grid and viewer", async ({ phone, demo, t, captureScreen }) => {
  await phone.openAs(demo.staff.jonas);
  await phone.openProject(demo.projects.bathroom.name, t("projects.tabs.photos"));
  await waitForThumbnails(phone);
  await captureScreen("photos-grid");
  await phone.tapButton(t("photos.select"));
  await phone.page.getByRole("checkbox").first().click();
  await captureScreen("photos-selection");
  await phone.tapButton(t("photos.endSelection"));
  await phone.tapRow("Abdichtung");
  await captureScreen("photos-viewer");
  await phone.tapButton(t("common.edit"));
  await captureScreen("photos-form");
});

test("camera offline", async ({ phone, demo, t, captureScreen }) => {
  await phone.openAs(demo.staff.jonas);
  await phone.openProject(demo.projects.bathroom.name, t("projects.tabs.photos"));
  await waitForThumbnails(phone);
  await phone.goOffline();
  await phone.tapButton(t("photos.take"));
  await takePhotos(phone, 2);
  await captureScreen("photos-camera");
  await phone.tapButton(t("common.done"));
  await captureScreen("photos-offline");
});

test("no photos and no camera access", async ({ phone, owner, context, t, captureScreen }) => {
  const project = await createProject(owner);
  await context.clearPermissions();
  await context.grantPermissions(["local-network-access"]);
  await phone.openAs(owner);
  await phone.openProject(project.name, t("projects.tabs.photos"));
  await captureScreen("photos-empty");
  await phone.tapButton(t("photos.take"));
  await expect(phone.getText(t("photos.camera.denied.title"))).toBeVisible();
  await captureScreen("photos-camera-denied");
});

test("failed and awaited uploads", async ({ phone, owner, page, t, captureScreen }) => {
  const { id: projectId, name } = await createProject(owner);
  const note = "Wärmedämmverbundsystemfassadeninstandsetzung an der Nordseite. ".repeat(4);
  await owner.post("/photos", { projectId, note, fileRef: randomUUID(), takenAt: new Date() });
  const json = { code: "file_corrupt", message: "", details: {}, fields: [] };
  await page.route("**/files", (route) => route.fulfill({ status: 422, json }));
  await phone.openAs(owner);
  await phone.openProject(name, t("projects.tabs.photos"));
  await phone.tapButton(t("photos.take"));
  await takePhotos(phone, 1);
  await phone.tapButton(t("common.done"));
  await captureScreen("photos-failed");
  await phone.tapRow("Nordseite");
  await captureScreen("photos-awaiting-upload");
});
