import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { ProjectCard } from "./ProjectCard";
import {
  BarControls,
  ChipRow,
  EmptyState,
  FloatingButton,
  NoResults,
  RecordList,
  ScreenLayout,
  SearchField,
  TitleBar,
} from "../../components";
import { listProjectSearchTexts, PROJECT_STATUSES } from "../../domain/projects";
import { useCompanyTable } from "../../hooks/useRecords";
import { useSearch } from "../../hooks/useSearch";
import { usePermissions } from "../../hooks/useSession";
import { useAppSelector } from "../../hooks/useStore";
import { selectSortedProjects } from "../../store/selectors/listSelectors";
import type { Project } from "../../types/records";
import { groupBy } from "../../utils/collections";
import { PullProgressStrip } from "../sync/PullProgressStrip";

function useMatchingProjects(projects: readonly Project[], query: string): readonly Project[] {
  const contacts = useCompanyTable("contacts");
  const getTexts = useCallback(
    (project: Project) => listProjectSearchTexts(project, contacts[project.contactId]),
    [contacts],
  );
  return useSearch(projects, query, getTexts);
}

export function ProjectListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canManage } = usePermissions();
  const [query, setQuery] = useState("");
  const [status, setStatus] = useState<Project["status"] | null>(null);
  const projects = useAppSelector(selectSortedProjects);
  const matches = useMatchingProjects(projects, query);
  const matchesByStatus = useMemo(() => groupBy(matches, (project) => project.status), [matches]);
  const shownProjects = status ? (matchesByStatus.get(status) ?? []) : matches;
  const openForm = (): void => navigation.navigate("ProjectForm", {});

  if (projects.length === 0) {
    return (
      <ScreenLayout topBar={<TitleBar title={t("common.tabs.Projects")} />}>
        <EmptyState
          illustration="house"
          title={t("projects.empty.title")}
          message={t(canManage ? "projects.empty.message" : "projects.empty.workerMessage")}
          action={canManage && { label: t("projects.create"), icon: "plus", onPress: openForm }}
        />
      </ScreenLayout>
    );
  }

  const statusOptions = [
    { value: null, label: `${t("common.all")} ${matches.length}` },
    ...PROJECT_STATUSES.map((value) => ({
      value,
      label: `${t(`projects.statuses.${value}`)} ${matchesByStatus.get(value)?.length ?? 0}`,
    })),
  ];
  const topBar = (
    <TitleBar title={t("common.tabs.Projects")}>
      <BarControls>
        <SearchField placeholder={t("projects.search")} value={query} onChange={setQuery} />
        <ChipRow
          label={t("common.status")}
          options={statusOptions}
          value={status}
          onChange={setStatus}
        />
      </BarControls>
    </TitleBar>
  );
  return (
    <ScreenLayout topBar={topBar}>
      <PullProgressStrip />
      {shownProjects.length > 0 ? (
        <RecordList
          variant="cards"
          items={shownProjects}
          renderItem={(project) => <ProjectCard project={project} />}
        />
      ) : (
        <NoResults
          onReset={() => {
            setQuery("");
            setStatus(null);
          }}
        />
      )}
      {canManage && shownProjects.length > 0 && (
        <FloatingButton label={t("projects.new")} onPress={openForm} />
      )}
    </ScreenLayout>
  );
}
