import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import { useTranslation } from "react-i18next";

import { showErrorToast, showUndoToast } from "../../components";
import { buildTaskUpdate } from "../../domain/tasks";
import { useCurrentMember } from "../../hooks/useSession";
import { useAppDispatch } from "../../hooks/useStore";
import { enqueueWrite } from "../../store/thunks/writeThunks";
import type { Task } from "../../types/records";

/** Returns a function that completes an unfinished task with Undo, or reopens a done one. */
export function useToggleTask(): (task: Task) => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { id: memberId } = useCurrentMember();

  function saveStatus(task: Task, status: Task["status"]): Promise<void> {
    const context = { memberId, now: new Date().toISOString() };
    return dispatch(enqueueWrite(buildTaskUpdate(task, { status }, context)));
  }

  async function completeTask(task: Task): Promise<void> {
    await saveStatus(task, "done");
    void notificationAsync(NotificationFeedbackType.Success);
    showUndoToast(t("tasks.completed"), () => saveStatus({ ...task, status: "done" }, task.status));
  }

  return (task) => {
    const pendingSave = task.status === "done" ? saveStatus(task, "open") : completeTask(task);
    pendingSave.catch(showErrorToast);
  };
}
