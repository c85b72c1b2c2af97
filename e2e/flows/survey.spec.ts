import { writeFile } from "node:fs/promises";

import type { ApiUser } from "../../dev/seed/apiUser";
import { drawRoom } from "../../dev/seed/demoImages";
import { RasterCanvas } from "../../dev/seed/rasterCanvas";
import { PRINT_URL } from "../support/addresses";
import { addColleague, createProject } from "../support/factories";
import { expect, test } from "../support/fixtures";
import type { Phone } from "../support/phone";

const FINDING = "Plaster is hollow below the window, and the paint flakes off along the skirting. ";

function createRoom(owner: ApiUser, projectId: string, label: string, order = 0) {
  return owner.post("/structure-nodes", { projectId, label, order, kind: "room" });
}

/** The rooms differ in the length of their notes and in the number of their photos. */
async function createAssessedRooms(owner: ApiUser, projectId: string, roomCount: number) {
  const picture = drawRoom({ palette: "sage", details: ["window", "crack"] });
  const photo = { projectId, fileRef: await owner.uploadFile(picture.toPngFile("room.png")) };
  for (let index = 0; index < roomCount; index += 1) {
    const { id: nodeId } = await createRoom(owner, projectId, `Room ${index + 1}`, index);
    const photos = await Promise.all(
      Array.from({ length: index % 5 }, () =>
        owner.post("/photos", { ...photo, note: "Crack", takenAt: new Date().toISOString() }),
      ),
    );
    await owner.post("/survey-entries", {
      projectId,
      nodeId,
      condition: ["good", "worn", "damaged"][index % 3],
      notes: FINDING.repeat(index % 7),
      photoIds: photos.map(({ id }) => id),
      estimate: `${index * 125}.50`,
    });
  }
}

async function openSurvey(phone: Phone, user: ApiUser) {
  await phone.openAs(user);
  await phone.openProject("Bathroom renovation");
  await phone.tapRow("Survey");
}

test("a survey leads from room to room and on to a quote", async ({ phone, owner }) => {
  const project = await createProject(owner);
  await createRoom(owner, project.id, "Hall", 0);
  await createRoom(owner, project.id, "Kitchen", 1);
  await openSurvey(phone, owner);

  await phone.tapButton("Start survey");
  await phone.getControl("radio", "Worn").click();
  await phone.fillFields({ "Cost estimate, net": "120,50" });
  await phone.tapButton("Save and next room");
  await expect(phone.getControl("heading", "Kitchen")).toBeVisible();
  await phone.getControl("radio", "Damaged").click();
  await phone.fillFields({ "Cost estimate, net": "1000" });
  await phone.tapButton("Save");

  await expect(phone.getText("2 of 2 assessed")).toBeVisible();
  await expect(phone.getText("€1,120.50")).toBeVisible();
  await phone.tapButton("Create quote");
  await expect.poll(() => owner.listRecords("/calcdocs")).toMatchObject([{ net: "1120.50" }]);
});

test("two phones assess one room offline and both notes stay", async ({
  phone,
  secondPhone,
  owner,
}) => {
  const worker = await addColleague(owner);
  const project = await createProject(owner, { memberIds: [worker.memberId] });
  await createRoom(owner, project.id, "Hall");
  for (const [device, user, notes] of [
    [phone, owner, "Crack"],
    [secondPhone, worker, "Mould"],
  ] as const) {
    await openSurvey(device, user);
    await device.goOffline();
    await device.tapButton("Start survey");
    await device.getControl("radio", "Worn").click();
    await device.fillFields({ Notes: notes });
    await device.tapButton("Save");
  }

  await phone.goOnline();
  await secondPhone.goOnline();

  await expect(phone.getText(/Crack Mould|Mould Crack/)).toBeVisible();
  await expect(secondPhone.getText(/Crack Mould|Mould Crack/)).toBeVisible();
});

test("a protocol of 30 rooms has as many pages as it numbers", async ({ phone, owner }) => {
  const project = await createProject(owner);
  const logoRef = await owner.uploadFile(
    new RasterCanvas(300, 100, "#1F66AB").toPngFile("logo.png"),
  );
  await owner.patch("/company", { logoRef, address: "Am Hafen 3", city: "Offenbach" });
  await owner.patch(`/contacts/${project.contactId}`, {
    company: "<b>Müller&Söhne</b>".repeat(10),
  });
  await createAssessedRooms(owner, project.id, 30);
  await openSurvey(phone, owner);

  const printRequest = phone.page.waitForRequest(`${PRINT_URL}/`);
  await phone.tapButton("Create protocol");
  await phone.tapRow("With cost estimates");

  const [, numberedPageCount] = /Page 1 of (\d+)/.exec((await printRequest).postData());
  await expect
    .poll(() => owner.listRecords("/documents"))
    .toMatchObject([{ isOfficeOnly: true, uploadState: "uploaded" }]);
  const [{ fileRef }] = await owner.listRecords("/documents");
  const pdf = Buffer.from(
    await (await owner.sendRequest("GET", `/files/${fileRef}`)).arrayBuffer(),
  );
  await writeFile(test.info().outputPath("protocol.pdf"), pdf);
  expect(pdf.toString("latin1").match(/\/Type \/Page\b/g)).toHaveLength(Number(numberedPageCount));
});
