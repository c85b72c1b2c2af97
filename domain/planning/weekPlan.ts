import { type Conflict, findConflicts } from "./conflicts";
import type { Absence, Assignment, Project, RecordTable } from "../../types/records";
import { listWeekDates, toLocalDate } from "../calendar";
import { isProjectClosed } from "../projects";

export interface WeekPlan {
  dates: readonly string[];
  /** A closed project keeps its days up to the closing, as a record of who was there. */
  assignments: readonly Assignment[];
  /** Those of open projects. Only they can change or conflict. */
  openAssignments: readonly Assignment[];
  absences: readonly Absence[];
  conflicts: readonly Conflict[];
  conflictingIds: ReadonlySet<string>;
}

interface PlanSources {
  weekAssignments: readonly Assignment[];
  allAbsences: readonly Absence[];
  projectsById: RecordTable<Project>;
  timeZone: string;
}

export function buildWeekPlan(
  startDate: string,
  { weekAssignments, allAbsences, projectsById, timeZone }: PlanSources,
): WeekPlan {
  const dates = listWeekDates(startDate);
  const absences = allAbsences.filter(({ start, end }) =>
    dates.some((date) => start <= date && date <= end),
  );
  const assignments = weekAssignments.filter(({ projectId, date }) => {
    const project = projectsById[projectId];
    const closedAt = project && isProjectClosed(project) && project.closedAt;
    return !closedAt || date <= toLocalDate(closedAt, timeZone);
  });
  const openAssignments = assignments.filter(({ projectId }) => {
    const project = projectsById[projectId];
    return project && !isProjectClosed(project);
  });
  const conflicts = findConflicts(openAssignments, absences);
  const conflictingIds = new Set(
    conflicts.flatMap((conflict) => conflict.assignments.map(({ id }) => id)),
  );
  return { dates, assignments, openAssignments, absences, conflicts, conflictingIds };
}
