import { getResourceKey, getResourceKind, isAbsentOn } from "./assignments";
import type { Absence, Assignment } from "../../types/records";
import { groupBy, sortBy } from "../../utils/collections";

/** A member or a machine that is on several projects on one day, or planned while absent. */
export interface Conflict {
  reason: "doubleBooked" | "absent";
  /** All of the same resource and date. */
  assignments: [Assignment, ...Assignment[]];
  projectCount: number;
}

/** Returns the conflicts in date order. Material is consumed, so it never conflicts. */
export function findConflicts(
  assignments: readonly Assignment[],
  absences: readonly Absence[],
): Conflict[] {
  const groups = groupBy(
    assignments.filter((assignment) => getResourceKind(assignment) !== "material"),
    (assignment) => `${assignment.date}/${getResourceKey(assignment)}`,
  );
  const conflicts = [...groups.values()].flatMap((group): Conflict[] => {
    const [first, ...others] = group;
    if (!first) {
      return [];
    }
    const projectCount = new Set(group.map((assignment) => assignment.projectId)).size;
    const isAbsent = absences.some((absence) => isAbsentOn(absence, first.memberId, first.date));
    const reason = isAbsent ? "absent" : "doubleBooked";
    return isAbsent || projectCount > 1
      ? [{ reason, assignments: [first, ...others], projectCount }]
      : [];
  });
  return sortBy(conflicts, ({ assignments: [first] }) => first.date + getResourceKey(first));
}
