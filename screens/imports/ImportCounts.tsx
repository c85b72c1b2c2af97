import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, Card } from "../../components";
import { layout } from "../../constants/styles";
import { useFormatter } from "../../hooks/useFormatter";
import type { ImportReport } from "../../types/imports";

const MAIN_COUNTS = [
  { name: "createdCount", color: "success" },
  { name: "updatedCount", color: "primary" },
  { name: "skippedCount", color: "warning" },
] as const;
const FURTHER_COUNTS = ["unchangedCount", "deletedCount", "priceBlockCount"] as const;

export function ImportCounts({ report }: { report: ImportReport }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const furtherCounts = FURTHER_COUNTS.filter((name) => report[name] > 0).map(
    (name) => `${t(`imports.counts.${name}`)}: ${formatNumber(report[name])}`,
  );
  return (
    <Card>
      <View style={layout.wrappingRow}>
        {MAIN_COUNTS.map(({ name, color }) => (
          <View key={name} accessible style={[layout.grow, layout.centered]}>
            <AppText
              variant="headline"
              color={report[name] > 0 ? color : "textSecondary"}
              isNumeric
            >
              {formatNumber(report[name])}
            </AppText>
            <AppText variant="small" color="textSecondary">
              {t(`imports.counts.${name}`)}
            </AppText>
          </View>
        ))}
      </View>
      {furtherCounts.length > 0 && (
        <AppText variant="small" color="textSecondary" align="center">
          {furtherCounts.join(" · ")}
        </AppText>
      )}
    </Card>
  );
}
