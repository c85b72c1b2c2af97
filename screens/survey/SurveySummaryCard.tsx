import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText, Button, Card, ProgressTrack, StatusChip } from "../../components";
import { CONDITION_TONES } from "../../constants/conditions";
import { layout } from "../../constants/styles";
import { spacing } from "../../constants/theme";
import type { SurveySummary } from "../../domain/survey";
import { useFormatter } from "../../hooks/useFormatter";
import { useIsProjectWritable } from "../../hooks/useRecords";
import { useTheme } from "../../hooks/useTheme";
import type { ProjectProps } from "../../types/navigation";
import { useStartQuote } from "../calcdocs/useStartDraft";

export function SurveySummaryCard({
  projectId,
  summary: { assessedCount, itemCount, conditionCounts, estimateTotal },
}: ProjectProps & { summary: SurveySummary }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMoney } = useFormatter();
  const isWritable = useIsProjectWritable(projectId);
  const startQuote = useStartQuote(projectId);
  const progressText = t("survey.progress", { assessedCount, itemCount });
  return (
    <Card>
      <AppText variant="heading">{progressText}</AppText>
      <ProgressTrack label={progressText} value={assessedCount} total={itemCount} />
      {assessedCount > 0 && (
        <View style={layout.wrappingRow}>
          {conditionCounts.map(({ condition, count }) => (
            <StatusChip
              key={condition}
              tone={CONDITION_TONES[condition]}
              label={`${count} × ${t(`survey.conditions.${condition}`)}`}
            />
          ))}
        </View>
      )}
      {estimateTotal !== null && (
        <View style={[layout.wrappingRow, styles.total, { borderColor: colors.outline }]}>
          <View>
            <AppText variant="caption" color="textSecondary">
              {t("survey.estimateTotal")}
            </AppText>
            <AppText variant="headline" isNumeric>
              {formatMoney(estimateTotal)}
            </AppText>
          </View>
          {isWritable && (
            <Button
              variant="tonal"
              label={t("survey.createQuote")}
              onPress={() => startQuote(["survey_entry"])}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  total: { justifyContent: "space-between", paddingTop: spacing.md, borderTopWidth: 1 },
});
