import type { ApiUser } from "../../dev/seed/apiUser";
import { buildTree } from "../../domain/structure";
import type { Measurement, StructureNode } from "../../types/records";
import { createProject } from "../support/factories";
import { expect, test } from "../support/fixtures";
import { chooseItem, createNode, dragRow, toggleRooms } from "../support/measuring";
import type { Phone } from "../support/phone";

const PROJECT_NAME = "Bathroom renovation";
const ROOMS = ["Hall", "Bedroom", "Study"];

async function createSite(owner: ApiUser) {
  const project = await createProject(owner, { name: PROJECT_NAME });
  const rooms = await Promise.all(
    ROOMS.map((label, order) => createNode(owner, project, { label, order })),
  );
  await owner.post("/catalog-items", {
    name: "Paint walls",
    unit: "m2",
    unitPrice: "9.80",
    formula: "2*(l+w)*h",
  });
  return { project, rooms };
}

async function createFreeMeasurement(owner: ApiUser) {
  const { project, rooms } = await createSite(owner);
  await owner.post("/measurements", {
    projectId: project.id,
    nodeId: rooms[0].id,
    freeName: "Skirting",
    unit: "m",
    dims: { l: 12 },
  });
}

async function listQuantities(owner: ApiUser) {
  return (await owner.listRecords<Measurement>("/measurements")).map(({ quantity }) => quantity);
}

async function measureAllRooms(phone: Phone) {
  await phone.tapButton("New measurement");
  await phone.getControl("radio", "Group").click();
  await phone.openPicker("Rooms");
  await toggleRooms(phone, ROOMS);
  await phone.openPicker("Items");
  await chooseItem(phone, "Paint walls");
  await phone.fillFields({ "Length (l)": "3", "Width (w)": "3", "Height (h)": "2.5" });
  await phone.tapButton("Save 3 measurements");
}

test("acceptance 3: the formula l*w gives 14.700 m² for 4.2 by 3.5", async ({ phone, owner }) => {
  await createSite(owner);
  await phone.openAs(owner);
  await phone.openTab("More");
  await phone.tapRow("Catalogue");
  await phone.tapButton("New item");
  await phone.fillFields({ Name: "Lay floor tiles", "Unit price, net": "32,50", Formula: "l*w" });
  await phone.tapButton("Save");
  await expect(phone.getRow("Lay floor tiles")).toContainText("€32.50");
  await phone.goBack();
  await phone.openTab("Projects");

  await phone.openProject(PROJECT_NAME, "Measurements");
  await phone.tapButton("New measurement");
  await phone.selectOption("Room", "Hall");
  await phone.openPicker("Item");
  await chooseItem(phone, "Lay floor tiles");
  await phone.fillFields({ "Length (l)": "4,2", "Width (w)": "3.5" });
  await phone.tapButton("Save measurement");

  await expect(phone.getRow("Lay floor tiles")).toContainText("14.700 m²");
  await expect.poll(() => listQuantities(owner)).toEqual(["14.700"]);
});

test("acceptance 4: editing a group of three rooms changes all three", async ({ phone, owner }) => {
  await createSite(owner);
  await phone.openAs(owner);
  await phone.openProject(PROJECT_NAME, "Measurements");
  await measureAllRooms(phone);
  await expect(phone.getText("30.000 m²")).toHaveCount(3);

  await phone.tapRow("Paint walls");
  await phone.fillFields({ "Height (h)": "3" });
  await phone.tapButton("Save 3 measurements");

  await expect(phone.getText("36.000 m²")).toHaveCount(3);
  await expect.poll(() => listQuantities(owner)).toEqual(["36.000", "36.000", "36.000"]);
});

test("a new company measures offline without rooms or a catalogue", async ({ phone, owner }) => {
  await createProject(owner, { name: PROJECT_NAME });
  await phone.openAs(owner);
  await phone.openProject(PROJECT_NAME, "Measurements");
  await phone.tapButton("New measurement");
  await phone.goOffline();

  await phone.openPicker("Room");
  await phone.getControl("radio", "Kitchen").click();
  await phone.tapButton("Add");
  await phone.openPicker("Item");
  await phone.tapButton("Free item");
  await phone.fillFields({ Name: "Level the screed" });
  await phone.tapButton("Done");
  await phone.fillFields({ "Length (l)": "4", "Width (w)": "3" });
  await phone.tapButton("Save measurement");
  await phone.goOnline();

  await expect.poll(() => listQuantities(owner)).toEqual(["12.000"]);
});

test("a group whose room was deleted meanwhile is corrected without it", async ({
  phone,
  owner,
}) => {
  const { rooms } = await createSite(owner);
  await phone.openAs(owner);
  await phone.openProject(PROJECT_NAME, "Measurements");
  await expect(phone.getText("No measurements yet")).toBeVisible();
  await phone.goOffline();
  await measureAllRooms(phone);
  await owner.delete(`/structure-nodes/${rooms[0].id}`);
  await phone.openTab("Structure");
  await phone.goOnline();
  await expect(phone.getText("Hall")).toBeHidden();

  await phone.tapButton("Review");
  await phone.tapButton("Correct entry");
  await phone.tapButton("Save 2 measurements");

  await expect.poll(() => listQuantities(owner)).toEqual(["30.000", "30.000"]);
});

test("dragging a room by its handle reorders it", async ({ phone, owner }) => {
  await createSite(owner);
  await phone.openAs(owner);
  await phone.openProject(PROJECT_NAME, "Structure");

  await dragRow(phone, "Hall", 110);
  await phone.page.mouse.up();

  await expect
    .poll(async () => buildTree(await owner.listRecords<StructureNode>("/structure-nodes")))
    .toMatchObject([{ label: "Bedroom" }, { label: "Study" }, { label: "Hall" }]);
  await expect(phone.page.getByRole("dialog")).toBeHidden();
});

test("promoting a free item links its measurement to the new item", async ({ phone, owner }) => {
  await createFreeMeasurement(owner);
  await phone.openAs(owner);
  await phone.openProject(PROJECT_NAME, "Measurements");

  await phone.tapButton("Actions for Skirting");
  await phone.tapButton("Add to catalogue");
  await phone.fillFields({ "Unit price, net": "6.40" });
  await phone.tapButton("Save");

  await expect.poll(() => owner.listRecords("/measurements")).toMatchObject([{ freeName: null }]);
  const [{ itemId }] = await owner.listRecords<Measurement>("/measurements");
  expect(await owner.get(`/catalog-items/${itemId}`)).toMatchObject({
    name: "Skirting",
    unit: "m",
  });
});

test("the measurement sheet is saved in Documents", async ({ phone, owner }) => {
  await createFreeMeasurement(owner);
  await phone.openAs(owner);
  await phone.openProject(PROJECT_NAME, "Measurements");

  await phone.tapButton("PDF");

  await expect
    .poll(() => owner.listRecords("/documents"))
    .toMatchObject([
      { name: expect.stringContaining("Measurement sheet"), mime: "application/pdf" },
    ]);
});
