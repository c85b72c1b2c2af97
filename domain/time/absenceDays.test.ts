import { countAbsenceDays } from "./absenceDays";

const WEEK = { start: "2027-01-11", end: "2027-01-17" };

it("counts only the weekdays within the range", () => {
  expect(countAbsenceDays([{ start: "2027-01-14", end: "2027-01-22" }], WEEK)).toBe(2);
});

it("counts a day with two absences once", () => {
  expect(countAbsenceDays([WEEK, { start: "2027-01-12", end: "2027-01-13" }], WEEK)).toBe(5);
});

it("ignores an absence outside the range", () => {
  expect(countAbsenceDays([{ start: "2027-01-04", end: "2027-01-08" }], WEEK)).toBe(0);
});
