/** Calendar arithmetic. A date is `YYYY-MM-DD` and is never converted between time zones. */
import { addDays as addDaysToDate } from "date-fns/addDays";
import { getISOWeek } from "date-fns/getISOWeek";
import { getISOWeekYear } from "date-fns/getISOWeekYear";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { startOfISOWeek } from "date-fns/startOfISOWeek";
import { fromZonedTime } from "date-fns-tz/fromZonedTime";
import { toZonedTime } from "date-fns-tz/toZonedTime";

type Instant = string | number | Date;

/** Returns the date that `date` has in the device's time zone. */
export function toIsoDate(date: Date): string {
  return lightFormat(date, "yyyy-MM-dd");
}

export function toLocalDate(instant: Instant, timeZone: string): string {
  return toIsoDate(toZonedTime(new Date(instant), timeZone));
}

/** Returns `HH:mm`. */
export function toLocalTime(instant: Instant, timeZone: string): string {
  return lightFormat(toZonedTime(new Date(instant), timeZone), "HH:mm");
}

/** Returns the instant at which clocks in `timeZone` show `time` (`HH:mm`) on `date`. */
export function toInstant(date: string, time: string, timeZone: string): string {
  return fromZonedTime(`${date}T${time}`, timeZone).toISOString();
}

export function addDays(date: string, dayCount: number): string {
  return toIsoDate(addDaysToDate(parseISO(date), dayCount));
}

/** Returns the Monday of the ISO week that contains `date`. */
export function getWeekStart(date: string): string {
  return toIsoDate(startOfISOWeek(parseISO(date)));
}

export function listWeekDates(weekStart: string): string[] {
  return Array.from({ length: 7 }, (_, dayIndex) => addDays(weekStart, dayIndex));
}

export function getIsoWeek(date: string): { year: number; week: number } {
  return { year: getISOWeekYear(parseISO(date)), week: getISOWeek(parseISO(date)) };
}
