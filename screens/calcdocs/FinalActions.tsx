import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useStartDraft } from "./useStartDraft";
import { type Action, ButtonRow } from "../../components";
import { buildInvoiceFromQuote } from "../../domain/billing/drafts";
import { isUnsettledProgressInvoice } from "../../domain/billing/summaries";
import { useProjectRecords } from "../../hooks/useRecords";
import type { CalcDoc } from "../../types/records";

interface FinalActionsProps {
  calcDoc: CalcDoc;
  canInvoice: boolean;
  canPay: boolean;
}

/** Opens the PDF, beside the next step if the document has one. */
export function FinalActions({ calcDoc, canInvoice, canPay }: FinalActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, projectId } = calcDoc;
  const startDraft = useStartDraft(projectId);
  const hasProgressInvoice = useProjectRecords("calcdocs", projectId).some(
    isUnsettledProgressInvoice,
  );
  const pdf = useProjectRecords("documents", projectId).find(({ calcdocId }) => calcdocId === id);

  const invoiceAction: Action = {
    label: t(hasProgressInvoice ? "calcdocs.createFinalInvoice" : "calcdocs.createInvoice"),
    onPress: () => startDraft((context) => buildInvoiceFromQuote(calcDoc, "quoted", context)),
  };
  const paymentAction: Action = {
    label: t("payments.record"),
    onPress: () => navigation.navigate("PaymentForm", { projectId, calcDocId: id }),
  };
  const hasNextStep = canInvoice || canPay;
  return (
    <ButtonRow
      buttons={[
        {
          variant: hasNextStep ? "tonal" : "primary",
          icon: "file-document-outline",
          label: t(hasNextStep ? "calcdocs.pdf" : "calcdocs.openPdf"),
          isDisabled: !pdf,
          isBusy: !pdf,
          onPress: () =>
            pdf && navigation.navigate("DocumentViewer", { projectId, documentId: pdf.id }),
        },
        canInvoice && invoiceAction,
        canPay && paymentAction,
      ]}
    />
  );
}
