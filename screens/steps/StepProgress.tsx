import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText, Card, ProgressTrack } from "../../components";
import { layout } from "../../constants/styles";
import { spacing } from "../../constants/theme";
import { findNextStep } from "../../domain/steps";
import type { Step } from "../../types/records";

interface StepProgressProps {
  steps: readonly Step[];
  isProjectClosed: boolean;
  onPress?(): void;
}

export function StepProgress({ steps, isProjectClosed, onPress }: StepProgressProps): ReactElement {
  const { t } = useTranslation();
  const doneCount = steps.filter((step) => step.done).length;
  const nextStep = findNextStep(steps);
  const hasSteps = steps.length > 0;
  const nextStepLabel = t(isProjectClosed ? "steps.stoppedAt" : "steps.next");

  return (
    <Card style={styles.card} onPress={onPress}>
      <View style={layout.row}>
        <AppText variant="heading" style={layout.fill}>
          {t("steps.plan")}
        </AppText>
        {hasSteps && (
          <AppText variant="small" color="textSecondary">
            {t("common.partOfTotal", { part: doneCount, total: steps.length })}
          </AppText>
        )}
      </View>
      {hasSteps && <ProgressTrack label={t("steps.plan")} value={doneCount} total={steps.length} />}
      {nextStep ? (
        <AppText variant="small" color="textSecondary" numberOfLines={2}>
          {nextStepLabel} <AppText variant="small">{nextStep.title}</AppText>
        </AppText>
      ) : (
        <AppText variant="small" color={hasSteps ? "success" : "textSecondary"}>
          {t(hasSteps ? "steps.allDone" : "steps.empty.title")}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
