import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TaskRow } from "./TaskRow";
import { useMyTasks } from "./useMyTasks";
import { ListRow, RowGroup, SectionHeader } from "../../components";
import { useToday } from "../../hooks/useToday";

const MAX_VISIBLE_TASK_COUNT = 2;

export function MyTasksSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const tasks = useMyTasks();
  const showAllAction = {
    label: t("tasks.showAll", { total: tasks.length }),
    onPress: (): void => navigation.navigate("MyTasks"),
  };

  return (
    <>
      <SectionHeader
        title={t("tasks.mine")}
        action={tasks.length > MAX_VISIBLE_TASK_COUNT ? showAllAction : undefined}
      />
      <RowGroup>
        {tasks.slice(0, MAX_VISIBLE_TASK_COUNT).map((task) => (
          <TaskRow key={task.id} task={task} today={today} detail="project" />
        ))}
        {tasks.length === 0 && (
          <ListRow
            icon="check-all"
            tone="success"
            title={t("tasks.noneAssigned.title")}
            subtitle={t("tasks.noneAssigned.message")}
          />
        )}
      </RowGroup>
    </>
  );
}
