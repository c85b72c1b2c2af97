import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { ReportStatusChip } from "./ReportStatusChip";
import { useOpenReport } from "./useOpenReport";
import { AppText, Avatar, ListRow, RecordList } from "../../components";
import {
  MAX_MISSING_REPORT_AGE_DAYS,
  type ReportDayWithStatus,
} from "../../domain/dailyReports/days";
import { useDayTitle } from "../../hooks/useDayTitle";
import { useFormatter } from "../../hooks/useFormatter";
import { useCompanyRecord, useCompanyTable } from "../../hooks/useRecords";
import { usePermissions } from "../../hooks/useSession";
import { groupBy, sortBy, sortByName } from "../../utils/collections";

interface ReportDayRowProps {
  day: ReportDayWithStatus;
  isProjectNamed: boolean;
}

function ReportDayRow({ day, isProjectNamed }: ReportDayRowProps): ReactElement {
  const { canManage } = usePermissions();
  const { formatDate } = useFormatter();
  const member = useCompanyRecord("members", day.memberId);
  const project = useCompanyRecord("projects", day.projectId);
  const rowProps = {
    subtitle: isProjectNamed ? project?.name : undefined,
    aside: <ReportStatusChip status={day.status} />,
    onPress: useOpenReport(day, day.status),
  };
  return canManage && member ? (
    <ListRow {...rowProps} leading={<Avatar person={member} />} title={member.name} />
  ) : (
    <ListRow {...rowProps} title={formatDate(day.date, "weekdayLong")} />
  );
}

function getMonthStart(date: string): string {
  return `${date.slice(0, 7)}-01`;
}

interface ReportDayListProps {
  days: readonly ReportDayWithStatus[];
  isCompanyWide: boolean;
}

/** The office sees the members of each day. A worker sees their own days of each month. */
export function ReportDayList({ days, isCompanyWide }: ReportDayListProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { canManage } = usePermissions();
  const members = useCompanyTable("members");
  const getDayTitle = useDayTitle();

  const groups = useMemo(() => {
    const daysByMemberName = sortByName(days, (day) => members[day.memberId]?.name ?? "");
    const latestFirst = sortBy(daysByMemberName, (day) => -Date.parse(day.date));
    return [...groupBy(latestFirst, ({ date }) => (canManage ? date : getMonthStart(date)))];
  }, [canManage, days, members]);
  const sections = groups.map(([date, items]) => ({
    key: date,
    header: { title: canManage ? getDayTitle(date) : formatDate(date, "month") },
    items,
  }));

  return (
    <RecordList
      sections={sections}
      renderItem={(day) => <ReportDayRow day={day} isProjectNamed={isCompanyWide} />}
      footer={
        isCompanyWide && (
          <AppText variant="caption" color="textSecondary" align="center">
            {t("dailyReports.listScopeHint", { dayCount: MAX_MISSING_REPORT_AGE_DAYS })}
          </AppText>
        )
      }
    />
  );
}
