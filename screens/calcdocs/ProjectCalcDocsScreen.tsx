import type { StaticScreenProps } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { selectUnbilledSources } from "./billingSelectors";
import { CalcDocListRow } from "./CalcDocListRow";
import { formatSourceCounts } from "./labels";
import { NewInvoiceSheet } from "./NewInvoiceSheet";
import { OutstandingCard } from "./OutstandingCard";
import { useStartDraft, useStartQuote } from "./useStartDraft";
import { useProjectSummaries } from "./useSummaries";
import {
  type Action,
  BottomBar,
  ButtonRow,
  EmptyState,
  ListRow,
  MissingRecordScreen,
  ProjectRecordsGate,
  RecordList,
  RowGroup,
  ScreenLayout,
  TopBar,
} from "../../components";
import { layout } from "../../constants/styles";
import { buildDraft } from "../../domain/billing/drafts";
import { isInvoiceableQuote } from "../../domain/billing/relations";
import { sumOutstanding } from "../../domain/billing/summaries";
import { useCompanyRecord, useIsProjectWritable, useProjectRecords } from "../../hooks/useRecords";
import { useAppSelector } from "../../hooks/useStore";
import type { ProjectProps } from "../../types/navigation";

function ProjectCalcDocList({ projectId }: ProjectProps): ReactElement {
  const { t } = useTranslation();
  const isWritable = useIsProjectWritable(projectId);
  const summaries = useProjectSummaries(projectId);
  const unbilledSources = useAppSelector((state) => selectUnbilledSources(state, projectId));
  const startQuote = useStartQuote(projectId);
  const startDraft = useStartDraft(projectId);
  const calcDocs = useProjectRecords("calcdocs", projectId);
  const invoiceableQuotes = calcDocs.filter((calcDoc) => isInvoiceableQuote(calcDoc, calcDocs));
  const [isInvoiceSheetOpen, setIsInvoiceSheetOpen] = useState(false);

  function startInvoice(): void {
    if (invoiceableQuotes.length > 0) {
      setIsInvoiceSheetOpen(true);
    } else {
      startDraft((context) => buildDraft("invoice", context));
    }
  }

  const quoteAction: Action = { label: t("calcdocs.newQuote"), onPress: () => startQuote() };
  const invoiceAction: Action = { label: t("calcdocs.newInvoice"), onPress: startInvoice };

  if (summaries.length === 0) {
    return (
      <EmptyState
        illustration="file-document-outline"
        title={t("calcdocs.empty.title")}
        message={t(isWritable ? "calcdocs.empty.projectMessage" : "calcdocs.projectClosed")}
        action={isWritable && { ...quoteAction, icon: "plus" }}
        secondaryAction={isWritable && invoiceAction}
      />
    );
  }

  const sections = (["quote", "invoice"] as const).map((kind) => ({
    key: kind,
    header: { title: t(`calcdocs.kinds.${kind}`) },
    items: summaries.filter((summary) => summary.kind === kind),
  }));
  const header = (
    <View style={layout.stack}>
      {Number(sumOutstanding(summaries)) > 0 && <OutstandingCard summaries={summaries} />}
      <RowGroup>
        {unbilledSources.length > 0 && (
          <ListRow
            icon="tray-arrow-down"
            tone="warning"
            title={t("calcdocs.available.invoice")}
            subtitle={formatSourceCounts(unbilledSources, t)}
            onPress={isWritable ? startInvoice : undefined}
          />
        )}
      </RowGroup>
    </View>
  );
  return (
    <>
      <RecordList
        sections={sections}
        header={header}
        renderItem={(summary) => <CalcDocListRow summary={summary} />}
      />
      {isWritable && (
        <BottomBar>
          <ButtonRow buttons={[{ ...quoteAction, variant: "tonal" }, invoiceAction]} />
        </BottomBar>
      )}
      {isInvoiceSheetOpen && (
        <NewInvoiceSheet
          quotes={invoiceableQuotes}
          onSelect={startDraft}
          onClose={() => setIsInvoiceSheetOpen(false)}
        />
      )}
    </>
  );
}

export function ProjectCalcDocsScreen({
  route,
}: StaticScreenProps<{ projectId: string }>): ReactElement {
  const { t } = useTranslation();
  const project = useCompanyRecord("projects", route.params.projectId);
  if (!project) {
    return <MissingRecordScreen title={t("calcdocs.title")} />;
  }
  return (
    <ScreenLayout topBar={<TopBar title={t("calcdocs.title")} subtitle={project.name} />}>
      <ProjectRecordsGate projectId={project.id}>
        <ProjectCalcDocList projectId={project.id} />
      </ProjectRecordsGate>
    </ScreenLayout>
  );
}
