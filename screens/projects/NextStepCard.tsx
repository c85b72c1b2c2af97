import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { type IconName, ListRow, RowGroup } from "../../components";
import { findNextPreparationStep, type PreparationStep } from "../../domain/projects";
import { useProjectRecords } from "../../hooks/useRecords";
import type { Project } from "../../types/records";
import { useStartQuote } from "../calcdocs/useStartDraft";

const STEP_ICONS: Record<PreparationStep, IconName> = {
  rooms: "file-tree-outline",
  measurements: "ruler",
  quote: "file-document-edit-outline",
  schedule: "calendar-account-outline",
};

/** Leads the office from a new project to the first day on site. */
export function NextStepCard({ project }: { project: Project }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const projectId = project.id;
  const startQuote = useStartQuote(projectId);
  const step = findNextPreparationStep(project, {
    nodeCount: useProjectRecords("structureNodes", projectId).length,
    measurementCount: useProjectRecords("measurements", projectId).length,
    calcDocs: useProjectRecords("calcdocs", projectId),
  });
  if (!step) {
    return null;
  }

  const stepHandlers: Record<PreparationStep, () => void> = {
    rooms: () => navigation.navigate("ProjectDetail", { projectId, tab: "structure" }),
    measurements: () => navigation.navigate("MeasurementEditor", { projectId }),
    quote: () => startQuote(["measurement"]),
    schedule: () => navigation.navigate("ProjectForm", { recordId: projectId }),
  };
  return (
    <RowGroup>
      <ListRow
        icon={STEP_ICONS[step]}
        title={t(`projects.nextStep.${step}.title`)}
        titleColor="primary"
        subtitle={t(`projects.nextStep.${step}.hint`)}
        onPress={stepHandlers[step]}
      />
    </RowGroup>
  );
}
