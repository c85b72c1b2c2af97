import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useTodayReport } from "./useTodayReport";
import { ListRow, RowGroup } from "../../components";
import { isProjectClosed } from "../../domain/projects";
import { useCompanyTable } from "../../hooks/useRecords";
import { useCurrentMember } from "../../hooks/useSession";
import { useAppSelector } from "../../hooks/useStore";
import { useToday } from "../../hooks/useToday";
import { createCrossProjectSelector } from "../../store/selectors/recordSelectors";
import { selectMemberEntriesByDate } from "../../store/selectors/timeSelectors";
import type { Project } from "../../types/records";

const selectMemberReportsByDate = createCrossProjectSelector(
  "dailyReports",
  (report, memberId: string, date: string) => report.memberId === memberId && report.date === date,
);

interface TodayReportRowProps {
  project: Project;
  isOnlySite: boolean;
  hasTime: boolean;
}

function TodayReportRow({ project, isOnlySite, hasTime }: TodayReportRowProps): ReactElement {
  const { t } = useTranslation();
  const { status, openReport } = useTodayReport(project.id);
  const isSubmitted = status === "submitted";
  const isUnstarted = status === "pending" && !hasTime;
  const statusText = t(`dailyReports.todayStatuses.${isUnstarted ? "unstarted" : status}`);
  return (
    <ListRow
      icon={isSubmitted ? "clipboard-check-outline" : "clipboard-text-outline"}
      tone={isSubmitted ? "success" : "primary"}
      title={t("dailyReports.report")}
      subtitle={isOnlySite ? statusText : `${project.name} · ${statusText}`}
      onPress={openReport}
    />
  );
}

/** One row for the current site, and for each other site that the member worked on today. */
export function TodayReportSection({
  currentProjectId,
}: {
  currentProjectId: string | undefined;
}): ReactElement {
  const today = useToday();
  const { id: memberId } = useCurrentMember();
  const projectsById = useCompanyTable("projects");
  const entries = useAppSelector((state) => selectMemberEntriesByDate(state, memberId, today));
  const reports = useAppSelector((state) => selectMemberReportsByDate(state, memberId, today));
  const workedProjectIds = [...entries, ...reports].map((record) => record.projectId);
  const projects = [...new Set([currentProjectId, ...workedProjectIds])]
    .flatMap((projectId) => projectsById[projectId ?? ""] ?? [])
    .filter((project) => !isProjectClosed(project));

  return (
    <RowGroup>
      {projects.map((project) => (
        <TodayReportRow
          key={project.id}
          project={project}
          isOnlySite={projects.length === 1}
          hasTime={entries.some((entry) => entry.projectId === project.id)}
        />
      ))}
    </RowGroup>
  );
}
