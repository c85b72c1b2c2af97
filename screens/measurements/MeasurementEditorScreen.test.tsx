import { screen } from "@testing-library/react-native";

import { MeasurementEditorScreen } from "./MeasurementEditorScreen";
import { fillFields, listQueuedRequests, pressButton, pressControl } from "../../test/interactions";
import { buildCatalogItem, buildMeasurement, buildNode, SITE } from "../../test/measuringFactories";
import { renderScreen } from "../../test/renderScreen";

const HALL = buildNode({ label: "Hall" });
const MEASUREMENT = buildMeasurement({ deductionThreshold: "2.500" });

function renderEditor(params = { recordId: MEASUREMENT.id }) {
  return renderScreen(MeasurementEditorScreen, {
    params: { projectId: SITE.id, ...params },
    records: {
      projects: [SITE],
      structureNodes: [buildNode({ id: "bathroom" }), HALL],
      catalogItems: [
        buildCatalogItem(),
        buildCatalogItem({ name: "Paint ceiling", active: false }),
      ],
      measurements: [MEASUREMENT],
    },
  });
}

async function deductOpening(width, height) {
  await pressButton("Deduct a window or door");
  await fillFields({ Width: width, Height: height });
  await pressButton("Done");
}

it("asks for a room and an item", async () => {
  await renderEditor({});

  await pressButton("Save measurement");

  expect(screen.getAllByText("Please choose one.")).toHaveLength(2);
});

it("offers only active items", async () => {
  await renderEditor({});

  await pressButton("Item: Choose");

  expect(screen.getByText(/^Paint/)).toHaveTextContent("Paint walls");
});

it("fills in the room's last dimensions on request", async () => {
  await renderEditor({ nodeId: "bathroom" });
  await pressButton("Item: Choose");
  await pressButton(/^Paint walls/);

  await pressButton("Use again");

  expect(screen.getByText("30.000 m²")).toBeOnTheScreen();
});

it("repeats a free item of the project with its formula", async () => {
  await renderEditor({ nodeId: HALL.id });
  await pressButton("Item: Choose");
  await pressButton("Free item");

  await pressControl("radio", MEASUREMENT.freeName);
  await pressButton("Done");

  expect(screen.getByRole("button", { name: /^Walls/ })).toHaveTextContent(/2 × \(l \+ w\) × h/);
});

it("updates the result while a dimension is typed with a decimal comma", async () => {
  await renderEditor();

  await fillFields({ "Length (l)": "4,2" });

  expect(screen.getByText("36.000 m²")).toBeOnTheScreen();
});

it("refuses a dimension of 0 at its field", async () => {
  await renderEditor();

  await fillFields({ "Height (h)": "0" });
  await pressButton("Save measurement");

  expect(screen.getByRole("alert")).toHaveTextContent("This must be greater than 0.");
});

it("deducts only the opening above the threshold", async () => {
  await renderEditor();

  await deductOpening("1.25", "2");
  await deductOpening("1.5", "2");

  expect(screen.getByText("27.000 m²")).toBeOnTheScreen();
});

it("does not save deductions that exceed the area", async () => {
  const phone = await renderEditor();
  await deductOpening("10", "4");

  await pressButton("Save measurement");

  expect(screen.getByText("The quantity must be greater than 0.")).toBeOnTheScreen();
  expect(listQueuedRequests(phone)).toEqual([]);
});

it("sends only the room when a measurement moves to another", async () => {
  const phone = await renderEditor();

  await pressButton("Room: Bathroom");
  await pressControl("radio", "Hall");
  await pressButton("Save measurement");

  expect(listQueuedRequests(phone)).toEqual([
    { method: "PATCH", path: `/measurements/${MEASUREMENT.id}`, body: { nodeId: HALL.id } },
  ]);
});
