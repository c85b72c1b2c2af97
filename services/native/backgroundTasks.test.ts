import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import { backgroundTasks } from "./backgroundTasks";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));

beforeEach(() => jest.clearAllMocks());

async function runAsBackgroundTask(task) {
  await backgroundTasks.registerPeriodicTask(task);
  const [, executeTask] = jest.mocked(defineTask).mock.lastCall;
  return executeTask();
}

it("defines the task synchronously, as a start without a view requires", () => {
  void backgroundTasks.registerPeriodicTask(async () => {});

  expect(defineTask).toHaveBeenCalledTimes(1);
});

it("registers the defined task with an interval in minutes", async () => {
  await backgroundTasks.registerPeriodicTask(async () => {});

  const [taskName] = jest.mocked(defineTask).mock.lastCall;
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

it("reports a finished task as a success", async () => {
  expect(await runAsBackgroundTask(async () => {})).toBe(BackgroundTaskResult.Success);
});

it("reports a task that throws as a failure", async () => {
  const result = await runAsBackgroundTask(() => Promise.reject(new Error("storage is locked")));

  expect(result).toBe(BackgroundTaskResult.Failed);
});
