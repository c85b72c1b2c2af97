import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NextStepCard } from "./NextStepCard";
import { SiteCard } from "./SiteCard";
import { QuickActions, RowGroup, ScrollBody } from "../../components";
import { isProjectClosed } from "../../domain/projects";
import { useCompanyRecord } from "../../hooks/useRecords";
import { usePermissions } from "../../hooks/useSession";
import type { ProjectProps } from "../../types/navigation";
import { CalcDocsRow } from "../calcdocs/CalcDocsRow";
import { CostCard } from "../costs/CostCard";
import { DailyReportsRow } from "../dailyReports/DailyReportsRow";
import { StepProgressCard } from "../steps/StepProgressCard";
import { SurveyRow } from "../survey/SurveyRow";
import { useTimerQuickAction } from "../time/useTimerQuickAction";

function SiteActions({ projectId }: ProjectProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const timerAction = useTimerQuickAction(projectId);
  return (
    <QuickActions
      actions={[
        {
          label: t("projects.quickActions.photo"),
          icon: "camera-outline",
          onPress: () => navigation.navigate("Camera", { projectId }),
        },
        {
          label: t("projects.quickActions.measure"),
          icon: "ruler",
          onPress: () => navigation.navigate("MeasurementEditor", { projectId }),
        },
        timerAction,
        {
          label: t("projects.quickActions.material"),
          icon: "package-variant-closed",
          onPress: () => navigation.navigate("UsageForm", { projectId }),
        },
      ]}
    />
  );
}

export function OverviewTab({ projectId }: ProjectProps): ReactElement | null {
  const navigation = useNavigation();
  const { canManage } = usePermissions();
  const project = useCompanyRecord("projects", projectId);
  if (!project) {
    return null;
  }
  const isOpen = !isProjectClosed(project);
  const openForm = (): void => navigation.navigate("ProjectForm", { recordId: projectId });
  return (
    <ScrollBody>
      <SiteCard project={project} onEdit={canManage && isOpen ? openForm : undefined} />
      {isOpen && <SiteActions projectId={projectId} />}
      {canManage && <NextStepCard project={project} />}
      <StepProgressCard projectId={projectId} />
      {canManage && <CostCard projectId={projectId} />}
      <RowGroup>
        {canManage && <CalcDocsRow projectId={projectId} />}
        <SurveyRow projectId={projectId} />
        <DailyReportsRow projectId={projectId} />
      </RowGroup>
    </ScrollBody>
  );
}
