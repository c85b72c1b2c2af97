import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TIME_KIND_ICONS } from "./icons";
import { useOpenTimeEntry } from "./useOpenTimeEntry";
import { Avatar, ListRow, StatusChip } from "../../components";
import { toLocalDate } from "../../domain/calendar";
import { calculateWorkedMinutes } from "../../domain/time/duration";
import { needsConfirmation } from "../../domain/time/rules";
import { useFormatter } from "../../hooks/useFormatter";
import { useCompanyRecord, useIsProjectWritable } from "../../hooks/useRecords";
import type { TimeEntry } from "../../types/records";

/** What a row names, which is whatever the screen around it leaves open. */
export type EntryLabel = "kind" | "member" | "project" | "memberAndProject";

function useTimingText({ start, end, breakMin, kind }: TimeEntry, label: EntryLabel): string {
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
    kind === "travel" && label !== "kind" && t("time.kinds.travel"),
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
  const timingText = useTimingText(entry, label);
  const isUnconfirmed = needsConfirmation(entry);
  const subtitleLines = [
    label === "memberAndProject" && project?.name,
    timingText,
    entry.note,
    isUnconfirmed && t("time.longEntry.unconfirmed"),
  ];
  const titles = {
    kind: t(`time.kinds.${entry.kind}`),
    member: member?.name,
    project: project?.name,
    memberAndProject: member?.name,
  };
  const isMemberNamed = label === "member" || label === "memberAndProject";
  const statusLabel = t(entry.breakStartedAt ? "time.break" : "time.timer.running");

  return (
    <ListRow
      title={titles[label] ?? ""}
      subtitle={subtitleLines.filter(Boolean).join("\n")}
      subtitleColor={isUnconfirmed ? "warning" : undefined}
      icon={TIME_KIND_ICONS[entry.kind]}
      leading={isMemberNamed && member ? <Avatar person={member} /> : undefined}
      value={
        entry.end ? formatDuration(calculateWorkedMinutes(entry, Date.parse(entry.end))) : undefined
      }
      aside={entry.end ? null : <StatusChip tone="warning" label={statusLabel} />}
      trailing={null}
      onPress={isWritable ? (): void => openEntry(entry) : undefined}
    />
  );
}
