import { test } from "../support/screenshotFixtures";
import { dragOnCanvas, selectTool, tapCanvas } from "../support/sketching";

test("sketch on a photo", async ({ phone, demo, t, captureScreen }) => {
  await phone.openAs(demo.staff.anna);
  await phone.openProject(demo.projects.bathroom.name, t("projects.tabs.sketches"));
  const preview = phone.getControl("button", t("sketches.open", { name: "Fensterwand" }));
  await preview.locator("img").first().waitFor();
  await captureScreen("sketches-list");
  await preview.click();
  await selectTool(phone, "dimension");
  await captureScreen("sketches-photo");
  await phone.tapButton(t("sketches.zoomIn"));
  await captureScreen("sketches-zoomed");
  await phone.tapButton(t("sketches.details"));
  await captureScreen("sketches-details");
});

test("new sketch on a grid", async ({ phone, demo, t, captureScreen }) => {
  await phone.openAs(demo.staff.anna);
  await phone.openProject(demo.projects.stairwell.name, t("projects.tabs.sketches"));
  await captureScreen("sketches-empty");
  await phone.tapButton(t("sketches.new"));
  await captureScreen("sketches-backgrounds");
  await phone.tapButton(t("sketches.backgrounds.grid"));
  await captureScreen("sketches-blank");
  await selectTool(phone, "rectangle");
  await dragOnCanvas(phone, [0.2, 0.25], [0.8, 0.7]);
  await selectTool(phone, "dimension");
  await dragOnCanvas(phone, [0.2, 0.17], [0.8, 0.18]);
  await phone.fillFields({ [t("sketches.length")]: "4,2" });
  await captureScreen("sketches-length");
  await phone.tapButton(t("common.done"));
  await selectTool(phone, "select");
  await tapCanvas(phone, [0.5, 0.17]);
  await captureScreen("sketches-selection");
});
