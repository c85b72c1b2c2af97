import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CostBar } from "./CostBar";
import { CostSheet } from "./CostSheet";
import { AppText, Card, Notice } from "../../components";
import { spacing } from "../../constants/theme";
import { calculateProjectCosts, calculateQuotedAmount, compareWithQuote } from "../../domain/costs";
import { useFormatter } from "../../hooks/useFormatter";
import { useProjectRecords } from "../../hooks/useRecords";
import { useCompany } from "../../hooks/useSession";
import type { ProjectProps } from "../../types/navigation";

export function CostCard({ projectId }: ProjectProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { hourlyRate } = useCompany();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const entries = useProjectRecords("timeEntries", projectId);
  const usages = useProjectRecords("usages", projectId);
  const quotedAmount = calculateQuotedAmount(useProjectRecords("calcdocs", projectId));
  const costs = useMemo(
    () => calculateProjectCosts(entries, usages, hourlyRate),
    [entries, hourlyRate, usages],
  );
  const comparison = quotedAmount === null ? null : compareWithQuote(costs.total, quotedAmount);
  const warnings = [
    comparison?.isExceeded && t("costs.exceeded", { amount: formatMoney(comparison.difference) }),
    hourlyRate === null && Number(costs.hours) > 0 && t("costs.noHourlyRate"),
    costs.unpricedCount > 0 && t("costs.unpriced", { count: costs.unpricedCount }),
  ].filter(Boolean);

  return (
    <>
      <Card style={styles.card} onPress={() => setIsSheetOpen(true)}>
        <View style={styles.amounts}>
          <View>
            <AppText variant="caption" color="textSecondary">
              {t("costs.soFar")}
            </AppText>
            <AppText variant="headline">{formatMoney(costs.total)}</AppText>
          </View>
          <View style={styles.quote}>
            <AppText variant="caption" color="textSecondary">
              {t("costs.quoted")}
            </AppText>
            {quotedAmount === null ? (
              <AppText color="textSecondary">{t("costs.noQuote")}</AppText>
            ) : (
              <AppText variant="headline" weight="medium" color="textSecondary">
                {formatMoney(quotedAmount)}
              </AppText>
            )}
          </View>
        </View>
        <CostBar costs={costs} quotedAmount={quotedAmount} />
        {warnings.length > 0 && <Notice tone="warning" message={warnings.join(" ")} />}
      </Card>
      {isSheetOpen && (
        <CostSheet
          projectId={projectId}
          costs={costs}
          quotedAmount={quotedAmount}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  amounts: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  quote: { flexGrow: 1, alignItems: "flex-end", justifyContent: "space-between" },
});
