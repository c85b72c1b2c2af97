/** A report day is one member's work on one project and date. It has at most one report. */
import { weakMapMemoize } from "@reduxjs/toolkit";

import type { DailyReport, TimeEntry } from "../../types/records";
import { addDays } from "../calendar";
import { groupEntriesByDate } from "../time/days";

/** A worked day that is older no longer asks for its report. */
export const MAX_MISSING_REPORT_AGE_DAYS = 30;

export type ReportDay = Pick<DailyReport, "projectId" | "memberId" | "date">;

export interface ReportDayWithStatus extends ReportDay {
  id: string;
  /** A worked day without a report is "pending" on that day, and "missing" afterwards. */
  status: DailyReport["status"] | "pending" | "missing";
}

// Cached, because the company's list asks for it once per project.
const getCutoffDate = weakMapMemoize((today: string) =>
  addDays(today, -MAX_MISSING_REPORT_AGE_DAYS - 1),
);

function getDayId({ projectId, memberId, date }: ReportDay): string {
  return `${projectId}/${memberId}/${date}`;
}

export function findReport(
  reports: readonly DailyReport[],
  day: ReportDay,
): DailyReport | undefined {
  return reports.find((report) => getDayId(report) === getDayId(day));
}

/** Returns each day that has a report or a recent time entry, in no specified order. */
export function listReportDays(
  { reports, entries }: { reports: readonly DailyReport[]; entries: readonly TimeEntry[] },
  { today, timeZone }: { today: string; timeZone: string },
): ReportDayWithStatus[] {
  const cutoffDate = getCutoffDate(today);
  // Comparing ISO strings spares the older entries a time zone conversion.
  const recentEntries = entries.filter((entry) => entry.start > cutoffDate);
  const recentDays = [...groupEntriesByDate(recentEntries, timeZone)].filter(
    ([date]) => date > cutoffDate,
  );
  const daysById = new Map<string, ReportDayWithStatus>();

  function setStatus(day: ReportDay, status: ReportDayWithStatus["status"]): void {
    const { projectId, memberId, date } = day;
    const id = getDayId(day);
    daysById.set(id, { id, projectId, memberId, date, status });
  }

  for (const [date, dayEntries] of recentDays) {
    for (const { projectId, memberId } of dayEntries) {
      setStatus({ projectId, memberId, date }, date < today ? "missing" : "pending");
    }
  }
  for (const report of reports) {
    setStatus(report, report.status);
  }
  return [...daysById.values()];
}
