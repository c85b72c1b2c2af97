import { RetryingTask } from "./RetryingTask";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("merges the requests that arrive during a run into one further run", async () => {
  const task = new RetryingTask();
  const job = jest.fn(async () => {});

  await Promise.all([task.requestRun(job), task.requestRun(job), task.requestRun(job)]);

  expect(job).toHaveBeenCalledTimes(2);
});

it("doubles the delay after each failure", async () => {
  const startMs = Date.now();
  const runTimesMs = [];

  await new RetryingTask().requestRun(async () => {
    runTimesMs.push(Date.now() - startMs);
    throw new Error("offline");
  });
  await jest.advanceTimersByTimeAsync(10_000);

  expect(runTimesMs).toEqual([0, 1_000, 3_000, 7_000]);
});

it("does not retry after it was stopped", async () => {
  const task = new RetryingTask();
  const job = jest.fn(() => Promise.reject(new Error("offline")));
  void task.requestRun(job);

  await task.stopRuns();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(job).toHaveBeenCalledTimes(1);
});
