/** Queued writes for time entries and timers. */
import { calculateBreakMinutes, isLongEntry } from "./rules";
import type { Project, Schemas, TimeEntry } from "../../types/records";
import type { RecordChange, WriteDraft } from "../../types/replication";
import {
  buildCreateChange,
  buildDeleteChange,
  buildUpdateChange,
  buildUpdateWrite,
  type NewRecord,
} from "../replication/changes";

export type NewTimeEntry = NewRecord<"timeEntries">;

const MIN_TIMER_DURATION_MS = 1_000;

export function buildNewEntry(
  fields: Pick<TimeEntry, "id" | "projectId" | "memberId" | "start" | "kind" | "source">,
): NewTimeEntry {
  return {
    ...fields,
    end: null,
    breakMin: 0,
    breakStartedAt: null,
    note: "",
    longDurationConfirmed: false,
  };
}

/** Keeps the end after the start, even if the timer was started by a clock that is ahead. */
export function getStopFields(
  timer: TimeEntry,
  nowMs: number,
): { end: string; breakMin: number; breakStartedAt: null } {
  const endMs = Math.max(nowMs, Date.parse(timer.start) + MIN_TIMER_DURATION_MS);
  const breakMin = calculateBreakMinutes(timer, endMs);
  return { end: new Date(endMs).toISOString(), breakMin, breakStartedAt: null };
}

/** The first entry activates a draft or planned project. */
function buildCreation(
  entry: NewTimeEntry,
  project: Project,
  extraFields: Partial<Schemas["TimeEntryCreate"]> = {},
  extraChanges: RecordChange[] = [],
): WriteDraft {
  const projectChanges = ["draft", "planned"].includes(project.status)
    ? [buildUpdateChange("projects", project, { status: "active" })]
    : [];
  return {
    request: { method: "POST", path: "/time-entries", body: { ...entry, ...extraFields } },
    changes: [buildCreateChange("timeEntries", entry), ...extraChanges, ...projectChanges],
  };
}

/** `replacedEntry` is deleted by the same request: an entry's project and member never change. */
export function buildEntryCreation(
  entry: NewTimeEntry,
  project: Project,
  replacedEntry?: TimeEntry,
): WriteDraft {
  if (!replacedEntry) {
    return buildCreation(entry, project);
  }
  return buildCreation(entry, project, { replacedEntryId: replacedEntry.id }, [
    buildDeleteChange("timeEntries", replacedEntry),
  ]);
}

/** One request starts `timer` and stops `runningTimer`, which also stops if it is rejected. */
export function buildTimerStart(
  timer: NewTimeEntry,
  project: Project,
  runningTimer: TimeEntry | undefined,
): WriteDraft {
  if (!runningTimer) {
    return buildCreation(timer, project);
  }
  const stopFields = getStopFields(runningTimer, Date.parse(timer.start));
  const previousTimer = { start: runningTimer.start, breakMin: stopFields.breakMin };
  const write = buildCreation({ ...timer, start: stopFields.end }, project, { previousTimer }, [
    buildUpdateChange("timeEntries", runningTimer, stopFields),
  ]);
  const { breakStartedAt, ...fields } = stopFields;
  const fallback = buildUpdateWrite("timeEntries", runningTimer, fields, { breakStartedAt });
  return { ...write, fallback };
}

export function buildTimerPause(timer: TimeEntry, nowMs: number): WriteDraft {
  const pausedAt = new Date(Math.max(nowMs, Date.parse(timer.start))).toISOString();
  const body: Schemas["TimerPause"] = { pausedAt };
  return {
    request: { method: "POST", path: `/time-entries/${timer.id}/pause`, body },
    changes: [buildUpdateChange("timeEntries", timer, { breakStartedAt: pausedAt })],
  };
}

export function buildTimerResumption(timer: TimeEntry, nowMs: number): WriteDraft {
  const breakMin = calculateBreakMinutes(timer, nowMs);
  const body: Schemas["TimerResumption"] = { resumedAt: new Date(nowMs).toISOString(), breakMin };
  return {
    request: { method: "POST", path: `/time-entries/${timer.id}/resume`, body },
    changes: [buildUpdateChange("timeEntries", timer, { breakStartedAt: null, breakMin })],
  };
}

/** The caller has asked the member to confirm a duration above 14 hours. */
export function buildTimerStop(timer: TimeEntry, nowMs: number): WriteDraft {
  const { breakStartedAt, ...fields } = getStopFields(timer, nowMs);
  const longDurationConfirmed = isLongEntry({ ...timer, ...fields });
  return buildUpdateWrite(
    "timeEntries",
    timer,
    { ...fields, longDurationConfirmed },
    { breakStartedAt },
  );
}
