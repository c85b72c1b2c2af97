import { getExportRange } from "./exportPeriods";

it.each([
  ["lastMonth", "2027-01-12", "2026-12-01", "2026-12-31"],
  ["lastMonth", "2028-03-31", "2028-02-01", "2028-02-29"],
  ["thisMonth", "2027-05-12", "2027-05-01", "2027-05-12"],
  ["lastYear", "2027-05-12", "2026-01-01", "2026-12-31"],
])("%s on %s runs from %s to %s", (period, today, start, end) => {
  expect(getExportRange(period, today)).toEqual({ start, end });
});
