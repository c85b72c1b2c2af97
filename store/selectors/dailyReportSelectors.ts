import { createSelector } from "@reduxjs/toolkit";

import {
  createCrossProjectSelector,
  selectCompanyTable,
  selectProjectRecords,
} from "./recordSelectors";
import { selectCompany } from "./sessionSelectors";
import { filterDayRecords } from "../../domain/dailyReports/content";
import { findReport, listReportDays, type ReportDay } from "../../domain/dailyReports/days";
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

function isInScope(record: { projectId: string }, projectId: string | null): boolean {
  return projectId === null || record.projectId === projectId;
}

/**
 * Returns the report days of one project, or of all replicated ones if `projectId` is null. A
 * closed project lists only its reports, because a missing one can no longer be written.
 */
export const selectReportDays = createSelector(
  [
    createCrossProjectSelector("dailyReports", isInScope),
    createCrossProjectSelector("timeEntries", isInScope),
    (state: RootState) => selectCompanyTable(state, "projects"),
    (state: RootState) => selectCompany(state).timeZone,
    (_state: RootState, _projectId: string | null, today: string) => today,
  ],
  (reports, allEntries, projects, timeZone, today) => {
    const entries = allEntries.filter(({ projectId }) => {
      const project = projects[projectId];
      return project !== undefined && !isProjectClosed(project);
    });
    return listReportDays({ reports, entries }, { today, timeZone });
  },
);
