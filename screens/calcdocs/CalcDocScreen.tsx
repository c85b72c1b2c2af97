import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CalcDocMenu } from "./CalcDocMenu";
import { CalcDocStateChip } from "./CalcDocStateChip";
import { DraftBody } from "./DraftBody";
import { FinalBody } from "./FinalBody";
import { getTypeLabel } from "./labels";
import { useProjectSummaries } from "./useSummaries";
import { MissingRecordScreen, ProjectRecordsGate, ScreenLayout, TopBar } from "../../components";
import { useCompanyRecord, useProjectRecord } from "../../hooks/useRecords";
import { useAppSelector } from "../../hooks/useStore";
import { selectIsProjectLoaded } from "../../store/selectors/recordSelectors";

export type CalcDocParams = { projectId: string; recordId: string };

export function CalcDocScreen({ route }: StaticScreenProps<CalcDocParams>): ReactElement {
  const { t } = useTranslation();
  const { projectId, recordId } = route.params;
  const project = useCompanyRecord("projects", projectId);
  const calcDoc = useProjectRecord("calcdocs", projectId, recordId);
  const summary = useProjectSummaries(projectId).find(({ id }) => id === recordId);
  const isLoaded = useAppSelector((state) => selectIsProjectLoaded(state, projectId));

  // The company-wide list also opens documents of closed projects that are not on the phone yet.
  if (!isLoaded) {
    return (
      <ScreenLayout topBar={<TopBar title={t("calcdocs.title")} subtitle={project?.name} />}>
        <ProjectRecordsGate projectId={projectId}>{null}</ProjectRecordsGate>
      </ScreenLayout>
    );
  }
  if (!project || !calcDoc || !summary) {
    return <MissingRecordScreen title={t("calcdocs.title")} />;
  }

  const typeLabel = getTypeLabel(calcDoc, t);
  const topBar = (
    <TopBar
      title={calcDoc.number ?? typeLabel}
      subtitle={calcDoc.number ? `${typeLabel} · ${project.name}` : project.name}
      status={<CalcDocStateChip summary={summary} />}
      actions={<CalcDocMenu calcDoc={calcDoc} />}
    />
  );
  return (
    <ScreenLayout topBar={topBar}>
      {calcDoc.status === "draft" ? (
        <DraftBody draft={calcDoc} />
      ) : (
        <FinalBody calcDoc={calcDoc} summary={summary} />
      )}
    </ScreenLayout>
  );
}
