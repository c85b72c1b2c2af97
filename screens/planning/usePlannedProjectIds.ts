import { useMemo } from "react";

import { isProjectClosed } from "../../domain/projects";
import { useCompanyTable } from "../../hooks/useRecords";
import { useAppSelector } from "../../hooks/useStore";
import { selectAssignmentsInPeriod } from "../../store/selectors/assignmentSelectors";
import { selectMemberId } from "../../store/selectors/sessionSelectors";
import { sortByName } from "../../utils/collections";

/** Returns the open projects on which the signed-in member is planned on `date`, by name. */
export function usePlannedProjectIds(date: string): string[] {
  const memberId = useAppSelector(selectMemberId);
  const projectsById = useCompanyTable("projects");
  const assignments = useAppSelector((state) => selectAssignmentsInPeriod(state, date, date));

  return useMemo(() => {
    const projects = assignments
      .filter((assignment) => assignment.memberId === memberId)
      .flatMap((assignment) => projectsById[assignment.projectId] ?? [])
      .filter((project) => !isProjectClosed(project));
    return sortByName(new Set(projects), (project) => project.name).map((project) => project.id);
  }, [assignments, memberId, projectsById]);
}
