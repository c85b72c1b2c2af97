/** Working-time hints (ArbZG sections 3 and 4). Mirrors the server's time_evaluation/hints.py. */
import { groupEntriesByDate, sortByStart } from "./days";
import { MINUTE_MS } from "./rules";
import type { Schemas, TimeEntry } from "../../types/records";
import { sumBy } from "../../utils/collections";

export type WorkingTimeHint = Schemas["WorkingTimeHint"];

const MAX_DAILY_MINUTES = 10 * 60;
const BREAK_REQUIREMENTS = [
  { aboveMinutes: 6 * 60, requiredMinutes: 30 },
  { aboveMinutes: 9 * 60, requiredMinutes: 45 },
];
/** A shorter gap between two entries does not count as a break. */
const MIN_BREAK_GAP_MS = 15 * MINUTE_MS;

function sumWholeMinutes(durationsMs: readonly number[]): number {
  return Math.floor(sumBy(durationsMs, (durationMs) => durationMs) / MINUTE_MS);
}

function listDayHintKinds(entries: readonly TimeEntry[]): WorkingTimeHint["kind"][] {
  const intervals = sortByStart(entries).flatMap(({ start, end, breakMin }) =>
    end ? [{ startMs: Date.parse(start), endMs: Date.parse(end), breakMin }] : [],
  );
  const gapsMs = intervals.map(
    ({ endMs }, index) => (intervals[index + 1]?.startMs ?? endMs) - endMs,
  );
  const gapMinutes = sumWholeMinutes(gapsMs.filter((gapMs) => gapMs >= MIN_BREAK_GAP_MS));
  const breakMinutes = sumBy(intervals, (interval) => interval.breakMin);
  const workedMinutes =
    sumWholeMinutes(intervals.map(({ startMs, endMs }) => endMs - startMs)) - breakMinutes;

  const kinds: WorkingTimeHint["kind"][] = [];
  const isBreakTooShort = BREAK_REQUIREMENTS.some(
    ({ aboveMinutes, requiredMinutes }) =>
      workedMinutes > aboveMinutes && breakMinutes + gapMinutes < requiredMinutes,
  );
  if (isBreakTooShort) {
    kinds.push("break_too_short");
  }
  if (workedMinutes > MAX_DAILY_MINUTES) {
    kinds.push("day_too_long");
  }
  return kinds;
}

/** `entries` are those of one member, across all projects. A running timer does not count. */
export function listWorkingTimeHints(
  entries: readonly TimeEntry[],
  timeZone: string,
): WorkingTimeHint[] {
  return [...groupEntriesByDate(entries, timeZone)].flatMap(([date, dayEntries]) =>
    listDayHintKinds(dayEntries).map((kind) => ({ date, kind })),
  );
}
