import { createProject } from "../support/factories";
import { chooseItem, createNode, dragRow, toggleRooms } from "../support/measuring";
import { test } from "../support/screenshotFixtures";

const UNBROKEN_NAME = "Wärmedämmverbundsystem".repeat(9);

test("catalogue", async ({ phone, demo, t, captureScreen }) => {
  await phone.openAs(demo.staff.anna);
  await phone.openTab(t("common.tabs.More"));
  await phone.tapRow(t("more.catalog"));
  await captureScreen("catalog-list");
  await phone.tapRow("Wandfliesen verlegen");
  await captureScreen("catalog-form");
  await phone.fillFields({ [t("catalog.formula.label")]: "2*(l+b)*h" });
  await phone.tapButton(t("common.save"));
  await captureScreen("catalog-form-error");
});

test("structure", async ({ phone, demo, t, captureScreen }) => {
  await phone.openAs(demo.staff.jonas);
  await phone.openProject("Badsanierung", t("projects.tabs.structure"));
  await phone.tapButton(t("structure.collapse", { label: "Keller" }));
  await captureScreen("structure-tree");
  await phone.tapButton("Obergeschoss");
  await captureScreen("structure-menu");
  await phone.tapButton(t("common.delete"));
  await captureScreen("structure-delete");
  await phone.tapButton(t("common.cancel"));
  await phone.tapButton(t("structure.add.room"));
  await captureScreen("structure-add");
  await phone.tapButton(t("common.close"));
  await dragRow(phone, "Bad", 70);
  await captureScreen("structure-drag");
});

test("measurements", async ({ phone, demo, t, captureScreen }) => {
  await phone.openAs(demo.staff.anna);
  await phone.openProject("Treppenhaus streichen", t("projects.tabs.measurements"));
  await captureScreen("measurements-by-room");
  await phone.getControl("radio", t("measurements.groupings.item")).click();
  await captureScreen("measurements-by-item");
  await phone.tapRow(t("measurements.actions", { title: "1. OG › Podest 1" }));
  await captureScreen("measurements-menu");
  await phone.tapButton(t("measurements.edit.group"));
  await captureScreen("measurement-edit-group");
  await phone.getControl("checkbox", "Wände streichen, zweifach").scrollIntoViewIfNeeded();
  await captureScreen("measurement-deductions");
  await phone.tapRow("Wohnungstür");
  await captureScreen("measurement-deduction-sheet");
});

test("new group measurement", async ({ phone, demo, t, captureScreen }) => {
  await phone.openAs(demo.staff.jonas);
  await phone.openProject("Badsanierung", t("projects.tabs.measurements"));
  await phone.tapButton(t("measurements.new"));
  await captureScreen("measurement-new");
  await phone.getControl("radio", t("measurements.modes.group")).click();
  await phone.openPicker(t("measurements.rooms"));
  await toggleRooms(phone, ["› Bad", "Schlafzimmer", "Arbeitszimmer"]);
  await phone.openPicker(t("measurements.items"));
  await captureScreen("measurement-item-picker");
  await chooseItem(phone, "Wände streichen");
  await captureScreen("measurement-last-dimensions");
  await phone.tapButton(t("measurements.useLastDimensions"));
  await phone.getField(t("measurements.variables.h")).focus();
  await captureScreen("measurement-group");
});

test("measuring in a new company", async ({ phone, owner, t, captureScreen }) => {
  const project = await createProject(owner);
  await phone.openAs(owner);
  await phone.openTab(t("common.tabs.More"));
  await phone.tapRow(t("more.catalog"));
  await captureScreen("catalog-empty");
  await phone.goBack();
  await phone.openTab(t("common.tabs.Projects"));
  await phone.openProject(project.name, t("projects.tabs.structure"));
  await captureScreen("structure-empty");
  await phone.openTab(t("projects.tabs.measurements"));
  await captureScreen("measurements-empty");
  await phone.tapButton(t("measurements.new"));
  await phone.openPicker(t("measurements.item"));
  await phone.tapButton(t("catalog.freeItem"));
  await phone.fillFields({ [t("common.name")]: "Estrich ausgleichen" });
  await captureScreen("measurement-free-item");
  await phone.tapButton(t("common.done"));
  await phone.tapButton(t("measurements.save", { count: 1 }));
  await captureScreen("measurement-errors");
});

test("long names in a deep structure", async ({ phone, owner, t, captureScreen }) => {
  const project = await createProject(owner);
  let node = await createNode(owner, project, { label: UNBROKEN_NAME, kind: "building" });
  const measurement = { projectId: project.id, nodeId: node.id, unit: "m", dims: { l: 12345.6 } };
  await owner.post("/measurements", { ...measurement, freeName: UNBROKEN_NAME });
  for (let level = 2; level <= 10; level += 1) {
    node = await createNode(owner, project, { label: `Bauabschnitt ${level}`, parentId: node.id });
  }
  await phone.openAs(owner);
  await phone.openProject(project.name, t("projects.tabs.structure"));
  await captureScreen("structure-long-names");
  await phone.openTab(t("projects.tabs.measurements"));
  await captureScreen("measurements-long-names");
  await owner.patch(`/projects/${project.id}`, { status: "done" });
  await phone.getText(t("projects.readOnly")).waitFor();
  await captureScreen("measurements-read-only");
});
