import { buildCreateWrite, buildUpdateWrite } from "./replication/changes";
import type { Task } from "../types/records";
import type { WriteDraft } from "../types/replication";
import { pickChangedFields, sortBy, sortByName } from "../utils/collections";

export const TASK_STATUSES = ["open", "doing", "done"] as const;
export const DUE_STATES = ["overdue", "today", "upcoming", "undated"] as const;

const MAX_DATE = "9999-12-31";

type TaskFields = Pick<Task, "title" | "assigneeId" | "due" | "status">;

/** Who makes a change, and at which instant. */
interface ChangeContext {
  memberId: string;
  now: string;
}

export function getDueState(
  { due }: Pick<Task, "due">,
  today: string,
): (typeof DUE_STATES)[number] {
  if (due === null) {
    return "undated";
  }
  if (due === today) {
    return "today";
  }
  return due < today ? "overdue" : "upcoming";
}

/** Orders by due date with undated tasks last, and then by title. */
export function sortByDueDate(tasks: readonly Task[]): Task[] {
  const alphabeticalTasks = sortByName(tasks, (task) => task.title);
  return sortBy(alphabeticalTasks, (task) => task.due ?? MAX_DATE);
}

export function sortByLatestCompletion(tasks: readonly Task[]): Task[] {
  return sortBy(tasks, (task) => (task.doneAt ? -Date.parse(task.doneAt) : 0));
}

function deriveCompletion(
  status: Task["status"],
  { memberId, now }: ChangeContext,
): Pick<Task, "doneAt" | "doneById"> {
  return status === "done" ? { doneAt: now, doneById: memberId } : { doneAt: null, doneById: null };
}

export function buildTaskCreation(
  fields: TaskFields & Pick<Task, "id" | "projectId">,
  context: ChangeContext,
): WriteDraft {
  return buildCreateWrite("tasks", { ...fields, ...deriveCompletion(fields.status, context) });
}

export function buildTaskUpdate(
  task: Task,
  fields: Partial<TaskFields>,
  context: ChangeContext,
): WriteDraft {
  const changes = pickChangedFields(task, fields);
  if (!changes.status) {
    return buildUpdateWrite("tasks", task, changes);
  }
  const { doneAt, doneById } = deriveCompletion(changes.status, context);
  return buildUpdateWrite("tasks", task, { ...changes, doneAt }, { doneById });
}
