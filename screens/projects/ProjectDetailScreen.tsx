import { CommonActions, type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ComponentType, ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OverviewTab } from "./OverviewTab";
import { ProjectMenu } from "./ProjectMenu";
import { ProjectStatusChip } from "./ProjectStatusChip";
import { ProjectTabRow } from "./ProjectTabRow";
import {
  MissingRecordScreen,
  Notice,
  ProjectRecordsGate,
  ScreenLayout,
  TopBar,
} from "../../components";
import { getLegalName } from "../../domain/contacts";
import { isProjectClosed } from "../../domain/projects";
import { useCompanyRecord } from "../../hooks/useRecords";
import type { ProjectProps, ProjectTabName } from "../../types/navigation";
import { ChatTab } from "../chat/ChatTab";
import { DocumentsTab } from "../documents/DocumentsTab";
import { MeasurementsTab } from "../measurements/MeasurementsTab";
import { PhotosTab } from "../photos/PhotosTab";
import { SketchesTab } from "../sketches/SketchesTab";
import { StepsTab } from "../steps/StepsTab";
import { StructureTab } from "../structure/StructureTab";
import { TasksTab } from "../tasks/TasksTab";
import { TimeTab } from "../time/TimeTab";
import { MaterialsTab } from "../usages/MaterialsTab";

const TAB_COMPONENTS: Record<ProjectTabName, ComponentType<ProjectProps>> = {
  overview: OverviewTab,
  structure: StructureTab,
  measurements: MeasurementsTab,
  photos: PhotosTab,
  sketches: SketchesTab,
  tasks: TasksTab,
  time: TimeTab,
  materials: MaterialsTab,
  documents: DocumentsTab,
  chat: ChatTab,
  steps: StepsTab,
};
const TAB_NAMES = Object.keys(TAB_COMPONENTS) as ProjectTabName[];
const ALWAYS_WRITABLE_TABS: readonly ProjectTabName[] = ["documents", "chat"];

type ProjectDetailParams = { projectId: string; tab?: ProjectTabName };

export function ProjectDetailScreen({
  route,
}: StaticScreenProps<ProjectDetailParams>): ReactElement {
  const { projectId, tab = "overview" } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const project = useCompanyRecord("projects", projectId);
  const contact = useCompanyRecord("contacts", project?.contactId);

  if (!project) {
    return <MissingRecordScreen title={t("common.project")} />;
  }
  const SelectedTab = TAB_COMPONENTS[tab];
  const topBar = (
    <TopBar
      title={project.name}
      subtitle={contact && getLegalName(contact)}
      status={<ProjectStatusChip status={project.status} />}
      actions={<ProjectMenu project={project} />}
    >
      <ProjectTabRow
        projectId={projectId}
        tabNames={TAB_NAMES}
        selectedTab={tab}
        onSelect={(nextTab) => navigation.dispatch(CommonActions.setParams({ tab: nextTab }))}
      />
    </TopBar>
  );
  return (
    <ScreenLayout topBar={topBar}>
      {isProjectClosed(project) && !ALWAYS_WRITABLE_TABS.includes(tab) && (
        <Notice isStrip icon="lock-outline" message={t("projects.readOnly")} />
      )}
      <ProjectRecordsGate projectId={projectId}>
        <SelectedTab key={projectId} projectId={projectId} />
      </ProjectRecordsGate>
    </ScreenLayout>
  );
}
