import * as BackgroundTask from "expo-background-task";
import { defineTask } from "expo-task-manager";

import type { BackgroundTasks } from "../../types/device";

const TASK_NAME = "lotwerk-sync";
const MINIMUM_INTERVAL_MINUTES = 15;

export const backgroundTasks: BackgroundTasks = {
  registerPeriodicTask(task) {
    defineTask(TASK_NAME, async () => {
      await task();
      return BackgroundTask.BackgroundTaskResult.Success;
    });
    return BackgroundTask.registerTaskAsync(TASK_NAME, {
      minimumInterval: MINIMUM_INTERVAL_MINUTES,
    });
  },
};
