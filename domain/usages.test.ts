import { buildUsageUpdate, deriveHours, listNameSuggestions, listRecentItemIds } from "./usages";
import { buildAssignment } from "../test/planningFactories";
import { buildUsage } from "../test/siteWorkFactories";
import vectors from "../test/vectors/usageHours.json";

it.each(vectors)("derives the hours of $name", ({ usage, expectedHours }) => {
  expect(deriveHours(usage)).toBe(expectedHours);
});

it("lists each used catalogue item once, the latest first", () => {
  const usages = [
    buildUsage({ itemId: "primer", date: "2027-01-04" }),
    buildUsage({ itemId: "paint", date: "2027-01-05" }),
    buildUsage({ itemId: "primer", date: "2027-01-06" }),
    buildUsage({ itemId: null, date: "2027-01-07" }),
  ];

  expect(listRecentItemIds(usages)).toEqual(["primer", "paint"]);
});

it("suggests each logged or reserved name of a kind once, the latest first", () => {
  const assignments = [
    buildAssignment({ materialName: "Primer", unit: "l" }),
    buildAssignment({ machineName: "Lift" }),
  ];

  expect(listNameSuggestions("material", [buildUsage(), buildUsage()], assignments)).toEqual([
    { name: "Primer", unit: "l" },
    { name: "Tile adhesive", unit: "kg" },
  ]);
});

it("sends the unchanged price together with a changed unit", () => {
  const usage = buildUsage({ unitPrice: "2.00" });

  const { request } = buildUsageUpdate(usage, { ...usage, unit: "l" });

  expect(request.body).toEqual({ unit: "l", unitPrice: "2.00" });
});

it("sends no price from a phone that has none", () => {
  const usage = buildUsage({ unitPrice: null });

  expect(buildUsageUpdate(usage, { ...usage, unit: "l" }).request.body).toEqual({ unit: "l" });
});
