import { calculateWorkedMinutes } from "./duration";
import type { TimeEntry } from "../../types/records";
import { groupBy, sortBy, sumBy } from "../../utils/collections";
import { toLocalDate } from "../calendar";

export function sortByStart<Entry extends Pick<TimeEntry, "start">>(
  entries: readonly Entry[],
): Entry[] {
  return sortBy(entries, (entry) => Date.parse(entry.start));
}

/** An entry belongs to the day on which it starts. Days and entries are in ascending order. */
export function groupEntriesByDate(
  entries: readonly TimeEntry[],
  timeZone: string,
): Map<string, TimeEntry[]> {
  return groupBy(sortByStart(entries), (entry) => toLocalDate(entry.start, timeZone));
}

export function sumWorkedMinutes(entries: readonly TimeEntry[], nowMs: number): number {
  return sumBy(entries, (entry) => calculateWorkedMinutes(entry, nowMs));
}
