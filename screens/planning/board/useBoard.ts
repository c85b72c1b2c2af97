import { useMemo } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { buildRows, listRowMembers, listRowProjects } from "../../../domain/planning/board";
import {
  type BoardGeometry,
  calculateGeometry,
  calculateMetrics,
} from "../../../domain/planning/geometry";
import { buildProjectLabels, type ProjectLabel } from "../../../domain/planning/labels";
import type { WeekPlan } from "../../../domain/planning/weekPlan";
import { isProjectClosed } from "../../../domain/projects";
import { useCompanyRecords, useCompanyTable } from "../../../hooks/useRecords";
import type { Project } from "../../../types/records";
import { useWeekPlan } from "../useWeekPlan";

export interface Board {
  plan: WeekPlan;
  geometry: BoardGeometry;
  openProjects: readonly Project[];
  projectLabels: ReadonlyMap<string, ProjectLabel>;
}

export function useBoard(weekStart: string): Board {
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const boardWidth = width - insets.left - insets.right;
  const plan = useWeekPlan(weekStart);
  const allMembers = useCompanyRecords("members");
  const allProjects = useCompanyRecords("projects");
  const contactsById = useCompanyTable("contacts");

  return useMemo(() => {
    const metrics = calculateMetrics(boardWidth, fontScale);
    const projects = listRowProjects(allProjects, plan);
    const rows = buildRows({ ...plan, projects, members: listRowMembers(allMembers, plan) });
    const labelSources = projects.map(({ id, name, contactId, address }) => {
      const contact = contactsById[contactId];
      const customer = contact?.company || contact?.name.split(" ").at(-1);
      return { id, name, context: [customer, contact?.name, address].join(" ") };
    });
    return {
      plan,
      geometry: calculateGeometry(rows, metrics),
      openProjects: projects.filter((project) => !isProjectClosed(project)),
      projectLabels: buildProjectLabels(labelSources, metrics.labelSpace),
    };
  }, [boardWidth, fontScale, plan, allMembers, allProjects, contactsById]);
}
