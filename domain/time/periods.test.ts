import { getPeriod, listBarPeriods, shiftPeriod, splitRange } from "./periods";

it.each([
  ["week", "2027-01-03", 1, "2027-01-04", "2027-01-10"],
  ["week", "2027-01-04", -1, "2026-12-28", "2027-01-03"],
  ["month", "2028-03-31", -1, "2028-02-01", "2028-02-29"],
  ["year", "2026-06-15", 1, "2027-01-01", "2027-12-31"],
])("shifts the %s of %s by %i", (unit, date, direction, start, end) => {
  expect(shiftPeriod(getPeriod(unit, date), direction)).toEqual({ unit, start, end });
});

it("shifts a custom period by its own length", () => {
  const period = { unit: "custom", start: "2027-01-01", end: "2027-01-10" };

  expect(shiftPeriod(period, 1)).toEqual({
    unit: "custom",
    start: "2027-01-11",
    end: "2027-01-20",
  });
});

it("clips the first and the last week to the range", () => {
  const weeks = splitRange({ start: "2027-01-01", end: "2027-01-12" }, "week");

  expect(weeks.map(({ start, end }) => [start, end])).toEqual([
    ["2027-01-01", "2027-01-03"],
    ["2027-01-04", "2027-01-10"],
    ["2027-01-11", "2027-01-12"],
  ]);
});

it.each([
  ["2027-01-07", 7, "day"],
  ["2027-01-31", 5, "week"],
  ["2027-12-31", 12, "month"],
  ["2029-06-30", 3, "year"],
])("charts 2027-01-01 to %s in %i bars of a %s", (end, barCount, unit) => {
  const units = listBarPeriods({ start: "2027-01-01", end }).map((period) => period.unit);

  expect(units).toEqual(Array(barCount).fill(unit));
});
