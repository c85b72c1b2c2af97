import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useCloseProject } from "./useProjectStatusActions";
import { type IconName, ListRow, RowGroup } from "../../components";
import { findNextStep, type NextStepName } from "../../domain/nextStep";
import { useProjectRecords } from "../../hooks/useRecords";
import type { Project } from "../../types/records";
import { useStartQuote } from "../calcdocs/useStartDraft";
import { useProjectSummaries } from "../calcdocs/useSummaries";

const STEP_ICONS: Record<NextStepName, IconName> = {
  rooms: "file-tree-outline",
  measurements: "ruler",
  quote: "file-document-edit-outline",
  draft: "file-document-edit-outline",
  answer: "comment-question-outline",
  schedule: "calendar-account-outline",
  invoice: "receipt-text-outline",
  payment: "cash-clock",
  close: "flag-checkered",
};

/** Leads the office from a new project to its paid invoice. */
export function NextStepCard({ project }: { project: Project }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const projectId = project.id;
  const startQuote = useStartQuote(projectId);
  const closeProject = useCloseProject(project);
  const step = findNextStep(project, {
    nodeCount: useProjectRecords("structureNodes", projectId).length,
    measurementCount: useProjectRecords("measurements", projectId).length,
    steps: useProjectRecords("steps", projectId),
    summaries: useProjectSummaries(projectId),
  });
  if (!step) {
    return null;
  }

  const { name, calcDocId } = step;
  const openBilling = (): void =>
    calcDocId
      ? navigation.navigate("CalcDoc", { projectId, recordId: calcDocId })
      : navigation.navigate("ProjectCalcDocs", { projectId });
  const stepHandlers: Record<NextStepName, () => void> = {
    rooms: () => navigation.navigate("ProjectDetail", { projectId, tab: "structure" }),
    measurements: () => navigation.navigate("MeasurementEditor", { projectId }),
    quote: () => startQuote(["measurement"]),
    draft: openBilling,
    answer: openBilling,
    schedule: () => navigation.navigate("ProjectForm", { recordId: projectId }),
    invoice: openBilling,
    payment: openBilling,
    close: () => closeProject("done"),
  };
  return (
    <RowGroup>
      <ListRow
        icon={STEP_ICONS[name]}
        title={t(`projects.nextStep.${name}.title`)}
        titleColor="primary"
        subtitle={t(`projects.nextStep.${name}.hint`)}
        onPress={stepHandlers[name]}
      />
    </RowGroup>
  );
}
