import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CalcDocListRow } from "./CalcDocListRow";
import { CustomerRow } from "./CustomerRow";
import { FinalActions } from "./FinalActions";
import { LineRow } from "./LineRow";
import { LineSources } from "./LineSources";
import { InvoiceOptions, QuoteDecisionControl } from "./QuoteControls";
import { Totals } from "./Totals";
import { useProjectSummaries } from "./useSummaries";
import {
  AppText,
  BottomBar,
  BottomSheet,
  Card,
  RecordList,
  RowGroup,
  SectionHeader,
  SheetBody,
} from "../../components";
import { layout } from "../../constants/styles";
import { isQuoteInvoiced, isRelated } from "../../domain/billing/relations";
import type { CalcLine } from "../../domain/billing/sources";
import { type CalcDocSummary, calculateOpenAmount } from "../../domain/billing/summaries";
import { useIsProjectWritable, useProjectRecords } from "../../hooks/useRecords";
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
  const { projectId } = calcDoc;
  const calcDocs = useProjectRecords("calcdocs", projectId);
  const [openedLine, setOpenedLine] = useState<CalcLine | null>(null);
  const canDecide = useIsProjectWritable(projectId) && calcDoc.kind === "quote";
  const canInvoice =
    canDecide && calcDoc.quoteDecision !== "declined" && !isQuoteInvoiced(calcDoc, calcDocs);

  function renderLine(line: CalcLine): ReactElement {
    const hasDetails = line.sources.length > 0 || line.description !== "";
    const onPress = hasDetails ? (): void => setOpenedLine(line) : undefined;
    return <LineRow calcDoc={calcDoc} line={line} onPress={onPress} />;
  }

  const header = (
    <View style={layout.stack}>
      {canDecide && <QuoteDecisionControl quote={calcDoc} />}
      <RowGroup>
        <CustomerRow calcDoc={calcDoc} />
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
      <RecordList items={calcDoc.lines} header={header} renderItem={renderLine} />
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
