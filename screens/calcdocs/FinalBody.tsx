import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CalcDocListRow } from "./CalcDocListRow";
import { CustomerRow } from "./CustomerRow";
import { FinalActions } from "./FinalActions";
import { LineRow } from "./LineRow";
import { LineSources } from "./LineSources";
import { ProjectClosedNotice } from "./ProjectClosedNotice";
import { InvoiceOptions, QuoteDecisionControl } from "./QuoteControls";
import { Totals } from "./Totals";
import { useShareActions } from "./useShareActions";
import { useProjectSummaries } from "./useSummaries";
import {
  AppText,
  BottomBar,
  BottomSheet,
  Card,
  ListRow,
  RecordList,
  RowGroup,
  SectionHeader,
  SheetBody,
} from "../../components";
import { layout } from "../../constants/styles";
import { isInvoiceableQuote, isRelated } from "../../domain/billing/relations";
import type { CalcLine } from "../../domain/billing/sources";
import {
  type CalcDocSummary,
  calculateOpenAmount,
  getCalcDocState,
} from "../../domain/billing/summaries";
import { useCompanyRecord, useIsProjectWritable, useProjectRecords } from "../../hooks/useRecords";
import { useToday } from "../../hooks/useToday";
import type { CalcDoc } from "../../types/records";
import { PaymentsSection } from "../payments/PaymentsSection";

function RelatedDocuments({ calcDoc }: { calcDoc: CalcDoc }): ReactElement | null {
  const { t } = useTranslation();
  const relatedIds = useProjectRecords("calcdocs", calcDoc.projectId)
    .filter((other) => isRelated(calcDoc, other))
    .map(({ id }) => id);
  const summaries = useProjectSummaries(calcDoc.projectId).filter(({ id }) =>
    relatedIds.includes(id),
  );
  if (summaries.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t("calcdocs.related")} />
      <RowGroup>
        {summaries.map((summary) => (
          <CalcDocListRow key={summary.id} summary={summary} />
        ))}
      </RowGroup>
    </>
  );
}

interface FinalBodyProps {
  calcDoc: CalcDoc;
  summary: CalcDocSummary;
}

/** A final document, which can no longer be edited, with what has happened to it since. */
export function FinalBody({ calcDoc, summary }: FinalBodyProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { projectId } = calcDoc;
  const project = useCompanyRecord("projects", projectId);
  const calcDocs = useProjectRecords("calcdocs", projectId);
  const [openedLine, setOpenedLine] = useState<CalcLine | null>(null);
  const isWritable = useIsProjectWritable(projectId);
  const canDecide = isWritable && calcDoc.kind === "quote";
  const canInvoice = canDecide && isInvoiceableQuote(calcDoc, calcDocs);
  const shareActions = useShareActions(calcDoc);
  const isAwaitingCustomer = ["pending", "open"].includes(getCalcDocState(summary, useToday()));

  function renderLine(line: CalcLine): ReactElement {
    const hasDetails = line.sources.length > 0 || line.description !== "";
    const onPress = hasDetails ? (): void => setOpenedLine(line) : undefined;
    return <LineRow calcDoc={calcDoc} line={line} onPress={onPress} />;
  }

  const header = (
    <View style={layout.stack}>
      {canDecide && <QuoteDecisionControl quote={calcDoc} />}
      <RowGroup>
        <CustomerRow
          calcDoc={calcDoc}
          onPress={() =>
            project && navigation.navigate("ContactDetail", { contactId: project.contactId })
          }
        />
        {isAwaitingCustomer &&
          shareActions.map(({ label, icon, onPress }) => (
            <ListRow
              key={label}
              icon={icon}
              title={label}
              titleColor="primary"
              trailing={null}
              onPress={onPress}
            />
          ))}
      </RowGroup>
      <Card>
        <Totals calcDoc={calcDoc} />
      </Card>
      {canInvoice && <InvoiceOptions quote={calcDoc} />}
      <PaymentsSection invoice={summary} />
      <RelatedDocuments calcDoc={calcDoc} />
      <SectionHeader title={t("calcdocs.lines")} />
    </View>
  );
  return (
    <>
      <RecordList
        items={calcDoc.lines}
        header={header}
        footer={!isWritable && <ProjectClosedNotice projectId={projectId} />}
        renderItem={renderLine}
      />
      <BottomBar>
        <FinalActions
          calcDoc={calcDoc}
          canInvoice={canInvoice}
          canPay={Number(calculateOpenAmount(summary)) > 0}
        />
      </BottomBar>
      {openedLine && (
        <BottomSheet title={openedLine.name} onClose={() => setOpenedLine(null)}>
          <SheetBody>
            {openedLine.description !== "" && (
              <AppText color="textSecondary">{openedLine.description}</AppText>
            )}
            <LineSources projectId={projectId} line={openedLine} />
          </SheetBody>
        </BottomSheet>
      )}
    </>
  );
}
