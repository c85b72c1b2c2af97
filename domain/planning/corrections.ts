/** Turns a planning write that was not accepted into the edit that replaces it. */
import { type AssignmentFields, getDuplicateKey } from "./assignments";
import { buildPlacementEdit, findDuplicate, type PlanEdit } from "./edits";
import type { Assignment } from "../../types/records";
import type { RecordChange } from "../../types/replication";

export interface RejectedPlan {
  /** What the write would have planned. */
  planned: readonly [Assignment, ...Assignment[]];
  changes: readonly RecordChange[];
}

/** `firstRecord` is the record of the first change, as the user last entered it. */
export function readRejectedPlan(
  changes: readonly RecordChange[],
  firstRecord: Assignment,
): RejectedPlan {
  const otherRecords = changes
    .slice(1)
    .filter((change) => change.operation === "create")
    .map((change) => change.fields as Assignment);
  return { planned: [firstRecord, ...otherRecords], changes };
}

/** Whether `planned` is what one form plans: the same entry for each of its members and days. */
export function isSingleFormPlan(planned: readonly Assignment[]): boolean {
  const countDistinct = (getKey: (assignment: Assignment) => unknown): number =>
    new Set(planned.map(getKey)).size;
  const entryCount = countDistinct(
    (assignment) => getDuplicateKey({ ...assignment, memberId: null, date: "" }) + assignment.note,
  );
  const cellCount = countDistinct(({ memberId }) => memberId) * countDistinct(({ date }) => date);
  return entryCount === 1 && planned.length === cellCount;
}

/** Plans `placements` instead. `existing` are the assignments of the open projects. */
export function buildCorrectedEdit(
  { planned, changes }: RejectedPlan,
  placements: readonly AssignmentFields[],
  existing: readonly Assignment[],
): PlanEdit {
  const listChanged = (operation: RecordChange["operation"]): Assignment[] =>
    existing.filter(({ id }) =>
      changes.some((change) => change.operation === operation && change.recordId === id),
    );
  if (changes[0]?.operation === "update") {
    return buildPlacementEdit(placements, existing, listChanged("update")[0]);
  }
  // A deleted duplicate stays unless one of `placements` supersedes it again.
  const moved = listChanged("delete").filter((assignment) => !findDuplicate(planned, assignment));
  const remaining = existing.filter((assignment) => !moved.includes(assignment));
  const { removed, added } = buildPlacementEdit(placements, remaining);
  return {
    removed: [...moved, ...removed],
    // An unchanged entry keeps its id, to which later writes in the queue may refer.
    added: added.map((entry) => ({ ...entry, id: findDuplicate(planned, entry)?.id ?? entry.id })),
  };
}
