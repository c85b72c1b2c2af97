/** The periods of the time evaluation, and their division into chart bars. */
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { endOfMonth } from "date-fns/endOfMonth";
import { parseISO } from "date-fns/parseISO";

import { addDays, getWeekStart, toIsoDate } from "../calendar";

type CalendarUnit = "day" | "week" | "month" | "year";

/** Both dates are included. */
export type DateRange = { start: string; end: string };
export type Period = DateRange & { unit: CalendarUnit | "custom" };

/** The longest range, in days, that each unit divides into a legible number of bars. */
const BAR_UNITS = [
  { unit: "day", maxDayCount: 7 },
  { unit: "week", maxDayCount: 42 },
  { unit: "month", maxDayCount: 366 },
] as const;

export function getPeriod(unit: CalendarUnit, date: string): Period {
  switch (unit) {
    case "day":
      return { unit, start: date, end: date };
    case "week":
      return { unit, start: getWeekStart(date), end: addDays(getWeekStart(date), 6) };
    case "month":
      return { unit, start: `${date.slice(0, 7)}-01`, end: toIsoDate(endOfMonth(parseISO(date))) };
    case "year":
      return { unit, start: `${date.slice(0, 4)}-01-01`, end: `${date.slice(0, 4)}-12-31` };
  }
}

function countDays({ start, end }: DateRange): number {
  return differenceInCalendarDays(parseISO(end), parseISO(start)) + 1;
}

export function containsDate({ start, end }: DateRange, date: string): boolean {
  return start <= date && date <= end;
}

/** Returns the previous (-1) or the next (1) period of the same unit or length. */
export function shiftPeriod(period: Period, direction: -1 | 1): Period {
  if (period.unit !== "custom") {
    return getPeriod(period.unit, addDays(direction === 1 ? period.end : period.start, direction));
  }
  const dayCount = countDays(period) * direction;
  return { ...period, start: addDays(period.start, dayCount), end: addDays(period.end, dayCount) };
}

/** Returns the part of `period` that lies within `range`. */
export function clipPeriod(period: Period, range: DateRange): Period {
  return {
    unit: period.unit,
    start: period.start < range.start ? range.start : period.start,
    end: period.end > range.end ? range.end : period.end,
  };
}

export function splitRange(range: DateRange, unit: CalendarUnit): Period[] {
  const periods = [];
  let date = range.start;
  while (date <= range.end) {
    const period = clipPeriod(getPeriod(unit, date), range);
    periods.push(period);
    date = addDays(period.end, 1);
  }
  return periods;
}

export function listBarPeriods(range: DateRange): Period[] {
  const barUnit = BAR_UNITS.find(({ maxDayCount }) => countDays(range) <= maxDayCount);
  return splitRange(range, barUnit?.unit ?? "year");
}
