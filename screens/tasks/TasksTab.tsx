import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TaskRow } from "./TaskRow";
import { type Action, EmptyState, FloatingButton, RecordList } from "../../components";
import { sortByDueDate, sortByLatestCompletion } from "../../domain/tasks";
import { useIsProjectWritable, useProjectRecords } from "../../hooks/useRecords";
import { useToday } from "../../hooks/useToday";
import type { ProjectProps } from "../../types/navigation";

const SECTIONS = [
  { status: "doing", sortTasks: sortByDueDate },
  { status: "open", sortTasks: sortByDueDate },
  { status: "done", sortTasks: sortByLatestCompletion },
] as const;

export function TasksTab({ projectId }: ProjectProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const tasks = useProjectRecords("tasks", projectId);
  const isWritable = useIsProjectWritable(projectId);
  const createAction: Action = {
    label: t("tasks.new"),
    icon: "plus",
    onPress: () => navigation.navigate("TaskForm", { projectId }),
  };

  if (tasks.length === 0) {
    return (
      <EmptyState
        illustration="check-circle-outline"
        title={t("tasks.empty.title")}
        message={t("tasks.empty.message")}
        action={isWritable && createAction}
      />
    );
  }
  const sections = SECTIONS.map(({ status, sortTasks }) => {
    const items = sortTasks(tasks.filter((task) => task.status === status));
    const header = { title: t(`tasks.statuses.${status}`), value: String(items.length) };
    return { key: status, header, items };
  });
  return (
    <>
      <RecordList
        sections={sections}
        renderItem={(task) => <TaskRow task={task} today={today} detail="assignee" />}
      />
      {isWritable && <FloatingButton {...createAction} />}
    </>
  );
}
