import { addDays, getIsoWeek, getWeekStart, toInstant, toLocalDate, toLocalTime } from "./calendar";

it("takes the date of an instant in the given time zone", () => {
  expect(toLocalDate("2026-12-31T23:30:00Z", "Europe/Berlin")).toBe("2027-01-01");
});

it("converts a local time after the change to daylight saving time", () => {
  expect(toInstant("2027-03-28", "03:15", "Europe/Berlin")).toBe("2027-03-28T01:15:00.000Z");
});

it.each([
  ["2027-03-28T00:49:00Z", "01:49"],
  ["2027-03-28T01:15:00Z", "03:15"],
  ["2027-07-01T10:00:00Z", "12:00"],
])("shows %s as %s in Berlin", (instant, expected) => {
  expect(toLocalTime(instant, "Europe/Berlin")).toBe(expected);
});

it("adds calendar days across the change to daylight saving time", () => {
  expect(addDays("2027-03-27", 2)).toBe("2027-03-29");
});

it("starts a week on Monday", () => {
  expect(getWeekStart("2027-01-03")).toBe("2026-12-28");
});

it.each([
  ["2027-01-03", { year: 2026, week: 53 }],
  ["2027-01-04", { year: 2027, week: 1 }],
])("puts %s in ISO week %j", (date, expected) => {
  expect(getIsoWeek(date)).toEqual(expected);
});
