import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, Card, StatusChip } from "../../components";
import { layout } from "../../constants/styles";
import {
  type CalcDocSummary,
  getCalcDocState,
  sumOutstanding,
} from "../../domain/billing/summaries";
import { useFormatter } from "../../hooks/useFormatter";
import { useToday } from "../../hooks/useToday";

export function OutstandingCard({
  summaries,
}: {
  summaries: readonly CalcDocSummary[];
}): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const today = useToday();
  const overdue = summaries.filter((summary) => getCalcDocState(summary, today) === "overdue");
  return (
    <Card>
      <View>
        <AppText variant="caption" color="textSecondary">
          {t("calcdocs.outstanding")}
        </AppText>
        <AppText variant="title" isNumeric>
          {formatMoney(sumOutstanding(summaries))}
        </AppText>
      </View>
      {overdue.length > 0 && (
        <View style={layout.row}>
          <StatusChip
            tone="error"
            icon="clock-alert-outline"
            label={t("calcdocs.overdueAmount", { amount: formatMoney(sumOutstanding(overdue)) })}
          />
        </View>
      )}
    </Card>
  );
}
