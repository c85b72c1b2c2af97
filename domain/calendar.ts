/** Calendar arithmetic. A date is `YYYY-MM-DD` and is never converted between time zones. */
import { addDays as addDaysToDate } from "date-fns/addDays";
import { getISOWeek } from "date-fns/getISOWeek";
import { getISOWeekYear } from "date-fns/getISOWeekYear";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { startOfISOWeek } from "date-fns/startOfISOWeek";
import { formatInTimeZone } from "date-fns-tz/formatInTimeZone";
import { fromZonedTime } from "date-fns-tz/fromZonedTime";

type Instant = string | number | Date;

const DAY_MS = 86_400_000;
/** A lookup through Intl is too slow to repeat for each of thousands of records. */
const dayStartOffsets = new Map<string, number>();

/** Returns the date that `date` has in the device's time zone. */
export function toIsoDate(date: Date): string {
  return lightFormat(date, "yyyy-MM-dd");
}

function lookUpOffsetMs(instantMs: number, timeZone: string): number {
  const wallClock = formatInTimeZone(instantMs, timeZone, "yyyy-MM-dd'T'HH:mm:ss.SSS'Z'");
  return Date.parse(wallClock) - instantMs;
}

function getDayStartOffsetMs(dayIndex: number, timeZone: string): number {
  const key = `${timeZone} ${dayIndex}`;
  const offsetMs = dayStartOffsets.get(key) ?? lookUpOffsetMs(dayIndex * DAY_MS, timeZone);
  dayStartOffsets.set(key, offsetMs);
  return offsetMs;
}

/** Returns what clocks in `timeZone` show, in the form of an ISO timestamp. */
function toWallClock(instant: Instant, timeZone: string): string {
  const instantMs = new Date(instant).getTime();
  const dayIndex = Math.floor(instantMs / DAY_MS);
  const dayStartOffsetMs = getDayStartOffsetMs(dayIndex, timeZone);
  const hasTransition = dayStartOffsetMs !== getDayStartOffsetMs(dayIndex + 1, timeZone);
  const offsetMs = hasTransition ? lookUpOffsetMs(instantMs, timeZone) : dayStartOffsetMs;
  return new Date(instantMs + offsetMs).toISOString();
}

export function toLocalDate(instant: Instant, timeZone: string): string {
  return toWallClock(instant, timeZone).slice(0, 10);
}

/** Returns `HH:mm`. */
export function toLocalTime(instant: Instant, timeZone: string): string {
  return toWallClock(instant, timeZone).slice(11, 16);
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
