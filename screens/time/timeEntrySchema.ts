import { t } from "i18next";
import { z } from "zod";

import { toInstant, toLocalDate, toLocalTime } from "../../domain/calendar";
import {
  alignStart,
  calculateRunningBreakMinutes,
  TIME_ENTRY_KINDS,
} from "../../domain/time/rules";
import type { NewTimeEntry } from "../../domain/time/writes";
import type { TimeEntry } from "../../types/records";
import { noteText, requiredSelection } from "../../utils/validators";

const BREAK_MINUTES_PATTERN = /^\d{0,5}$/;

/** For a running timer, whose end may stay empty. */
export const timerSchema = z.object({
  kind: z.enum(TIME_ENTRY_KINDS),
  projectId: requiredSelection,
  memberId: requiredSelection,
  startDate: z.string(),
  startTime: z.string(),
  endDate: z.string(),
  endTime: z.string().nullable(),
  breakMin: z
    .string()
    .trim()
    .regex(BREAK_MINUTES_PATTERN, { error: () => t("time.problems.breakInvalid") }),
  note: noteText,
});

export const timeEntrySchema = timerSchema.extend({
  endTime: timerSchema.shape.endTime.refine(Boolean, { error: () => t("validation.required") }),
});

export type TimeEntryValues = z.input<typeof timerSchema>;

export function toFormValues(entry: NewTimeEntry, timeZone: string): TimeEntryValues {
  const { kind, projectId, memberId, start, end, breakMin, note } = entry;
  return {
    kind,
    projectId,
    memberId,
    startDate: toLocalDate(start, timeZone),
    startTime: toLocalTime(start, timeZone),
    endDate: toLocalDate(end ?? start, timeZone),
    endTime: end && toLocalTime(end, timeZone),
    breakMin: String(breakMin),
    note,
  };
}

interface EntryContext {
  initialEntry: NewTimeEntry;
  otherEntries: readonly TimeEntry[];
  timeZone: string;
}

/** A start or an end that the user left alone keeps its exact instant, seconds included. */
export function applyFormValues(
  values: TimeEntryValues,
  { initialEntry, otherEntries, timeZone }: EntryContext,
): NewTimeEntry {
  const { startDate, startTime, endDate, endTime, breakMin, ...fields } = values;
  const initial = toFormValues(initialEntry, timeZone);
  const entry = { ...initialEntry, ...fields, breakMin: Number.parseInt(breakMin, 10) || 0 };

  if (startDate !== initial.startDate || startTime !== initial.startTime) {
    entry.start = alignStart(toInstant(startDate, startTime, timeZone), otherEntries);
  }
  if (endDate !== initial.endDate || endTime !== initial.endTime) {
    entry.end = endTime && toInstant(endDate, endTime, timeZone);
  }
  if (entry.end) {
    entry.breakMin += calculateRunningBreakMinutes(entry, Date.parse(entry.end));
    entry.breakStartedAt = null;
  }
  return entry;
}
