import * as BackgroundTask from "expo-background-task";
import { defineTask } from "expo-task-manager";

import type { BackgroundTasks } from "../../types/device";

const TASK_NAME = "lotwerk-sync";
const MINIMUM_INTERVAL_MINUTES = 15;

export const backgroundTasks: BackgroundTasks = {
  registerPeriodicTask(task) {
    defineTask(TASK_NAME, () =>
      task().then(
        () => BackgroundTask.BackgroundTaskResult.Success,
        () => BackgroundTask.BackgroundTaskResult.Failed,
      ),
    );
    // The library does nothing if the task is registered already or the system restricts tasks.
    return BackgroundTask.registerTaskAsync(TASK_NAME, {
      minimumInterval: MINIMUM_INTERVAL_MINUTES,
    });
  },
};
