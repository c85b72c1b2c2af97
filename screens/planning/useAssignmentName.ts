import { getReservationName } from "../../domain/planning/assignments";
import { useFormatter } from "../../hooks/useFormatter";
import { useCompanyTable } from "../../hooks/useRecords";
import type { Assignment } from "../../types/records";

/** Returns a function that names a member's project, a machine, or a material with its amount. */
export function useAssignmentName(): (assignment: Assignment) => string {
  const projectsById = useCompanyTable("projects");
  const { formatQuantity } = useFormatter();
  return (assignment) => {
    const { memberId, projectId, qty, unit } = assignment;
    if (memberId) {
      return projectsById[projectId]?.name ?? "";
    }
    const name = getReservationName(assignment);
    return qty && unit ? `${name} · ${formatQuantity(qty, unit)}` : name;
  };
}
