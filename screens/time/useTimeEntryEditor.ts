import { useState } from "react";
import { useTranslation } from "react-i18next";
import { v4 as createUuid } from "uuid";

import { useClock } from "./useClock";
import { useLongEntryConfirmation } from "./useLongEntryConfirmation";
import { toInstant, toLocalDate } from "../../domain/calendar";
import { buildUpdateWrite } from "../../domain/replication/changes";
import { sortByStart } from "../../domain/time/days";
import { calculateWorkedMinutes } from "../../domain/time/duration";
import { calculateRunningBreakMinutes, isLongEntry } from "../../domain/time/rules";
import { buildEntryCreation, buildNewEntry, type NewTimeEntry } from "../../domain/time/writes";
import { useConfirmedDeletion } from "../../hooks/useConfirmedDeletion";
import { useFormatter } from "../../hooks/useFormatter";
import { useRecordEditor } from "../../hooks/useRecordEditor";
import { useAppStore } from "../../hooks/useStore";
import { useToday } from "../../hooks/useToday";
import { selectCompany, selectMemberId } from "../../store/selectors/sessionSelectors";
import { selectMemberEntriesByDate } from "../../store/selectors/timeSelectors";
import type { RootState } from "../../store/types";
import type { RecordEditorParams } from "../../types/navigation";
import type { Project, TimeEntry } from "../../types/records";
import type { WriteDraft } from "../../types/replication";
import { pickChangedFields } from "../../utils/collections";

const DEFAULT_START_TIME = "07:00";

/** `projectId` is required with a `recordId`. For a new entry, it and `date` are suggestions. */
export type TimeEntryFormParams = RecordEditorParams & { projectId?: string; date?: string };

interface TimeEntryEditor {
  initialEntry: NewTimeEntry;
  isRunningTimer: boolean;
  isDeletedElsewhere: boolean;
  /** Resolves to false when the user chose to correct the entry first. */
  saveEntry(entry: NewTimeEntry, project: Project): Promise<boolean>;
  /** Undefined for an entry that has not been saved. */
  deleteEntry: (() => Promise<boolean>) | undefined;
}

/** A new entry follows the member's latest one of the day. */
function selectSuggestedStart(state: RootState, date: string): string {
  const entries = selectMemberEntriesByDate(state, selectMemberId(state), date);
  const defaultStart = toInstant(date, DEFAULT_START_TIME, selectCompany(state).timeZone);
  return sortByStart(entries).at(-1)?.end ?? defaultStart;
}

function buildEntryWrite(
  entry: NewTimeEntry,
  project: Project,
  savedEntry?: TimeEntry,
): WriteDraft {
  if (savedEntry?.projectId === entry.projectId && savedEntry.memberId === entry.memberId) {
    const { start, end, breakMin, breakStartedAt, kind, note, longDurationConfirmed } = entry;
    const fields = { start, ...(end && { end }), breakMin, kind, note, longDurationConfirmed };
    return buildUpdateWrite("timeEntries", savedEntry, pickChangedFields(savedEntry, fields), {
      breakStartedAt,
    });
  }
  // A new entry cannot begin in a break, so a running one ends here.
  const breakMin = entry.breakMin + calculateRunningBreakMinutes(entry, Date.now());
  const id = savedEntry ? createUuid() : entry.id;
  return buildEntryCreation({ ...entry, id, breakMin, breakStartedAt: null }, project, savedEntry);
}

export function useTimeEntryEditor(params: TimeEntryFormParams): TimeEntryEditor {
  const { t } = useTranslation();
  const { formatDate, formatDuration, timeZone } = useFormatter();
  const store = useAppStore();
  const today = useToday();
  const nowMs = useClock();
  const confirmLongEntry = useLongEntryConfirmation();
  const editor = useRecordEditor("timeEntries", params);
  const { savedRecord } = editor;
  const [initialEntry] = useState(
    () =>
      editor.initialRecord ??
      buildNewEntry({
        id: editor.recordId,
        projectId: params.projectId ?? "",
        memberId: selectMemberId(store.getState()),
        start: selectSuggestedStart(store.getState(), params.date ?? today),
        kind: "work",
        source: "manual",
      }),
  );

  async function saveEntry(entry: NewTimeEntry, project: Project): Promise<boolean> {
    const isLong = isLongEntry(entry);
    const isIntervalUnchanged =
      entry.start === initialEntry.start && entry.end === initialEntry.end;
    const isConfirmed = initialEntry.longDurationConfirmed && isIntervalUnchanged;
    if (isLong && !isConfirmed && !(await confirmLongEntry(entry))) {
      return false;
    }
    await editor.saveWrite(
      buildEntryWrite({ ...entry, longDurationConfirmed: isLong }, project, savedRecord),
    );
    return true;
  }

  const deleteEntry = useConfirmedDeletion("timeEntries", savedRecord, {
    title: t("time.form.deleteTitle"),
    message: t("time.form.deleteMessage", {
      duration: formatDuration(calculateWorkedMinutes(initialEntry, nowMs)),
      date: formatDate(toLocalDate(initialEntry.start, timeZone), "weekdayLong"),
    }),
  });

  return {
    initialEntry,
    isRunningTimer: editor.initialRecord?.end === null,
    isDeletedElsewhere: editor.isDeletedElsewhere,
    saveEntry,
    deleteEntry,
  };
}
