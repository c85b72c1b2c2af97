/** The week's grid: a row for each member, then a reservation row for each project. */
import { type AssignmentFields, getDuplicateKey, isAbsentOn } from "./assignments";
import type { WeekPlan } from "./weekPlan";
import type { Absence, Assignment, Member, Project } from "../../types/records";
import { groupBy, sortBy, sortByName } from "../../utils/collections";
import { isProjectClosed, sortProjects } from "../projects";

export interface CellAddress {
  rowKind: "member" | "project";
  /** The id of the row's member or project. */
  rowId: string;
  date: string;
}

export interface Cell extends CellAddress {
  absences: readonly Absence[];
  assignments: readonly Assignment[];
}

export interface Row {
  kind: CellAddress["rowKind"];
  id: string;
  name: string;
  cells: readonly Cell[];
}

interface BoardContent {
  dates: readonly string[];
  members: readonly Member[];
  projects: readonly Project[];
  assignments: readonly Assignment[];
  absences: readonly Absence[];
}

/** A project from the tray, or one of its assignments from the board. */
export interface DragItem {
  projectId: string;
  assignment?: Assignment;
}

const NO_RESERVATION = { machineName: null, materialName: null, qty: null, unit: null };

/** Workers come first. A deactivated member keeps a row in the weeks where they are planned. */
export function listRowMembers(members: readonly Member[], plan: WeekPlan): Member[] {
  const plannedIds = new Set(plan.assignments.map((assignment) => assignment.memberId));
  const rowMembers = members.filter((member) => member.active || plannedIds.has(member.id));
  return sortBy(
    sortByName(rowMembers, (member) => member.name),
    (member) => Number(member.role !== "worker"),
  );
}

export function listRowProjects(projects: readonly Project[], plan: WeekPlan): Project[] {
  const plannedIds = new Set(plan.assignments.map((assignment) => assignment.projectId));
  return sortProjects(
    projects.filter((project) => !isProjectClosed(project) || plannedIds.has(project.id)),
  );
}

export function buildRows({
  dates,
  members,
  projects,
  assignments,
  absences,
}: BoardContent): Row[] {
  const absencesByMember = groupBy(absences, (absence) => absence.memberId);
  const assignmentsByCell = groupBy(
    sortBy(assignments, getDuplicateKey),
    ({ memberId, projectId, date }) => `${memberId ?? projectId}/${date}`,
  );
  const buildRow = (kind: Row["kind"], { id, name }: Member | Project): Row => ({
    kind,
    id,
    name,
    cells: dates.map((date) => ({
      rowKind: kind,
      rowId: id,
      date,
      absences: absencesByMember.get(id)?.filter((absence) => isAbsentOn(absence, id, date)) ?? [],
      assignments: assignmentsByCell.get(`${id}/${date}`) ?? [],
    })),
  });
  return [
    ...members.map((member) => buildRow("member", member)),
    ...projects.map((project) => buildRow("project", project)),
  ];
}

/** Returns what dropping `item` on the cell plans, or null if its row does not take the item. */
export function getDropPlacement(
  { projectId, assignment }: DragItem,
  { rowKind, rowId, date }: CellAddress,
): AssignmentFields | null {
  if (assignment?.memberId === null) {
    return rowKind === "project" ? { ...assignment, projectId: rowId, date } : null;
  }
  const note = assignment?.note ?? "";
  return rowKind === "member"
    ? { ...NO_RESERVATION, projectId, memberId: rowId, date, note }
    : null;
}
