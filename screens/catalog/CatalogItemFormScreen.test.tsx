import { fireEventAsync, screen } from "@testing-library/react-native";

import { CatalogItemFormScreen } from "./CatalogItemFormScreen";
import { fillFields, listQueuedRequests, pressButton, pressControl } from "../../test/interactions";
import { buildCatalogItem, buildMeasurement, SITE } from "../../test/measuringFactories";
import { renderScreen } from "../../test/renderScreen";

const REQUIRED_FIELDS = { Name: "Prime walls", "Unit price, net": "2.60" };

it("shows a live example of a preset", async () => {
  await renderScreen(CatalogItemFormScreen);

  await pressControl("radio", "All walls");

  expect(screen.getByText("Example: 2 × (4 + 3) × 2.5 = 35.000 m²")).toBeOnTheScreen();
});

it.each([
  ["15,38", "15.38"],
  ["1.234,56", "1234.56"],
])("reads the price %s as %s", async (text, unitPrice) => {
  const phone = await renderScreen(CatalogItemFormScreen);

  await fillFields({ ...REQUIRED_FIELDS, "Unit price, net": text });
  await pressButton("Save");

  expect(listQueuedRequests(phone)).toMatchObject([{ body: { unitPrice } }]);
});

it.each([
  [{ Formula: "l*b" }, "“b” is not known. Use l, w, h or n."],
  [{ Formula: "l/0" }, "The formula divides by zero."],
  [{ Code: "MA-1" }, "Another catalogue item has this code."],
])("refuses %j at its field", async (fields, message) => {
  await renderScreen(CatalogItemFormScreen, {
    records: { catalogItems: [buildCatalogItem({ code: "MA-1" })] },
  });

  await fillFields({ ...REQUIRED_FIELDS, ...fields });
  await pressButton("Save");

  expect(screen.getByRole("alert")).toHaveTextContent(message);
});

it("deactivates an item without sending its other fields", async () => {
  const item = buildCatalogItem({ deductionThreshold: "2.500" });
  const phone = await renderScreen(CatalogItemFormScreen, {
    params: { recordId: item.id },
    records: { catalogItems: [item] },
  });

  await fireEventAsync.press(screen.getByText("Active"));
  await pressButton("Save");

  expect(listQueuedRequests(phone)[0].body).toEqual({ active: false });
});

it("links every measurement of a promoted free item", async () => {
  const measurements = [
    buildMeasurement(),
    buildMeasurement(),
    buildMeasurement({ freeName: "Other" }),
  ];
  const promotionSource = {
    collection: "measurements",
    projectId: SITE.id,
    recordId: measurements[0].id,
  };
  const phone = await renderScreen(CatalogItemFormScreen, {
    params: { promotionSource },
    records: { projects: [SITE], measurements },
  });

  await fillFields({ "Unit price, net": "9.80" });
  await pressButton("Save");

  const [{ body: item }, ...links] = listQueuedRequests(phone);
  expect(links).toMatchObject(
    measurements
      .slice(0, 2)
      .map(({ id }) => ({ path: `/measurements/${id}`, body: { itemId: item.id } })),
  );
});
