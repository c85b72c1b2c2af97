/** Time entries across the replicated projects. The order of the entries is unspecified. */
import { weakMapMemoize } from "@reduxjs/toolkit";

import { createCrossProjectSelector } from "./recordSelectors";
import { selectCompany, selectMemberId } from "./sessionSelectors";
import { addDays, toInstant } from "../../domain/calendar";
import type { TimeEntry } from "../../types/records";
import { maxBy } from "../../utils/collections";
import type { RootState } from "../types";

// Selectors run after every action, and a time zone conversion is slow on Hermes.
const getPeriodBoundsMs = weakMapMemoize(
  (firstDate: string, lastDate: string, timeZone: string): [startMs: number, endMs: number] => [
    Date.parse(toInstant(firstDate, "00:00", timeZone)),
    Date.parse(toInstant(addDays(lastDate, 1), "00:00", timeZone)),
  ],
);

const selectEntriesStartingBetween = createCrossProjectSelector(
  "timeEntries",
  (entry, memberId: string, startMs: number, endMs: number) =>
    entry.memberId === memberId &&
    Date.parse(entry.start) >= startMs &&
    Date.parse(entry.start) < endMs,
);

/** Returns the member's entries that start on a day from `firstDate` to `lastDate`. */
export function selectMemberEntriesByDate(
  state: RootState,
  memberId: string,
  firstDate: string,
  lastDate = firstDate,
): readonly TimeEntry[] {
  const boundsMs = getPeriodBoundsMs(firstDate, lastDate, selectCompany(state).timeZone);
  return selectEntriesStartingBetween(state, memberId, ...boundsMs);
}

export const selectMemberEntries = createCrossProjectSelector(
  "timeEntries",
  (entry, memberId: string) => entry.memberId === memberId,
);

const findLatestEntry = weakMapMemoize((entries: readonly TimeEntry[]) =>
  maxBy(entries, (entry) => Date.parse(entry.start)),
);

const selectRunningTimers = createCrossProjectSelector(
  "timeEntries",
  (entry, memberId: string) => entry.memberId === memberId && entry.end === null,
);

/** Two timers can run while only one of their projects has been pulled; the later one counts. */
export function selectRunningTimer(state: RootState): TimeEntry | undefined {
  return findLatestEntry(selectRunningTimers(state, selectMemberId(state)));
}

export function selectLatestEntry(state: RootState): TimeEntry | undefined {
  return findLatestEntry(selectMemberEntries(state, selectMemberId(state)));
}
