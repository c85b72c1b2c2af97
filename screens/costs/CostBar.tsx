import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components";
import { radii, spacing } from "../../constants/theme";
import { COST_CATEGORIES, type CostCategory, type ProjectCosts } from "../../domain/costs";
import { useFormatter } from "../../hooks/useFormatter";
import { useTheme } from "../../hooks/useTheme";

interface CostBarProps {
  costs: ProjectCosts;
  quotedAmount: string | null;
}

/** The cost categories as shares of the quote, or of their own total if that is higher. */
export function CostBar({ costs, quotedAmount }: CostBarProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const { colors, tints } = useTheme();
  const categoryColors: Record<CostCategory, string> = {
    labour: colors.primary,
    material: tints[1].solid,
    machine: colors.accent,
  };
  const fullAmount = Math.max(Number(costs.total), Number(quotedAmount));
  const hoursText = formatQuantity(Number(costs.hours).toFixed(1), "h");
  const usedCategories = COST_CATEGORIES.filter((category) => Number(costs.amounts[category]) > 0);

  return (
    <>
      <View aria-hidden style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
        {usedCategories.map((category) => (
          <View
            key={category}
            style={{
              flexShrink: 1,
              width: `${(Number(costs.amounts[category]) / fullAmount) * 100}%`,
              backgroundColor: categoryColors[category],
            }}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {COST_CATEGORIES.map((category) => (
          <View key={category} style={styles.legendItem}>
            <View style={[styles.swatch, { backgroundColor: categoryColors[category] }]} />
            <AppText variant="caption" color="textSecondary">
              {t(`costs.categories.${category}`)}
              {category === "labour" && ` ${hoursText}`}
            </AppText>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", gap: 2, height: 10, borderRadius: radii.full, overflow: "hidden" },
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.md },
  legendItem: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  swatch: { width: 8, height: 8, borderRadius: 2 },
});
