import { createSelector } from "@reduxjs/toolkit";

import { selectCompanyRecords, selectCompanyTable, selectProjectRecords } from "./recordSelectors";
import { selectCompany } from "./sessionSelectors";
import { filterDayRecords } from "../../domain/dailyReports/content";
import {
  findReport,
  listReportDays,
  type ReportDay,
  type ReportDayWithStatus,
} from "../../domain/dailyReports/days";
import { isProjectClosed } from "../../domain/projects";
import type { RootState } from "../types";

const selectDay = (_state: RootState, day: ReportDay): ReportDay => day;

export const selectDayReport = createSelector(
  [
    (state: RootState, day: ReportDay) =>
      selectProjectRecords(state, "dailyReports", day.projectId),
    selectDay,
  ],
  findReport,
);

/** The result is memoized by the identity of `day`. */
export const selectDayRecords = createSelector(
  [
    (state: RootState, day: ReportDay) => selectProjectRecords(state, "timeEntries", day.projectId),
    (state: RootState, day: ReportDay) => selectProjectRecords(state, "usages", day.projectId),
    (state: RootState, day: ReportDay) => selectProjectRecords(state, "tasks", day.projectId),
    (state: RootState, day: ReportDay) => selectProjectRecords(state, "photos", day.projectId),
    selectDay,
    (state: RootState) => selectCompany(state).timeZone,
  ],
  (timeEntries, usages, tasks, photos, day, timeZone) =>
    filterDayRecords({ timeEntries, usages, tasks, photos }, day, timeZone),
);

/** A closed project lists only its reports, because a missing one can no longer be written. */
export const selectProjectReportDays = createSelector(
  [
    (state: RootState, projectId: string) => selectProjectRecords(state, "dailyReports", projectId),
    (state: RootState, projectId: string) => selectProjectRecords(state, "timeEntries", projectId),
    (state: RootState, projectId: string) =>
      selectCompanyTable(state, "projects")[projectId]?.status,
    (state: RootState) => selectCompany(state).timeZone,
    (_state: RootState, _projectId: string, today: string) => today,
  ],
  (reports, entries, status, timeZone, today) => {
    const isOpen = status !== undefined && !isProjectClosed({ status });
    return listReportDays({ reports, entries: isOpen ? entries : [] }, { today, timeZone });
  },
);

/** Covers the replicated projects. The array is new on each call, so compare it shallowly. */
export function selectCompanyReportDays(state: RootState, today: string): ReportDayWithStatus[] {
  return selectCompanyRecords(state, "projects").flatMap((project) =>
    selectProjectReportDays(state, project.id, today),
  );
}
