import type { StaticScreenProps } from "@react-navigation/native";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { ReportStatusChip } from "./ReportStatusChip";
import { useOpenReport } from "./useOpenReport";
import { useTodayReport } from "./useTodayReport";
import {
  AppText,
  Avatar,
  BarControls,
  ChipRow,
  EmptyState,
  FloatingButton,
  ListRow,
  NoResults,
  RecordList,
  ScreenLayout,
  TopBar,
} from "../../components";
import type { ReportDayWithStatus } from "../../domain/dailyReports/days";
import { isProjectClosed } from "../../domain/projects";
import { useFormatter } from "../../hooks/useFormatter";
import { useCompanyRecord, useCompanyTable } from "../../hooks/useRecords";
import { usePermissions } from "../../hooks/useSession";
import { useAppSelector } from "../../hooks/useStore";
import { useToday } from "../../hooks/useToday";
import { selectReportDays } from "../../store/selectors/dailyReportSelectors";
import type { ProjectProps } from "../../types/navigation";
import { groupBy, sortBy, sortByName } from "../../utils/collections";

const FILTERS = ["all", "outstanding", "submitted"] as const;

function ReportDayRow({ day }: { day: ReportDayWithStatus }): ReactElement {
  const { canManage } = usePermissions();
  const member = useCompanyRecord("members", day.memberId);
  const projectName = useCompanyRecord("projects", day.projectId)?.name ?? "";
  const openReport = useOpenReport(day, day.status);
  const rowProps = { trailing: <ReportStatusChip status={day.status} />, onPress: openReport };

  // A worker sees only their own reports, so the project tells the rows apart.
  return canManage && member ? (
    <ListRow
      {...rowProps}
      leading={<Avatar person={member} />}
      title={member.name}
      subtitle={projectName}
    />
  ) : (
    <ListRow {...rowProps} icon="clipboard-text-outline" title={projectName} />
  );
}

interface ReportDayListProps {
  days: readonly ReportDayWithStatus[];
  isCompanyWide: boolean;
}

function ReportDayList({ days, isCompanyWide }: ReportDayListProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const members = useCompanyTable("members");
  const sections = useMemo(() => {
    const daysByMemberName = sortByName(days, (day) => members[day.memberId]?.name ?? "");
    const latestFirst = sortBy(daysByMemberName, (day) => -Date.parse(day.date));
    return [...groupBy(latestFirst, (day) => day.date)].map(([date, items]) => ({
      key: date,
      header: { title: formatDate(date, "weekdayLong") },
      items,
    }));
  }, [days, formatDate, members]);

  return (
    <RecordList
      sections={sections}
      renderItem={(day) => <ReportDayRow day={day} />}
      footer={
        isCompanyWide && (
          <AppText variant="caption" color="textSecondary" align="center">
            {t("dailyReports.olderProjectsHint")}
          </AppText>
        )
      }
    />
  );
}

function TodayReportButton({ projectId }: ProjectProps): ReactElement {
  const { t } = useTranslation();
  const { openReport } = useTodayReport(projectId);
  return (
    <FloatingButton
      icon="clipboard-text-outline"
      label={t("dailyReports.todayReport")}
      onPress={openReport}
    />
  );
}

export function DailyReportListScreen({
  route,
}: StaticScreenProps<{ projectId?: string }>): ReactElement {
  const { projectId = null } = route.params;
  const { t } = useTranslation();
  const today = useToday();
  const project = useCompanyRecord("projects", projectId);
  const days = useAppSelector((state) => selectReportDays(state, projectId, today));
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>("all");
  const daysByFilter = useMemo(
    () => ({
      all: days,
      outstanding: days.filter((day) => day.status !== "submitted"),
      submitted: days.filter((day) => day.status === "submitted"),
    }),
    [days],
  );
  const options = FILTERS.map((value) => ({
    value,
    label: `${t(`dailyReports.filters.${value}`)} ${daysByFilter[value].length}`,
  }));

  function renderContent(): ReactElement {
    if (days.length === 0) {
      return (
        <EmptyState
          illustration="clipboard-text-outline"
          title={t("dailyReports.empty.title")}
          message={t("dailyReports.empty.message")}
        />
      );
    }
    return daysByFilter[filter].length === 0 ? (
      <NoResults onReset={() => setFilter("all")} />
    ) : (
      <ReportDayList days={daysByFilter[filter]} isCompanyWide={projectId === null} />
    );
  }

  const topBar = (
    <TopBar title={t("dailyReports.title")} subtitle={project?.name}>
      {days.length > 0 && (
        <BarControls>
          <ChipRow
            label={t("common.status")}
            options={options}
            value={filter}
            onChange={setFilter}
          />
        </BarControls>
      )}
    </TopBar>
  );
  return (
    <ScreenLayout topBar={topBar}>
      {renderContent()}
      {project && !isProjectClosed(project) && <TodayReportButton projectId={project.id} />}
    </ScreenLayout>
  );
}
