import { screen } from "@testing-library/react-native";

import { CatalogScreen } from "./CatalogScreen";
import { fillFields } from "../../test/interactions";
import { buildCatalogItem } from "../../test/measuringFactories";
import { renderScreen } from "../../test/renderScreen";

const records = {
  catalogItems: [
    buildCatalogItem({ name: "Hang wallpaper", active: false }),
    buildCatalogItem({ name: "Travel", trade: "" }),
    buildCatalogItem({ name: "Lay tiles", trade: "tiling" }),
    buildCatalogItem({ name: "Paint walls" }),
  ],
};

function listSectionTitles() {
  return screen
    .getAllByRole("heading")
    .slice(1)
    .map((heading) => heading.props.children);
}

it("lists the items by trade, the inactive ones last", async () => {
  await renderScreen(CatalogScreen, { records });

  expect(listSectionTitles()).toEqual(["Painting", "Tiling", "No trade", "Inactive"]);
});

it("shows only the sections that match the search", async () => {
  await renderScreen(CatalogScreen, { records });

  await fillFields({ "Search by name or code": "tiles" });

  expect(listSectionTitles()).toEqual(["Tiling"]);
});

it("offers a worker no way to add or edit an item", async () => {
  await renderScreen(CatalogScreen, { records, role: "worker" });

  expect(screen.getByText("Paint walls")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /New item|Paint walls/ })).toBeNull();
});
