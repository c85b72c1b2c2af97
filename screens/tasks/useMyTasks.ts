import { useMemo } from "react";

import { isProjectClosed } from "../../domain/projects";
import { sortByDueDate } from "../../domain/tasks";
import { useCompanyTable } from "../../hooks/useRecords";
import { useAppSelector } from "../../hooks/useStore";
import { createCrossProjectSelector } from "../../store/selectors/recordSelectors";
import { selectMemberId } from "../../store/selectors/sessionSelectors";
import type { Task } from "../../types/records";

const selectUnfinishedTasks = createCrossProjectSelector(
  "tasks",
  (task, memberId: string) => task.assigneeId === memberId && task.status !== "done",
);

/** Returns the current member's unfinished tasks in open projects, the most urgent first. */
export function useMyTasks(): Task[] {
  const projects = useCompanyTable("projects");
  const tasks = useAppSelector((state) => selectUnfinishedTasks(state, selectMemberId(state)));
  return useMemo(
    () =>
      sortByDueDate(tasks).filter(({ projectId }) => {
        const project = projects[projectId];
        return project !== undefined && !isProjectClosed(project);
      }),
    [projects, tasks],
  );
}
