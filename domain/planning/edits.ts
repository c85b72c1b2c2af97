/** Describes changes to the plan, so that one function can queue them and another undo them. */
import { v4 as createUuid } from "uuid";

import { type AssignmentFields, getDuplicateKey, getResourceKind, isAbsentOn } from "./assignments";
import type { Absence, Assignment } from "../../types/records";
import { addDays } from "../calendar";

export interface PlanEdit {
  removed: readonly Assignment[];
  added: readonly Assignment[];
}

function buildAssignment(fields: AssignmentFields): Assignment {
  return { ...fields, id: createUuid(), revision: 0 };
}

/** Returns both versions when `edit` only changes the fields of one assignment. */
export function findUpdate({
  removed: [previous],
  added: [next],
}: PlanEdit): { previous: Assignment; next: Assignment } | undefined {
  return previous && previous.id === next?.id ? { previous, next } : undefined;
}

export function findDuplicate(
  assignments: readonly Assignment[],
  fields: AssignmentFields,
): Assignment | undefined {
  const key = getDuplicateKey(fields);
  return assignments.find((other) => other.date === fields.date && getDuplicateKey(other) === key);
}

/**
 * Plans `placements`, instead of `replaced` if it is given. A placement that repeats one of
 * `existing` supersedes it, and inherits its note unless it has its own.
 */
export function buildPlacementEdit(
  placements: readonly AssignmentFields[],
  existing: readonly Assignment[],
  replaced?: Assignment,
): PlanEdit {
  const others = existing.filter((assignment) => assignment.id !== replaced?.id);
  const duplicates = placements.flatMap((fields) => findDuplicate(others, fields) ?? []);
  const [first] = placements;
  const isOneToOne = placements.length === 1 && duplicates.length === 0;
  // A record never changes its project, so a move to another one needs a new record.
  if (replaced && isOneToOne && first?.projectId === replaced.projectId) {
    return { removed: [replaced], added: [{ ...replaced, ...first }] };
  }
  const added = placements.map((fields) => {
    const inheritedNote = findDuplicate(duplicates, fields)?.note ?? "";
    return buildAssignment({ ...fields, note: fields.note || inheritedNote });
  });
  return { removed: replaced ? [replaced, ...duplicates] : duplicates, added };
}

interface TargetWeek {
  assignments: readonly Assignment[];
  absences: readonly Absence[];
  activeMemberIds: readonly string[];
}

/**
 * Repeats members and machines seven days later, where they are available and not planned on that
 * project yet. Material and notes concern a single day and are not repeated.
 */
export function buildWeekCopy(previousWeek: readonly Assignment[], target: TargetWeek): PlanEdit {
  const isAvailable = ({ memberId, date }: AssignmentFields): boolean =>
    memberId === null ||
    (target.activeMemberIds.includes(memberId) &&
      !target.absences.some((absence) => isAbsentOn(absence, memberId, date)));
  const added = previousWeek
    .filter((assignment) => getResourceKind(assignment) !== "material")
    .map((source) => buildAssignment({ ...source, date: addDays(source.date, 7), note: "" }))
    .filter((copy) => isAvailable(copy) && !findDuplicate(target.assignments, copy));
  return { removed: [], added };
}

export function invertEdit(edit: PlanEdit): PlanEdit {
  return {
    removed: edit.added,
    added: findUpdate(edit) ? edit.removed : edit.removed.map(buildAssignment),
  };
}
