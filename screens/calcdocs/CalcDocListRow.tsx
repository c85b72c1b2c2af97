import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CalcDocStateChip } from "./CalcDocStateChip";
import { getTypeLabel } from "./labels";
import { useOpenCalcDoc } from "./useStartDraft";
import { AppText, Touchable } from "../../components";
import { layout } from "../../constants/styles";
import { spacing } from "../../constants/theme";
import { type CalcDocSummary, calculateOpenAmount } from "../../domain/billing/summaries";
import { toLocalDate } from "../../domain/calendar";
import { useFormatter } from "../../hooks/useFormatter";

interface CalcDocListRowProps {
  summary: CalcDocSummary;
  /** Customer and project, in a list that spans projects. */
  caption?: string;
}

export function CalcDocListRow({ summary, caption }: CalcDocListRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMoney, timeZone } = useFormatter();
  const openCalcDoc = useOpenCalcDoc();
  const typeLabel = getTypeLabel(summary, t);
  const date = formatDate(summary.issueDate ?? toLocalDate(summary.createdAt, timeZone));
  const openAmount = calculateOpenAmount(summary);
  const isPartlyPaid = Number(summary.paidAmount) > 0 && Number(openAmount) > 0;

  return (
    <Touchable onPress={() => openCalcDoc(summary)} style={styles.row}>
      <View style={layout.row}>
        <AppText weight="semibold" style={layout.fill}>
          {summary.number ?? typeLabel}
        </AppText>
        <AppText weight="semibold" isNumeric>
          {formatMoney(summary.amountDue ?? summary.gross)}
        </AppText>
      </View>
      {caption !== undefined && (
        <AppText variant="small" numberOfLines={2}>
          {caption}
        </AppText>
      )}
      <View style={layout.row}>
        <AppText variant="small" color="textSecondary" style={layout.fill}>
          {summary.number ? `${typeLabel} · ${date}` : date}
          {isPartlyPaid && `\n${t("payments.stillOpen", { amount: formatMoney(openAmount) })}`}
        </AppText>
        <CalcDocStateChip summary={summary} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.xs },
});
