import { randomUUID } from "node:crypto";
import { writeFile } from "node:fs/promises";

import type { ApiUser } from "../../dev/seed/apiUser";
import { drawRoom } from "../../dev/seed/demoImages";
import { uploadPhoto } from "../../dev/seed/media";
import { buildMixedShapes, buildVectorJson } from "../../test/sketchFactories";
import { createProject } from "../support/factories";
import { pickFiles } from "../support/files";
import { expect, test } from "../support/fixtures";
import type { Phone } from "../support/phone";
import { dragOnCanvas, getCanvas, selectTool, tapCanvas, toPagePoint } from "../support/sketching";

async function startSketch(phone: Phone, owner: ApiUser) {
  const project = await createProject(owner);
  await phone.openAs(owner);
  await phone.openProject(project.name, "Sketches");
  await phone.tapButton("New sketch");
}

async function waitForUploadedSketch(owner: ApiUser) {
  await expect
    .poll(() => owner.listRecords("/sketches"))
    .toMatchObject([{ uploadState: "uploaded" }]);
  const [sketch] = await owner.listRecords("/sketches");
  return { ...sketch, vector: JSON.parse(sketch.vectorJson) };
}

async function spreadTwoFingers(phone: Phone) {
  const session = await phone.page.context().newCDPSession(phone.page);
  const { x, y } = await toPagePoint(phone, [0.5, 0.5]);
  const sendTouches = (type, offsets) =>
    session.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: offsets.map((offset, id) => ({ id, x: x + offset, y })),
    });
  await sendTouches("touchStart", [-30, 30]);
  for (let offset = 35; offset <= 150; offset += 5) {
    await sendTouches("touchMove", [-offset, offset]);
  }
  await sendTouches("touchEnd", []);
}

test("a sketch drawn offline reopens editable and then arrives", async ({ phone, owner }) => {
  await startSketch(phone, owner);
  await phone.goOffline();
  await phone.tapButton("On a grid");
  await dragOnCanvas(phone, [0.2, 0.7], [0.8, 0.7]);
  await selectTool(phone, "dimension");
  await dragOnCanvas(phone, [0.2, 0.2], [0.8, 0.21]);
  await phone.fillFields({ Length: "4,2" });
  await phone.tapButton("Done");
  await phone.tapButton("Save");

  await phone.tapButton("Open Sketch 1");
  await selectTool(phone, "select");
  await tapCanvas(phone, [0.5, 0.7]);
  await phone.tapButton("Delete");
  await phone.tapButton("Undo");
  await expect(getCanvas(phone, 2)).toBeVisible();
  await phone.tapButton("Redo");
  await tapCanvas(phone, [0.5, 0.2]);
  await phone.tapButton("Edit");
  await phone.fillFields({ Length: "4,25" });
  await phone.tapButton("Done");
  await phone.tapButton("Save");
  await expect(phone.getControl("button", "Open Sketch 1")).toBeVisible();
  await phone.goOnline();

  const { vector } = await waitForUploadedSketch(owner);
  expect(vector.shapes).toMatchObject([{ length: { value: "4.250", unit: "m" } }]);
});

test("a sketch on a library photo gets a PNG in the photo's format", async ({ phone, owner }) => {
  const photo = drawRoom({ palette: "sand", details: ["window"] }).toPngFile("wall.png");
  await startSketch(phone, owner);
  await pickFiles(phone, phone.getRow("On a photo from the library"), [photo]);

  await selectTool(phone, "text");
  await tapCanvas(phone, [0.3, 0.55]);
  await phone.fillFields({ Text: "Damp <b>" });
  await phone.tapButton("Done");
  await phone.tapButton("Zoom in");
  await phone.tapButton("Save");

  const { pngRef } = await waitForUploadedSketch(owner);
  const png = Buffer.from(await (await owner.sendRequest("GET", `/files/${pngRef}`)).arrayBuffer());
  await writeFile(test.info().outputPath("sketch.png"), png);
  expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([1600, 1200]);
});

test("a sketch drawn on a project photo is shared as a PNG", async ({ phone, owner, page }) => {
  const { id: projectId, name } = await createProject(owner);
  const image = drawRoom({ palette: "sand", details: [] }).toPngFile("wall.png");
  const { fileRef } = await uploadPhoto(owner, image, {
    projectId,
    takenAt: "2027-01-04T08:00:00Z",
  });
  await phone.openAs(owner);
  await phone.openProject(name, "Photos");
  await phone.tapButton(/^Photo, /);
  await phone.tapButton("Draw on this");
  await dragOnCanvas(phone, [0.2, 0.5], [0.8, 0.5]);
  await phone.tapButton("Save");
  await expect(phone.getText("“Sketch 1” was saved in Sketches")).toBeVisible();
  await phone.goBack();
  await phone.openTab("Sketches");

  await phone.tapButton("Actions for Sketch 1");
  const [download] = await Promise.all([page.waitForEvent("download"), phone.tapButton("Share")]);

  expect(download.suggestedFilename()).toBe("Sketch 1.png");
  expect(await waitForUploadedSketch(owner)).toMatchObject({ baseFileRef: fileRef });
});

test("a sketch that was edited elsewhere meanwhile is kept as a copy", async ({ phone, owner }) => {
  const { id: projectId, name } = await createProject(owner);
  const buildDrawing = (shapeCount: number) => ({
    vectorJson: buildVectorJson(buildMixedShapes(shapeCount)),
    pngRef: randomUUID(),
  });
  const sketch = await owner.post("/sketches", { projectId, name: "Plan", ...buildDrawing(0) });
  await phone.openAs(owner);
  await phone.openProject(name, "Sketches");
  await phone.tapButton("Open Plan");
  await phone.goOffline();
  await dragOnCanvas(phone, [0.2, 0.3], [0.8, 0.6]);
  await phone.tapButton("Save");
  await owner.patch(`/sketches/${sketch.id}`, buildDrawing(3));

  await phone.goOnline();

  await phone.tapButton("Open Plan (2)");
  await expect(getCanvas(phone, 3)).toBeVisible();
});

test("two fingers zoom the sheet without drawing on it", async ({ phone, owner }) => {
  await startSketch(phone, owner);
  await phone.tapButton("On a grid");

  await spreadTwoFingers(phone);

  await expect(phone.getControl("button", "Show whole sketch")).toBeVisible();
  await expect(getCanvas(phone, 0)).toBeVisible();
});
