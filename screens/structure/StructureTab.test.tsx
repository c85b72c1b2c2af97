import { screen } from "@testing-library/react-native";

import { StructureTab } from "./StructureTab";
import { buildRecord } from "../../test/factories";
import { fillFields, listQueuedRequests, pressButton, pressControl } from "../../test/interactions";
import { buildMeasurement, buildNode, SITE } from "../../test/measuringFactories";
import { renderScreen } from "../../test/renderScreen";

const FLOOR = buildNode({ label: "First floor", kind: "floor" });
const SAUNA = buildNode({ label: "Sauna", parentId: FLOOR.id });
const PANTRY = buildNode({ label: "Pantry", parentId: FLOOR.id, order: 1 });

function renderTab(project = SITE) {
  const inSauna = { projectId: SITE.id, nodeId: SAUNA.id };
  return renderScreen(StructureTab, {
    params: { projectId: SITE.id },
    records: {
      projects: [project],
      structureNodes: [FLOOR, SAUNA, PANTRY],
      measurements: [buildMeasurement(inSauna)],
      surveyEntries: [buildRecord({ ...inSauna, condition: "damaged" })],
      photos: [buildRecord(inSauna)],
    },
  });
}

it("shows a room's surveyed condition", async () => {
  await renderTab();

  expect(screen.getByRole("button", { name: /^Sauna/ })).toHaveTextContent(/Damaged/);
});

it("counts the rooms of a collapsed floor", async () => {
  await renderTab();

  await pressButton("Collapse First floor");

  expect(screen.getByText("2 rooms")).toBeOnTheScreen();
});

it("adds several rooms in a row at the end of the last floor", async () => {
  const phone = await renderTab();

  await pressButton("Add room");
  await pressControl("radio", "Kitchen");
  await pressButton("Add and enter another");
  await fillFields({ Name: "Library" });
  await pressButton("Add");

  expect(listQueuedRequests(phone)).toMatchObject([
    { body: { label: "Kitchen", parentId: FLOOR.id, order: 2 } },
    { body: { label: "Library", parentId: FLOOR.id, order: 3 } },
  ]);
});

it("renames a room", async () => {
  const phone = await renderTab();

  await pressButton("Pantry");
  await pressButton("Rename");
  await fillFields({ Name: "Larder" });
  await pressButton("Save");

  expect(listQueuedRequests(phone)[0].body).toEqual({ label: "Larder" });
});

it("reorders by tapping the handle", async () => {
  const phone = await renderTab();

  await pressButton("Reorder Pantry");
  await pressButton("Move up");

  expect(listQueuedRequests(phone)[0].body.nodeIds).toEqual([PANTRY.id, SAUNA.id]);
});

it("moves a room to the end of the top level", async () => {
  const phone = await renderTab();

  await pressButton("Pantry");
  await pressButton("Move to");
  await pressControl("radio", "Top level");

  expect(listQueuedRequests(phone)[0].body).toEqual({ parentId: null, order: 1 });
});

it("counts what a floor holds before deleting it", async () => {
  await renderTab();

  await pressButton("First floor");
  await pressButton("Delete");

  expect(screen.getByText(/^Also deleted/)).toHaveTextContent(
    "Also deleted: 2 rooms or floors inside, 1 measurement, 1 survey entry. Kept without a room: 1 photo. This can't be undone.",
  );
});

it("offers no changes in a closed project", async () => {
  await renderTab({ ...SITE, status: "done" });

  expect(screen.getByRole("button")).toHaveAccessibleName("Collapse First floor");
});
