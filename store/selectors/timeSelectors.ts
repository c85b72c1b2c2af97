/** Time entries across the replicated projects. The order of the entries is unspecified. */
import { weakMapMemoize } from "@reduxjs/toolkit";

import { createCrossProjectListSelector } from "./recordSelectors";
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

/** The selectors below share this one pass over a project's entries. */
const filterMemberEntries = weakMapMemoize((entries: readonly TimeEntry[], memberId: string) =>
  entries.filter((entry) => entry.memberId === memberId),
);

const selectEntriesStartingBetween = createCrossProjectListSelector(
  "timeEntries",
  (entries, memberId: string, startMs: number, endMs: number) =>
    filterMemberEntries(entries, memberId).filter(
      ({ start }) => Date.parse(start) >= startMs && Date.parse(start) < endMs,
    ),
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

export const selectMemberEntries = createCrossProjectListSelector(
  "timeEntries",
  (entries, memberId: string) => filterMemberEntries(entries, memberId),
);

const findLatestEntry = weakMapMemoize((entries: readonly TimeEntry[]) =>
  maxBy(entries, (entry) => Date.parse(entry.start)),
);

const selectRunningTimers = createCrossProjectListSelector(
  "timeEntries",
  (entries, memberId: string) =>
    filterMemberEntries(entries, memberId).filter((entry) => entry.end === null),
);

/** Two timers can run while only one of their projects has been pulled; the later one counts. */
export function selectRunningTimer(state: RootState): TimeEntry | undefined {
  return findLatestEntry(selectRunningTimers(state, selectMemberId(state)));
}

export function selectLatestEntry(state: RootState): TimeEntry | undefined {
  return findLatestEntry(selectMemberEntries(state, selectMemberId(state)));
}
