import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow, RowGroup } from "../../components";
import { calculateReportedMinutes, type ReportContent } from "../../domain/dailyReports/content";
import { useFormatter } from "../../hooks/useFormatter";
import type { Schemas } from "../../types/records";
import { describeUsageKind } from "../../utils/siteWorkTexts";
import { KIND_ICONS } from "../catalog/itemIcons";
import { TIME_KIND_ICONS } from "../time/icons";

function TimeRow({ entry }: { entry: Schemas["ReportTimeEntry"] }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatTime } = useFormatter();
  const timing = [
    `${formatTime(entry.start)}–${formatTime(entry.end)}`,
    entry.breakMin > 0 && t("time.breakMinutes", { minutes: entry.breakMin }),
  ].filter(Boolean);
  return (
    <ListRow
      icon={TIME_KIND_ICONS[entry.kind]}
      title={t(`dailyReports.timeKinds.${entry.kind}`)}
      subtitle={[timing.join(" · "), entry.note].filter(Boolean).join("\n")}
      value={formatDuration(calculateReportedMinutes(entry))}
    />
  );
}

/** The time, material and tasks of a report. Its items have no ids, so their indexes are keys. */
export function ReportContentRows({ content }: { content: ReportContent }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <RowGroup>
      {content.timeEntries.length === 0 && (
        <ListRow icon="timer-off-outline" tone="neutral" title={t("dailyReports.noTime")} />
      )}
      {content.timeEntries.map((entry, index) => (
        <TimeRow key={index} entry={entry} />
      ))}
      {content.usages.map((usage, index) => (
        <ListRow
          key={index}
          icon={KIND_ICONS[usage.kind]}
          title={usage.name}
          subtitle={describeUsageKind(usage, formatter)}
          value={formatter.formatQuantity(usage.qty, usage.unit)}
        />
      ))}
      {content.tasks.map(({ title }, index) => (
        <ListRow
          key={index}
          icon="check"
          tone="success"
          title={title}
          subtitle={t("tasks.completed")}
        />
      ))}
    </RowGroup>
  );
}
