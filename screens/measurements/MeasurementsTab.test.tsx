import { screen } from "@testing-library/react-native";

import { MeasurementsTab } from "./MeasurementsTab";
import { listQueuedRequests, pressButton, pressControl } from "../../test/interactions";
import { buildMeasurement, buildNode, SITE } from "../../test/measuringFactories";
import { renderScreen } from "../../test/renderScreen";

function renderTab(measurements, role = "owner") {
  const records = {
    projects: [SITE],
    structureNodes: [buildNode({ id: "bathroom" })],
    measurements,
  };
  return renderScreen(MeasurementsTab, { params: { projectId: SITE.id }, records, role });
}

it("shows the arithmetic of a measurement", async () => {
  await renderTab([buildMeasurement()]);

  expect(screen.getByText("2 × (3 + 3) × 2.5")).toBeOnTheScreen();
});

it("sums the measurements of an item", async () => {
  await renderTab([buildMeasurement(), buildMeasurement()]);

  await pressControl("radio", "By item");

  expect(screen.getByText("60.000 m²")).toBeOnTheScreen();
});

it("detaches a measurement from its group", async () => {
  const phone = await renderTab([buildMeasurement({ groupId: "group" })]);

  await pressButton("Actions for Walls");
  await pressButton(/^Detach from group/);

  expect(listQueuedRequests(phone)[0].body).toEqual({ groupId: null });
});

it.each([
  ["office", 1],
  ["worker", 0],
])("offers promotion by role: %s", async (role, expectedCount) => {
  await renderTab([buildMeasurement()], role);

  await pressButton("Actions for Walls");

  expect(screen.queryAllByText("Add to catalogue")).toHaveLength(expectedCount);
});
