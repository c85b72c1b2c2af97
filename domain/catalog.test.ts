import { getDefaultFormula, isCodeTaken, searchCatalog, sortCatalog } from "./catalog";
import { buildCatalogItem } from "../test/measuringFactories";
import defaultFormulaVectors from "../test/vectors/defaultFormulas.json";

it.each(defaultFormulaVectors)("has a default formula for $name", ({ unit, formula }) => {
  expect(getDefaultFormula(unit)).toBe(formula);
});

it("sorts by name, ignoring case and umlauts", () => {
  const items = ["Zarge", "Ölen", "abkleben"].map((name) => buildCatalogItem({ name }));

  expect(sortCatalog(items).map(({ name }) => name)).toEqual(["abkleben", "Ölen", "Zarge"]);
});

it.each(["tur", "tuer", "aussen", "ma-070"])("finds an item for %s", (query) => {
  const door = buildCatalogItem({ name: "Tür außen lackieren", code: "MA-070" });

  expect(searchCatalog([buildCatalogItem(), door], query)).toEqual([door]);
});

it.each([
  { id: "new", code: "MA-1", expected: true },
  { id: "existing", code: "MA-1", expected: false },
  { id: "new", code: "", expected: false },
])("reports code '$code' as taken for the $id item: $expected", ({ id, code, expected }) => {
  const items = [buildCatalogItem({ id: "existing", code: "MA-1" }), buildCatalogItem()];

  expect(isCodeTaken(items, { id, code })).toBe(expected);
});
