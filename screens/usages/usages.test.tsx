import { screen } from "@testing-library/react-native";

import { MaterialsTab } from "./MaterialsTab";
import { UsageFormScreen } from "./UsageFormScreen";
import { buildRecord } from "../../test/factories";
import { fillFields, listQueuedRequests, pressButton, pressControl } from "../../test/interactions";
import { renderScreen } from "../../test/renderScreen";
import { buildUsage, SITE } from "../../test/siteWorkFactories";

const params = { projectId: SITE.id };
const projects = [SITE];

it("logs the hours of a catalogue machine", async () => {
  const fields = { name: "Tile cutter", kind: "machine", unit: "h", unitPrice: null };
  const item = buildRecord({ ...fields, code: "", trade: "", formula: "n", active: true });
  const records = { projects, catalogItems: [item] };
  const phone = await renderScreen(UsageFormScreen, { params, records, role: "worker" });

  await pressButton(/Tile cutter/);
  await fillFields({ "Hours in use": "2,5" });
  await pressButton("Save");

  expect(listQueuedRequests(phone)).toMatchObject([
    { body: { itemId: item.id, kind: "machine", qty: "2.500", hours: 2.5, unitPrice: null } },
  ]);
});

it("takes name and unit from a suggestion", async () => {
  const records = { projects, usages: [buildUsage()] };
  const phone = await renderScreen(UsageFormScreen, { params, records });

  await pressControl("radio", "Tile adhesive");
  await fillFields({ Quantity: "25" });
  await pressButton("Save");

  expect(listQueuedRequests(phone)).toMatchObject([
    { body: { freeName: "Tile adhesive", unit: "kg" } },
  ]);
});

it("marks a missing name and a zero quantity together", async () => {
  await renderScreen(UsageFormScreen, { params, records: { projects } });

  await fillFields({ Quantity: "0" });
  await pressButton("Save");

  expect(screen.getByText("Please fill this in.")).toBeVisible();
  expect(screen.getByText("This must be greater than 0.")).toBeVisible();
});

it("shows a worker neither the price field nor the promotion", async () => {
  await renderScreen(UsageFormScreen, { params, records: { projects }, role: "worker" });

  expect(screen.queryByText(/Price per|Add to catalogue/)).toBeNull();
});

it("sends only the price when the office prices a free item", async () => {
  const usage = buildUsage();
  const phone = await renderScreen(UsageFormScreen, {
    params: { ...params, recordId: usage.id },
    records: { projects, usages: [usage] },
    role: "office",
  });

  await fillFields({ "Price per kg, net": "1,25" });
  await pressButton("Save");

  expect(listQueuedRequests(phone).map(({ body }) => body)).toEqual([{ unitPrice: "1.25" }]);
});

it("shows the office which usage has no price", async () => {
  await renderScreen(MaterialsTab, { params, records: { projects, usages: [buildUsage()] } });

  expect(screen.getByRole("button", { name: /Tile adhesive/ })).toHaveTextContent(/No price/);
});

it("shows a worker no costs", async () => {
  const records = { projects, usages: [buildUsage()] };

  await renderScreen(MaterialsTab, { params, records, role: "worker" });

  expect(screen.getByText("50 kg")).toBeOnTheScreen();
  expect(screen.queryByText(/€|price/)).toBeNull();
});
