import type { TimeEntry } from "../../types/records";

type Timing = Pick<TimeEntry, "start" | "end" | "breakMin" | "breakStartedAt">;

/** Returns the minutes without breaks. A running timer counts up to `nowMs`. */
export function calculateWorkedMinutes(entry: Timing, nowMs: number): number {
  const stoppedAt = entry.end ?? entry.breakStartedAt;
  const elapsedMs = (stoppedAt ? Date.parse(stoppedAt) : nowMs) - Date.parse(entry.start);
  return Math.max(0, elapsedMs / 60_000 - entry.breakMin);
}
