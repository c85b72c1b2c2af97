import { useMemo } from "react";

import { addDays, listWeekDates, toLocalDate } from "../../domain/calendar";
import { type Conflict, findConflicts } from "../../domain/planning/conflicts";
import { isProjectClosed } from "../../domain/projects";
import { useCompanyRecords, useCompanyTable } from "../../hooks/useRecords";
import { useCompany } from "../../hooks/useSession";
import { useAppSelector } from "../../hooks/useStore";
import { selectAssignmentsInPeriod } from "../../store/selectors/assignmentSelectors";
import type { Absence, Assignment } from "../../types/records";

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

/** Returns the plan of the seven days from `startDate`. */
export function useWeekPlan(startDate: string): WeekPlan {
  const endDate = addDays(startDate, 6);
  const { timeZone } = useCompany();
  const projectsById = useCompanyTable("projects");
  const allAbsences = useCompanyRecords("absences");
  const records = useAppSelector((state) => selectAssignmentsInPeriod(state, startDate, endDate));

  return useMemo(() => {
    const absences = allAbsences.filter(({ start, end }) => start <= endDate && end >= startDate);
    const assignments = records.filter(({ projectId, date }) => {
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
    const dates = listWeekDates(startDate);
    return { dates, assignments, openAssignments, absences, conflicts, conflictingIds };
  }, [startDate, endDate, timeZone, projectsById, allAbsences, records]);
}
