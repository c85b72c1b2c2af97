import type { Contact, Project, StepTemplate } from "../types/records";
import { groupBy, sortBy } from "../utils/collections";

export const PROJECT_STATUSES = ["active", "planned", "draft", "done", "cancelled"] as const;

/** A closed project is read-only, except for its documents, chat and payments. */
export function isProjectClosed(project: Pick<Project, "status">): boolean {
  return project.status === "done" || project.status === "cancelled";
}

export function hasBegun(status: Project["status"]): boolean {
  return status !== "draft" && status !== "planned";
}

/** A project that has not begun is planned while it has a start date, and a draft otherwise. */
export function deriveProjectStatus({
  status,
  start,
}: Pick<Project, "status" | "start">): Project["status"] {
  if (hasBegun(status)) {
    return status;
  }
  return start ? "planned" : "draft";
}

/** Returns the step titles of the trades' templates in order, each title once. */
export function listTemplateTitles(
  templates: readonly StepTemplate[],
  trades: readonly string[],
): string[] {
  const titles = trades.flatMap(
    (trade) => templates.find((template) => template.trade === trade)?.titles ?? [],
  );
  return [...new Set(titles)];
}

/** Orders by status as in `PROJECT_STATUSES`, and within a status the newest first. */
export function sortProjects(projects: readonly Project[]): Project[] {
  const newestFirst = sortBy(projects, (project) => -Date.parse(project.createdAt));
  const projectsByStatus = groupBy(newestFirst, (project) => project.status);
  return PROJECT_STATUSES.flatMap((status) => projectsByStatus.get(status) ?? []);
}

export function listProjectSearchTexts(
  project: Project,
  contact: Contact | undefined,
): (string | undefined)[] {
  return [
    project.name,
    project.address,
    project.postalCode,
    project.city,
    contact?.name,
    contact?.company,
  ];
}
