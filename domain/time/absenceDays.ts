import { isWeekend } from "date-fns/isWeekend";
import { parseISO } from "date-fns/parseISO";

import { clipPeriod, type DateRange, splitRange } from "./periods";

/** Counts the days from Monday to Friday within `range` that at least one absence covers. */
export function countAbsenceDays(absences: readonly DateRange[], range: DateRange): number {
  const dates = absences
    .flatMap(({ start, end }) =>
      splitRange(clipPeriod({ unit: "custom", start, end }, range), "day"),
    )
    .map((day) => day.start)
    .filter((date) => !isWeekend(parseISO(date)));
  return new Set(dates).size;
}
