import type { Project } from "../../types/records";
import { isProjectClosed, sortProjects } from "../projects";

/** Returns the open projects, those of the member first. */
export function listSiteOptions(projects: readonly Project[], memberId: string): Project[] {
  const openProjects = sortProjects(projects.filter((project) => !isProjectClosed(project)));
  const isAssigned = (project: Project): boolean => project.memberIds.includes(memberId);
  return [
    ...openProjects.filter(isAssigned),
    ...openProjects.filter((project) => !isAssigned(project)),
  ];
}

/** Returns the first of `preferredIds` that is among `options`, or else the first option. */
export function chooseCurrentSite(
  options: readonly Project[],
  preferredIds: readonly (string | undefined)[],
): Project | undefined {
  const [preferredSite] = preferredIds.flatMap((id) => options.filter((site) => site.id === id));
  return preferredSite ?? options[0];
}
