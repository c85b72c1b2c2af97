import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow, Notice, RowGroup, SectionHeader } from "../../components";
import { type CalcDocSummary, calculateOpenAmount } from "../../domain/billing/summaries";
import { useFormatter } from "../../hooks/useFormatter";
import { useProjectRecords } from "../../hooks/useRecords";
import type { Payment } from "../../types/records";
import { sortBy } from "../../utils/collections";

export function PaymentsSection({ invoice }: { invoice: CalcDocSummary }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatMoney } = useFormatter();
  const { projectId } = invoice;
  const payments = useProjectRecords("payments", projectId).filter(
    ({ calcdocId }) => calcdocId === invoice.id,
  );
  if (payments.length === 0) {
    return null;
  }

  function renderPayment({ id, date, note, amount }: Payment): ReactElement {
    const openForm = (): void => navigation.navigate("PaymentForm", { projectId, recordId: id });
    return (
      <ListRow
        key={id}
        icon="cash-check"
        tone="success"
        title={formatDate(date)}
        subtitle={note}
        value={formatMoney(amount)}
        // A final invoice has printed these payments.
        onPress={invoice.settledById ? undefined : openForm}
      />
    );
  }

  const openAmount = calculateOpenAmount(invoice);
  const balanceKey = Number(openAmount) > 0 ? "payments.stillOpen" : "payments.overpaid";
  const balance = t(balanceKey, { amount: formatMoney(openAmount.replace("-", "")) });
  return (
    <>
      <SectionHeader
        title={t("payments.title")}
        value={Number(openAmount) === 0 ? undefined : balance}
      />
      <RowGroup>{sortBy(payments, ({ date }) => date).map(renderPayment)}</RowGroup>
      {invoice.cancelledById !== null && <Notice message={t("payments.awaitingCorrection")} />}
    </>
  );
}
