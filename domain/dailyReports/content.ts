/** Pre-fills a daily report with what its member recorded on the project that day. */
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { startOfMinute } from "date-fns/startOfMinute";

import type { ReportDay } from "./days";
import type {
  CatalogItem,
  Photo,
  RecordTable,
  Schemas,
  Task,
  TimeEntry,
  Usage,
} from "../../types/records";
import { sortBy, sortByName } from "../../utils/collections";
import { addDays, toInstant } from "../calendar";
import { getItemName } from "../measurements";
import { sortByLatestCompletion } from "../tasks";
import { sortByStart } from "../time/days";

export type ReportContent = Schemas["ReportContent"];

export interface SiteRecords {
  timeEntries: readonly TimeEntry[];
  usages: readonly Usage[];
  tasks: readonly Task[];
  photos: readonly Photo[];
}

/** Returns the records that belong to `day`, in the order in which they happened. */
export function filterDayRecords(
  { timeEntries, usages, tasks, photos }: SiteRecords,
  day: ReportDay,
  timeZone: string,
): SiteRecords {
  const startMs = Date.parse(toInstant(day.date, "00:00", timeZone));
  const endMs = Date.parse(toInstant(addDays(day.date, 1), "00:00", timeZone));
  const isOnDate = (instant: string | null): boolean =>
    instant !== null && Date.parse(instant) >= startMs && Date.parse(instant) < endMs;
  const isMemberOnSite = (projectId: string, memberId: string | null): boolean =>
    projectId === day.projectId && memberId === day.memberId;

  return {
    timeEntries: sortByStart(
      timeEntries.filter(
        (entry) => isMemberOnSite(entry.projectId, entry.memberId) && isOnDate(entry.start),
      ),
    ),
    usages: usages.filter(
      (usage) => isMemberOnSite(usage.projectId, usage.memberId) && usage.date === day.date,
    ),
    tasks: sortByLatestCompletion(
      tasks.filter(
        (task) => isMemberOnSite(task.projectId, task.doneById) && isOnDate(task.doneAt),
      ),
    ).reverse(),
    photos: sortBy(
      photos.filter(
        (photo) => isMemberOnSite(photo.projectId, photo.createdBy) && isOnDate(photo.takenAt),
      ),
      (photo) => Date.parse(photo.takenAt),
    ),
  };
}

/** Copies what the report shows, without prices. A running timer counts up to `now`. */
export function buildReportContent(
  { timeEntries, usages, tasks, photos }: SiteRecords,
  catalogItems: RecordTable<CatalogItem>,
  now: string,
): ReportContent {
  const namedUsages = usages.map((usage) => {
    const { kind, qty, unit, hours } = usage;
    return { name: getItemName(usage, catalogItems), kind, qty, unit, hours };
  });
  return {
    timeEntries: timeEntries.map(({ start, end, breakStartedAt, breakMin, kind, note }) => ({
      start,
      end: end ?? breakStartedAt ?? now,
      breakMin,
      kind,
      note,
    })),
    usages: sortByName(namedUsages, (usage) => usage.name),
    tasks: tasks.map(({ title }) => ({ title })),
    photos: photos.map(({ fileRef, note, takenAt }) => ({ fileRef, note, takenAt })),
  };
}

/** Ignores seconds, so that the duration agrees with the times that the customer signs. */
export function calculateReportedMinutes({
  start,
  end,
  breakMin,
}: Schemas["ReportTimeEntry"]): number {
  return Math.max(0, differenceInMinutes(startOfMinute(end), startOfMinute(start)) - breakMin);
}
