import { useMemo } from "react";

import { addDays } from "../../domain/calendar";
import { buildWeekPlan, type WeekPlan } from "../../domain/planning/weekPlan";
import { useCompanyRecords, useCompanyTable } from "../../hooks/useRecords";
import { useCompany } from "../../hooks/useSession";
import { useAppSelector } from "../../hooks/useStore";
import { selectAssignmentsInPeriod } from "../../store/selectors/assignmentSelectors";

/** Returns the plan of the seven days from `startDate`. */
export function useWeekPlan(startDate: string): WeekPlan {
  const endDate = addDays(startDate, 6);
  const { timeZone } = useCompany();
  const projectsById = useCompanyTable("projects");
  const allAbsences = useCompanyRecords("absences");
  const weekAssignments = useAppSelector((state) =>
    selectAssignmentsInPeriod(state, startDate, endDate),
  );

  return useMemo(
    () => buildWeekPlan(startDate, { weekAssignments, allAbsences, projectsById, timeZone }),
    [startDate, weekAssignments, allAbsences, projectsById, timeZone],
  );
}
