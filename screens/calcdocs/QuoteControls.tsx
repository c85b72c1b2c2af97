import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { selectDraftContext } from "./billingSelectors";
import { ProgressInvoiceSheet } from "./ProgressInvoiceSheet";
import { useStartDraft } from "./useStartDraft";
import { ListRow, RowGroup, SectionHeader, SegmentedControl } from "../../components";
import { buildInvoiceFromQuote } from "../../domain/billing/drafts";
import { useAction } from "../../hooks/useAction";
import { useFormatter } from "../../hooks/useFormatter";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { saveQuoteDecision } from "../../store/thunks/calcDocThunks";
import type { CalcDoc } from "../../types/records";

const DECISIONS = ["pending", "accepted", "declined"] as const;

interface QuoteProps {
  quote: CalcDoc;
}

export function QuoteDecisionControl({ quote }: QuoteProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [saveDecision] = useAction((decision: (typeof DECISIONS)[number]) =>
    dispatch(saveQuoteDecision(quote, decision === "pending" ? null : decision)),
  );
  return (
    <>
      <SectionHeader title={t("calcdocs.decision")} />
      <SegmentedControl
        label={t("calcdocs.decision")}
        options={DECISIONS.map((value) => ({ value, label: t(`calcdocs.states.${value}`) }))}
        value={quote.quoteDecision ?? "pending"}
        onChange={saveDecision}
      />
    </>
  );
}

/** The alternatives to an invoice over the quoted quantities. */
export function InvoiceOptions({ quote }: QuoteProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const startDraft = useStartDraft(quote.projectId);
  const [isProgressSheetOpen, setIsProgressSheetOpen] = useState(false);
  const context = useAppSelector((state) => selectDraftContext(state, quote.projectId));
  const measuredGross = useMemo(
    () =>
      context &&
      buildInvoiceFromQuote(quote, "measured", { ...context, now: quote.createdAt }).gross,
    [quote, context],
  );
  return (
    <>
      <RowGroup>
        {measuredGross !== undefined && measuredGross !== quote.gross && (
          <ListRow
            icon="ruler"
            tone="warning"
            title={t("calcdocs.measured.title")}
            subtitle={t("calcdocs.measured.difference", {
              measured: formatMoney(measuredGross),
              quoted: formatMoney(quote.gross),
            })}
            onPress={() =>
              startDraft((current) => buildInvoiceFromQuote(quote, "measured", current))
            }
          />
        )}
        <ListRow
          icon="chart-donut"
          title={t("calcdocs.progress.title")}
          onPress={() => setIsProgressSheetOpen(true)}
        />
      </RowGroup>
      {isProgressSheetOpen && (
        <ProgressInvoiceSheet quote={quote} onClose={() => setIsProgressSheetOpen(false)} />
      )}
    </>
  );
}
