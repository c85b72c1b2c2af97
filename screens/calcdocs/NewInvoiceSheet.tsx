import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { DraftFactory } from "./useStartDraft";
import { ActionSheet, type MenuAction } from "../../components";
import { buildDraft, buildInvoiceFromQuote } from "../../domain/billing/drafts";
import { useFormatter } from "../../hooks/useFormatter";
import type { CalcDoc } from "../../types/records";

interface NewInvoiceSheetProps {
  quotes: readonly CalcDoc[];
  onSelect(createDraft: DraftFactory): void;
  onClose(): void;
}

/** Offers the quotes first, because an invoice without one lacks the agreed lines and prices. */
export function NewInvoiceSheet({ quotes, onSelect, onClose }: NewInvoiceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const quoteActions = quotes.map((quote): MenuAction => ({
    label: t("calcdocs.invoiceFromQuote", { number: quote.number }),
    description: `${t(`calcdocs.states.${quote.quoteDecision ?? "pending"}`)} · ${formatMoney(quote.gross)}`,
    icon: "file-document-check-outline",
    onPress: () => onSelect((context) => buildInvoiceFromQuote(quote, "quoted", context)),
  }));
  const emptyAction: MenuAction = {
    label: t("calcdocs.emptyInvoice"),
    icon: "file-outline",
    onPress: () => onSelect((context) => buildDraft("invoice", context)),
  };
  return (
    <ActionSheet
      title={t("calcdocs.newInvoice")}
      actions={[...quoteActions, emptyAction]}
      onClose={onClose}
    />
  );
}
