import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components";
import { layout } from "../../constants/styles";
import { spacing } from "../../constants/theme";
import { sumProgressPayments } from "../../domain/billing/summaries";
import { subtractAmount } from "../../domain/billing/totals";
import { useFormatter } from "../../hooks/useFormatter";
import { useProjectRecords } from "../../hooks/useRecords";
import type { CalcDoc } from "../../types/records";

interface AmountRowProps {
  label: string;
  amount: string;
  isResult?: boolean;
}

export function AmountRow({ label, amount, isResult = false }: AmountRowProps): ReactElement {
  const { formatMoney } = useFormatter();
  return (
    <View accessible aria-label={`${label} ${formatMoney(amount)}`} style={layout.row}>
      <AppText
        variant={isResult ? "heading" : "small"}
        color={isResult ? "text" : "textSecondary"}
        style={layout.fill}
      >
        {label}
      </AppText>
      <AppText variant={isResult ? "title" : "small"} isNumeric>
        {formatMoney(amount)}
      </AppText>
    </View>
  );
}

/** Returns the gross amount less the progress payments that the document deducts, or will. */
export function useAmountDue(calcDoc: CalcDoc): string {
  const calcDocs = useProjectRecords("calcdocs", calcDoc.projectId);
  const payments = useProjectRecords("payments", calcDoc.projectId);
  const prepaid = calcDoc.invoiceType === "final" ? sumProgressPayments(calcDocs, payments) : "0";
  return calcDoc.amountDue ?? subtractAmount(calcDoc.gross, prepaid);
}

/** The rows that lead to `TotalsResult`. */
export function TotalsBreakdown({ calcDoc }: { calcDoc: CalcDoc }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatter();
  const deduction = subtractAmount(useAmountDue(calcDoc), calcDoc.gross);
  return (
    <View style={styles.totals}>
      {Number(calcDoc.discount) !== 0 && (
        <AmountRow
          label={t("calcdocs.totals.discount", {
            percentage: formatNumber(calcDoc.discountPct),
            subtotal: formatMoney(calcDoc.subtotal),
          })}
          amount={subtractAmount(calcDoc.net, calcDoc.subtotal)}
        />
      )}
      <AmountRow label={t("calcdocs.totals.net")} amount={calcDoc.net} />
      <AmountRow
        label={t(`calcdocs.totals.tax.${calcDoc.taxTreatment}`, {
          percentage: formatNumber(calcDoc.taxRatePct),
        })}
        amount={calcDoc.tax}
      />
      {Number(deduction) !== 0 && (
        <>
          <AmountRow label={t("calcdocs.totals.gross")} amount={calcDoc.gross} />
          <AmountRow label={t("calcdocs.totals.prepaid")} amount={deduction} />
        </>
      )}
    </View>
  );
}

export function TotalsResult({ calcDoc }: { calcDoc: CalcDoc }): ReactElement {
  const { t } = useTranslation();
  const amountDue = useAmountDue(calcDoc);
  const hasDeduction = Number(amountDue) !== Number(calcDoc.gross);
  const label = t(hasDeduction ? "calcdocs.totals.amountDue" : "calcdocs.totals.gross");
  return <AmountRow label={label} amount={amountDue} isResult />;
}

export function Totals({ calcDoc }: { calcDoc: CalcDoc }): ReactElement {
  return (
    <View style={styles.totals}>
      <TotalsBreakdown calcDoc={calcDoc} />
      <TotalsResult calcDoc={calcDoc} />
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { gap: spacing.xs },
});
