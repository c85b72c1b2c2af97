import { type ReactElement, type ReactNode, useMemo } from "react";

import { type EntryLabel, TimeEntryRow } from "./TimeEntryRow";
import { useClock } from "./useClock";
import { RecordList } from "../../components";
import { groupEntriesByDate, sumWorkedMinutes } from "../../domain/time/days";
import { useDayTitle } from "../../hooks/useDayTitle";
import { useFormatter } from "../../hooks/useFormatter";
import type { TimeEntry } from "../../types/records";

interface TimeEntryListProps {
  entries: readonly TimeEntry[];
  label: EntryLabel;
  header: ReactNode;
  footer?: ReactNode;
}

/** Entries by day with each day's sum, the latest day first. */
export function TimeEntryList({
  entries,
  label,
  header,
  footer,
}: TimeEntryListProps): ReactElement {
  const { formatDuration, timeZone } = useFormatter();
  const getDayTitle = useDayTitle();
  const nowMs = useClock();
  const days = useMemo(
    () => [...groupEntriesByDate(entries, timeZone)].reverse(),
    [entries, timeZone],
  );
  const sections = days.map(([date, items]) => ({
    key: date,
    header: {
      title: getDayTitle(date),
      value: formatDuration(sumWorkedMinutes(items, nowMs)),
    },
    items,
  }));
  return (
    <RecordList
      sections={sections}
      renderItem={(entry) => <TimeEntryRow entry={entry} label={label} />}
      header={header}
      footer={footer}
    />
  );
}
