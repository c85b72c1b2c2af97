import type { Absence, Assignment } from "../../types/records";

export type ResourceKind = "member" | "machine" | "material";
export type AssignmentFields = Omit<Assignment, "id" | "revision">;

export function getResourceKind({ memberId, machineName }: AssignmentFields): ResourceKind {
  if (memberId) {
    return "member";
  }
  return machineName ? "machine" : "material";
}

/** Returns the name of the machine or the material, and "" for a member's assignment. */
export function getReservationName({ machineName, materialName }: AssignmentFields): string {
  return machineName ?? materialName ?? "";
}

/** Equal for the same member, and for names that differ only in case or extra spaces. */
export function getResourceKey(fields: AssignmentFields): string {
  const name = getReservationName(fields).normalize().trim().replace(/\s+/g, " ").toUpperCase();
  return `${getResourceKind(fields)}/${fields.memberId ?? name}`;
}

/** Equal for assignments that repeat each other, whatever their notes. */
export function getDuplicateKey(fields: AssignmentFields): string {
  const { projectId, date, qty, unit } = fields;
  return [projectId, date, Number(qty), unit, getResourceKey(fields)].join("/");
}

export function isAbsentOn(absence: Absence, memberId: string | null, date: string): boolean {
  return absence.memberId === memberId && absence.start <= date && date <= absence.end;
}
