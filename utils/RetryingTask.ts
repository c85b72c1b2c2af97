const INITIAL_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;

type Job = () => Promise<void>;

/**
 * Runs a job one at a time. A request during a run causes exactly one further run, and a failed
 * run is retried with exponential backoff.
 */
export class RetryingTask {
  private currentRun: Promise<boolean> | null = null;
  private nextJob: Job | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  /** Resolves to whether a run that started after this call has succeeded. */
  requestRun(job: Job): Promise<boolean> {
    clearTimeout(this.retryTimer);
    this.nextJob = job;
    this.currentRun ??= this.runRequestedJobs();
    return this.currentRun;
  }

  /** Waits for the current run, and cancels the runs that would follow it. */
  async stopRuns(): Promise<void> {
    this.nextJob = null;
    await this.currentRun;
    clearTimeout(this.retryTimer);
    this.failureCount = 0;
  }

  private async runRequestedJobs(): Promise<boolean> {
    let failedJob: Job | null = null;
    while (this.nextJob) {
      const job = this.nextJob;
      this.nextJob = null;
      try {
        await job();
        failedJob = null;
        this.failureCount = 0;
      } catch {
        failedJob = job;
      }
    }
    this.currentRun = null;
    if (failedJob) {
      this.scheduleRetry(failedJob);
    }
    return failedJob === null;
  }

  private scheduleRetry(job: Job): void {
    const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
    this.failureCount += 1;
    this.retryTimer = setTimeout(() => void this.requestRun(job), delayMs);
  }
}
