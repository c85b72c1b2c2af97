import { execFileSync } from "node:child_process";

import { SERVER_PYTHON } from "../../dev/scripts/paths";
import type { ApiUser } from "../../dev/seed/apiUser";
import { uploadPhoto } from "../../dev/seed/media";
import { RasterCanvas } from "../../dev/seed/rasterCanvas";
import type { Photo } from "../../types/records";
import { createProject } from "../support/factories";
import { pickFiles, takePhotos } from "../support/files";
import { expect, test } from "../support/fixtures";
import type { Phone } from "../support/phone";

const WRITE_ROTATED_JPEG = `
import sys
from PIL import ExifTags, Image
exif = Image.Exif()
exif[ExifTags.Base.Orientation] = 6
exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (50.0, 6.0, 0.0)}
Image.new("RGB", (int(sys.argv[1]), int(sys.argv[2]))).save(sys.stdout.buffer, "JPEG", exif=exif)
`;

function buildImage(width = 40): File {
  return new RasterCanvas(width, 30, "#B8C7C1").toPngFile("wall.png");
}

async function openPhotosTab(phone: Phone, owner: ApiUser) {
  const project = await createProject(owner);
  await phone.openAs(owner);
  await phone.openProject(project.name, "Photos");
  await expect(phone.getText("No photos yet")).toBeVisible();
  return project;
}

function importPhotos(phone: Phone, files: File[]) {
  return pickFiles(phone, phone.getControl("button", "Choose from library"), files);
}

async function downloadPhoto(owner: ApiUser, photo: Photo): Promise<Buffer> {
  const response = await owner.sendRequest("GET", `/files/${photo.fileRef}`);
  return Buffer.from(await response.arrayBuffer());
}

test("acceptance 8: a photo taken offline is pending, and uploaded once online", async ({
  phone,
  owner,
}) => {
  await openPhotosTab(phone, owner);
  await phone.goOffline();
  await phone.tapButton("Take photo");
  await takePhotos(phone, 1);
  await phone.tapButton("Done");
  await expect(phone.getText("Pending")).toBeVisible();

  await phone.tapButton(/^Photo, /);
  await phone.goOnline();

  await expect(phone.getText("Uploaded")).toBeVisible();
  expect(await owner.listRecords("/photos")).toMatchObject([{ uploadState: "uploaded" }]);
});

for (const { stored, upright } of [
  { stored: [1000, 750], upright: [750, 1000] },
  { stored: [4000, 3000], upright: [1536, 2048] },
]) {
  test(`a rotated ${stored.join("×")} JPEG becomes ${upright.join("×")} without EXIF data`, async ({
    phone,
    owner,
  }) => {
    const jpeg = execFileSync(SERVER_PYTHON, ["-c", WRITE_ROTATED_JPEG, ...stored.map(String)]);
    await openPhotosTab(phone, owner);

    await importPhotos(phone, [new File([jpeg], "IMG_1.jpg", { type: "image/jpeg" })]);
    await phone.tapButton(/^Photo, /);

    const image = phone.getControl("img", /^Photo, /);
    await expect(image).toHaveJSProperty("naturalWidth", upright[0]);
    await expect(image).toHaveJSProperty("naturalHeight", upright[1]);
    await expect(phone.getText("Uploaded")).toBeVisible();
    const [photo] = await owner.listRecords<Photo>("/photos");
    expect((await downloadPhoto(owner, photo)).includes("Exif")).toBe(false);
  });
}

test("a swipe shows the next photo, but pans a zoomed one", async ({ phone, owner, page }) => {
  const { id: projectId } = await openPhotosTab(phone, owner);
  for (const [index, note] of ["Floor", "Ceiling", "Wall"].entries()) {
    await uploadPhoto(owner, buildImage(), {
      projectId,
      note,
      takenAt: `2027-01-04T0${index}:00:00Z`,
    });
  }
  async function swipeLeft() {
    await page.mouse.move(310, 250);
    await page.mouse.down();
    await page.mouse.move(80, 250, { steps: 8 });
    await page.mouse.up();
  }
  await phone.tapRow("Wall");

  await swipeLeft();
  await expect(phone.getText("Photo 2 of 3")).toBeVisible();

  const image = phone.getControl("img", /Ceiling$/);
  await expect.poll(() => image.boundingBox()).toMatchObject({ x: 0 });
  await page.mouse.dblclick(195, 250);
  await expect.poll(() => image.boundingBox()).toMatchObject({ width: 975 });
  await swipeLeft();
  await expect.poll(async () => (await image.boundingBox())?.x).toBeLessThan(-400);
  await expect(phone.getText("Photo 2 of 3")).toBeVisible();
});
