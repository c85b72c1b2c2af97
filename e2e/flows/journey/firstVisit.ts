/** Each step ends on a tab of the project. */
import { ITEM_NAME, PROJECT_NAME } from "./scenario";
import { takePhotos } from "../../support/files";
import { expect } from "../../support/fixtures";
import type { Phone } from "../../support/phone";
import { dragOnCanvas, selectTool } from "../../support/sketching";

const PROSPECT_NAME = "Sabine Hoffmann";
const ROOM_NAME = "Bad";

export async function createProjectForProspect(phone: Phone): Promise<void> {
  const { t } = phone;
  await phone.openTab(t("common.tabs.Contacts"));
  await phone.tapButton(t("contacts.add"));
  await phone.getControl("radio", t("contacts.types.prospect")).click();
  await phone.fillFields({
    [t("common.name")]: PROSPECT_NAME,
    [t("common.address.street")]: "Lindenstraße 14",
    [t("common.address.postalCode")]: "60325",
    [t("common.address.city")]: "Frankfurt am Main",
  });
  await phone.tapButton(t("common.save"));
  await phone.tapRow(PROSPECT_NAME);
  await phone.tapButton(t("projects.new"));
  await phone.fillFields({ [t("projects.name")]: PROJECT_NAME });
  await phone.tapButton(t("common.save"));
  await expect(phone.getControl("heading", PROJECT_NAME)).toBeVisible();
}

export async function addBathroom(phone: Phone): Promise<void> {
  const { t } = phone;
  await phone.openTab(t("projects.tabs.structure"));
  await phone.tapButton(t("structure.add.room"));
  await phone.getControl("radio", ROOM_NAME).click();
  await phone.tapButton(t("common.add"));
  await expect(phone.getControl("button", ROOM_NAME)).toBeVisible();
}

export async function surveyBathroom(phone: Phone): Promise<void> {
  const { t } = phone;
  await phone.openTab(t("projects.tabs.overview"));
  await phone.tapRow(t("survey.title"));
  await phone.tapButton(t("survey.start"));
  await phone.getControl("radio", t("survey.conditions.damaged")).click();
  await phone.fillFields({ [t("common.notes")]: "Fliesen hohl" });
  await phone.tapButton(t("survey.takePhoto"));
  await takePhotos(phone, 1);
  await phone.tapButton(t("common.done"));
  await phone.tapButton(t("common.save"));
  await expect(phone.getRow("Fliesen hohl")).toContainText(t("survey.photoCount", { count: 1 }));
  await phone.goBack();
}

export async function sketchFloorPlan(phone: Phone): Promise<void> {
  const { t } = phone;
  await phone.openTab(t("projects.tabs.sketches"));
  await phone.tapButton(t("sketches.new"));
  await phone.tapButton(t("sketches.backgrounds.grid"));
  await selectTool(phone, "rectangle");
  await dragOnCanvas(phone, [0.2, 0.3], [0.8, 0.7]);
  await phone.tapButton(t("sketches.save"));
  await expect(phone.getRow(t("sketches.defaultName", { number: 1 }))).toBeVisible();
}

export async function measureWalls(phone: Phone): Promise<void> {
  const { t } = phone;
  await phone.openTab(t("projects.tabs.measurements"));
  await phone.tapButton(t("measurements.new"));
  await phone.openPicker(t("measurements.item"));
  await phone.tapRow(ITEM_NAME);
  await phone.fillFields({
    [t("measurements.variables.l")]: "3,2",
    [t("measurements.variables.w")]: "2,4",
    [t("measurements.variables.h")]: "2,5",
  });
  await phone.tapButton(t("measurements.deduction.add"));
  await phone.fillFields({
    [t("measurements.deduction.width")]: "0,885",
    [t("measurements.deduction.height")]: "2,01",
  });
  await phone.tapButton(t("common.done"));
  await phone.tapButton(t("measurements.save", { count: 1 }));
  await expect(phone.getRow(ITEM_NAME)).toContainText("26,221 m²");
}
