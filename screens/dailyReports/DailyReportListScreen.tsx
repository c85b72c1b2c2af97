import type { StaticScreenProps } from "@react-navigation/native";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";

import { ReportDayList } from "./ReportDayList";
import { useTodayReport } from "./useTodayReport";
import {
  BarControls,
  ChipRow,
  EmptyState,
  FloatingButton,
  NoResults,
  ScreenLayout,
  TopBar,
} from "../../components";
import { isProjectClosed } from "../../domain/projects";
import { useCompanyRecord } from "../../hooks/useRecords";
import { useAppSelector } from "../../hooks/useStore";
import { useToday } from "../../hooks/useToday";
import {
  selectCompanyReportDays,
  selectProjectReportDays,
} from "../../store/selectors/dailyReportSelectors";
import type { ProjectProps } from "../../types/navigation";

const FILTERS = ["all", "outstanding", "submitted"] as const;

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
  const { projectId } = route.params;
  const { t } = useTranslation();
  const today = useToday();
  const project = useCompanyRecord("projects", projectId);
  const days = useAppSelector(
    (state) =>
      projectId
        ? selectProjectReportDays(state, projectId, today)
        : selectCompanyReportDays(state, today),
    shallowEqual,
  );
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
      <ReportDayList days={daysByFilter[filter]} isCompanyWide={!projectId} />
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
