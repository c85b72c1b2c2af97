import { getFixedT } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { progressShareSchema } from "./calcDocSchemas";
import { useStartDraft } from "./useStartDraft";
import { FormSheet, FormTextField } from "../../components";
import { buildProgressInvoice } from "../../domain/billing/drafts";
import type { ItemKind } from "../../domain/catalog";
import { useFormatter } from "../../hooks/useFormatter";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import type { CalcDoc } from "../../types/records";
import { createFormatter } from "../../utils/formatter";

const DEFAULT_PERCENTAGE = "30";

interface ProgressInvoiceSheetProps {
  quote: CalcDoc;
  onClose(): void;
}

export function ProgressInvoiceSheet({ quote, onClose }: ProgressInvoiceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, timeZone } = useFormatter();
  const startDraft = useStartDraft(quote.projectId);
  const form = useValidatedForm(progressShareSchema, { percentage: DEFAULT_PERCENTAGE });

  function startInvoice({ percentage }: { percentage: string }): void {
    // The lines are printed, so they are in the document's language and not in the app's.
    const getLineName = (kind: ItemKind): string =>
      getFixedT(quote.language)(`calcdocs.progress.lineNames.${kind}`, {
        percentage: createFormatter(quote.language, timeZone).formatNumber(percentage),
        number: quote.number,
      });
    startDraft((context) => buildProgressInvoice(quote, { percentage, getLineName }, context));
  }

  return (
    <FormSheet
      form={form}
      title={t("calcdocs.types.progress")}
      submitLabel={t("calcdocs.progress.create")}
      onSubmit={startInvoice}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="percentage"
        label={t("calcdocs.progress.share", { amount: formatMoney(quote.gross) })}
        hint={t("calcdocs.progress.hint")}
        kind="decimal"
        suffix="%"
      />
    </FormSheet>
  );
}
