import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TaskRow } from "./TaskRow";
import { useMyTasks } from "./useMyTasks";
import { EmptyState, RecordList, ScreenLayout, TopBar } from "../../components";
import { DUE_STATES, getDueState } from "../../domain/tasks";
import { useToday } from "../../hooks/useToday";

export function MyTasksScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const tasks = useMyTasks();
  const sections = DUE_STATES.map((dueState) => {
    const items = tasks.filter((task) => getDueState(task, today) === dueState);
    const header = { title: t(`tasks.dueStates.${dueState}`), value: String(items.length) };
    return { key: dueState, header, items };
  });

  return (
    <ScreenLayout topBar={<TopBar title={t("tasks.mine")} />}>
      {tasks.length === 0 ? (
        <EmptyState
          illustration="check-all"
          title={t("tasks.noneAssigned.title")}
          message={t("tasks.noneAssigned.message")}
        />
      ) : (
        <RecordList
          sections={sections}
          renderItem={(task) => <TaskRow task={task} today={today} detail="project" />}
        />
      )}
    </ScreenLayout>
  );
}
