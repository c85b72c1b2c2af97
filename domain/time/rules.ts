/** Rules for a single entry. Mirrors the server's time_entries/rules.py. */
import { sortByStart } from "./days";
import type { TimeEntry } from "../../types/records";

export const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const MAX_UNCONFIRMED_DURATION_MS = 14 * HOUR_MS;
const REMINDER_DURATION_MS = 10 * HOUR_MS;

export const TIME_ENTRY_KINDS = ["work", "travel"] as const;

type Interval = Pick<TimeEntry, "start" | "end">;
type Timing = Interval & Pick<TimeEntry, "breakMin" | "breakStartedAt">;

export type EntryProblem =
  | { code: "start_in_future" | "end_before_start" | "break_too_long" }
  | { code: "time_entry_overlap"; entry: TimeEntry };

/** A running timer occupies the time from its start until now. */
function getEndMs({ end }: Interval, nowMs: number): number {
  return end ? Date.parse(end) : nowMs;
}

export function findEntryProblem(
  entry: Timing,
  otherEntries: readonly TimeEntry[],
  nowMs: number,
): EntryProblem | undefined {
  const startMs = Date.parse(entry.start);
  const endMs = getEndMs(entry, nowMs);
  if (endMs <= startMs) {
    return { code: entry.end ? "end_before_start" : "start_in_future" };
  }
  if (entry.breakMin * MINUTE_MS >= endMs - startMs) {
    return { code: "break_too_long" };
  }
  const [overlappedEntry] = sortByStart(
    otherEntries.filter(
      (other) =>
        Math.max(startMs, Date.parse(other.start)) < Math.min(endMs, getEndMs(other, nowMs)),
    ),
  );
  return overlappedEntry && { code: "time_entry_overlap", entry: overlappedEntry };
}

export function findEntryAt(
  entries: readonly TimeEntry[],
  instantMs: number,
): TimeEntry | undefined {
  return entries.find(
    ({ start, end }) =>
      end !== null && Date.parse(start) <= instantMs && instantMs < Date.parse(end),
  );
}

export function isLongEntry({ start, end }: Interval): boolean {
  return end !== null && Date.parse(end) - Date.parse(start) > MAX_UNCONFIRMED_DURATION_MS;
}

/** True for a timer that was stopped automatically after more than 14 hours. */
export function needsConfirmation(entry: TimeEntry): boolean {
  return isLongEntry(entry) && !entry.longDurationConfirmed;
}

/** Only whole minutes count. */
export function calculateRunningBreakMinutes({ breakStartedAt }: Timing, untilMs: number): number {
  const breakMs = breakStartedAt ? untilMs - Date.parse(breakStartedAt) : 0;
  return Math.max(0, Math.floor(breakMs / MINUTE_MS));
}

/** Returns the whole minutes of all breaks, a running one included, that fit before `untilMs`. */
export function calculateBreakMinutes(timer: Timing, untilMs: number): number {
  const maxMinutes = Math.max(0, Math.ceil((untilMs - Date.parse(timer.start)) / MINUTE_MS) - 1);
  return Math.min(timer.breakMin + calculateRunningBreakMinutes(timer, untilMs), maxMinutes);
}

/**
 * Timers record seconds, but times are shown and typed in minutes. A start of 12:00 therefore
 * means the end of an entry that stopped at 12:00:40, and does not overlap it.
 */
export function alignStart(start: string, otherEntries: readonly TimeEntry[]): string {
  const startMs = Date.parse(start);
  const endsInSameMinute = otherEntries
    .map((other) => getEndMs(other, startMs))
    .filter((endMs) => endMs > startMs && endMs < startMs + MINUTE_MS);
  return new Date(Math.max(startMs, ...endsInSameMinute)).toISOString();
}

/** Returns when the timer's clock will show 10 hours, unless another break follows. */
export function getReminderTimeMs({ start, breakMin }: Timing): number {
  return Date.parse(start) + breakMin * MINUTE_MS + REMINDER_DURATION_MS;
}
