import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SwipeToComplete } from "./SwipeToComplete";
import { useToggleTask } from "./useToggleTask";
import { CheckRow, StatusChip } from "../../components";
import { getDueState } from "../../domain/tasks";
import { useFormatter } from "../../hooks/useFormatter";
import { useCompanyRecord, useIsProjectWritable } from "../../hooks/useRecords";
import type { Task } from "../../types/records";

interface DueChipProps {
  task: Task;
  today: string;
}

function DueChip({ task, today }: DueChipProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  if (task.due === null || task.status === "done") {
    return null;
  }
  switch (getDueState(task, today)) {
    case "overdue":
      return <StatusChip label={t("tasks.dueStates.overdue")} tone="error" />;
    case "today":
      return <StatusChip label={t("common.today")} tone="warning" />;
    default:
      return <StatusChip label={formatDate(task.due, "dayMonth")} />;
  }
}

interface TaskRowProps extends DueChipProps {
  /** What the second line names. */
  detail: "assignee" | "project";
}

export function TaskRow({ task, today, detail }: TaskRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: recordId, projectId } = task;
  const project = useCompanyRecord("projects", projectId);
  const assignee = useCompanyRecord("members", task.assigneeId);
  const isWritable = useIsProjectWritable(projectId);
  const toggleTask = useToggleTask();
  const isDone = task.status === "done";
  const handlers = {
    onToggle: (): void => toggleTask(task),
    onPress: (): void => navigation.navigate("TaskForm", { projectId, recordId }),
  };

  const row = (
    <CheckRow
      title={task.title}
      subtitle={detail === "project" ? project?.name : (assignee?.name ?? t("tasks.unassigned"))}
      isChecked={isDone}
      aside={<DueChip task={task} today={today} />}
      {...(isWritable && handlers)}
    />
  );
  // The key keeps a recycled list cell from passing its swipe offset on to another task.
  return isWritable && !isDone ? (
    <SwipeToComplete key={recordId} onComplete={handlers.onToggle}>
      {row}
    </SwipeToComplete>
  ) : (
    row
  );
}
