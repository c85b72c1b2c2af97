import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useOpenTimeEntry } from "./useOpenTimeEntry";
import { Avatar, ListRow, StatusChip } from "../../components";
import { toLocalDate } from "../../domain/calendar";
import { calculateWorkedMinutes } from "../../domain/time/duration";
import { needsConfirmation } from "../../domain/time/rules";
import { useFormatter } from "../../hooks/useFormatter";
import { useCompanyRecord, useIsProjectWritable } from "../../hooks/useRecords";
import type { TimeEntry } from "../../types/records";

const KIND_ICONS = { work: "timer-outline", travel: "truck-outline" } as const;

/** What a row names, which is whatever the screen around it leaves open. */
export type EntryLabel = "member" | "project" | "both";

function useTimingText({ start, end, breakMin, kind }: TimeEntry): string {
  const { t } = useTranslation();
  const { formatDate, formatTime, timeZone } = useFormatter();

  function formatEnd(instant: string): string {
    const endDate = toLocalDate(instant, timeZone);
    return endDate === toLocalDate(start, timeZone)
      ? formatTime(instant)
      : `${formatTime(instant)} (${formatDate(endDate, "weekday")})`;
  }

  return [
    end
      ? `${formatTime(start)}–${formatEnd(end)}`
      : t("time.timer.since", { time: formatTime(start) }),
    kind === "travel" && t("time.kinds.travel"),
    breakMin > 0 && t("time.breakMinutes", { minutes: breakMin }),
  ]
    .filter(Boolean)
    .join(" · ");
}

export function TimeEntryRow({
  entry,
  label,
}: {
  entry: TimeEntry;
  label: EntryLabel;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const openEntry = useOpenTimeEntry();
  const member = useCompanyRecord("members", entry.memberId);
  const project = useCompanyRecord("projects", entry.projectId);
  const isWritable = useIsProjectWritable(entry.projectId);
  const timingText = useTimingText(entry);
  const isUnconfirmed = needsConfirmation(entry);
  const subtitleLines = [
    label === "both" && project?.name,
    timingText,
    entry.note,
    isUnconfirmed && t("time.longEntry.unconfirmed"),
  ];
  const statusLabel = t(entry.breakStartedAt ? "time.break" : "time.timer.running");

  return (
    <ListRow
      title={(label === "project" ? project : member)?.name ?? ""}
      subtitle={subtitleLines.filter(Boolean).join("\n")}
      subtitleColor={isUnconfirmed ? "warning" : undefined}
      icon={KIND_ICONS[entry.kind]}
      leading={label !== "project" && member ? <Avatar person={member} /> : undefined}
      value={
        entry.end ? formatDuration(calculateWorkedMinutes(entry, Date.parse(entry.end))) : undefined
      }
      trailing={entry.end ? null : <StatusChip tone="warning" label={statusLabel} />}
      onPress={isWritable ? (): void => openEntry(entry) : undefined}
    />
  );
}
