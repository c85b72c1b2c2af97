import { findUpdate, type PlanEdit } from "./edits";
import { MAX_LIST_LENGTH } from "../../constants/limits";
import type { Project, RecordTable, Schemas } from "../../types/records";
import type { RecordChange, WriteDraft } from "../../types/replication";
import { groupBy, pickChangedFields } from "../../utils/collections";
import {
  buildCreateChange,
  buildDeleteChange,
  buildUpdateChange,
  buildUpdateWrite,
} from "../replication/changes";
import { buildCompoundWrite } from "../replication/compoundWrite";

/** Returns whom `edit` adds to which project, because planning someone puts them on its team. */
export function listTeamAdditions(
  edit: PlanEdit,
  projectsById: RecordTable<Project>,
): { project: Project; memberIds: string[] }[] {
  const assignmentsByProject = groupBy(edit.added, ({ projectId }) => projectsById[projectId]);
  return [...assignmentsByProject].flatMap(([project, assignments]) => {
    const plannedIds = new Set(assignments.flatMap(({ memberId }) => memberId ?? []));
    const memberIds = [...plannedIds].filter((id) => !project?.memberIds.includes(id));
    return project && memberIds.length > 0 ? [{ project, memberIds }] : [];
  });
}

/** Splits `edit` into parts that each fit into one request. An empty edit has no parts. */
export function splitEdit({ removed, added }: PlanEdit): PlanEdit[] {
  const parts: PlanEdit[] = [];
  for (let start = 0; start < Math.max(removed.length, added.length); start += MAX_LIST_LENGTH) {
    const end = start + MAX_LIST_LENGTH;
    parts.push({ removed: removed.slice(start, end), added: added.slice(start, end) });
  }
  return parts;
}

function buildBatchWrite({ removed, added }: PlanEdit): WriteDraft {
  const changes = [
    ...added.map((assignment) => buildCreateChange("assignments", assignment)),
    ...removed.map((assignment) => buildDeleteChange("assignments", assignment)),
  ];
  const body: Schemas["AssignmentBatch"] = {
    created: [...added],
    deletedIds: removed.map((assignment) => assignment.id),
  };
  return buildCompoundWrite({ method: "POST", path: "/assignments/batch", body }, changes);
}

function appendChanges(write: WriteDraft, changes: readonly RecordChange[]): WriteDraft {
  return { ...write, changes: [...write.changes, ...changes] };
}

export function buildPlanWrite(edit: PlanEdit, projectsById: RecordTable<Project>): WriteDraft {
  const teamChanges = listTeamAdditions(edit, projectsById).map(({ project, memberIds }) =>
    buildUpdateChange("projects", project, { memberIds: [...project.memberIds, ...memberIds] }),
  );
  const update = findUpdate(edit);
  if (!update) {
    return appendChanges(buildBatchWrite(edit), teamChanges);
  }
  const fields = pickChangedFields(update.previous, update.next);
  const write = buildUpdateWrite("assignments", update.previous, fields);
  return fields.memberId ? appendChanges(write, teamChanges) : write;
}
