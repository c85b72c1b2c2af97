import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { layout } from "../../constants/styles";
import { spacing } from "../../constants/theme";
import { AppText } from "../basics/AppText";
import { IconButton } from "../basics/IconButton";

interface PeriodStepperProps {
  title: string;
  dates?: string;
  previousLabel: string;
  nextLabel: string;
  onStep(direction: -1 | 1): void;
}

/** The row of a top bar that names a week or another period, between two arrows. */
export function PeriodStepper({
  title,
  dates,
  previousLabel,
  nextLabel,
  onStep,
}: PeriodStepperProps): ReactElement {
  return (
    <View style={[styles.row, layout.readableWidth]}>
      <IconButton icon="chevron-left" label={previousLabel} onPress={() => onStep(-1)} />
      <AppText weight="semibold" align="center" aria-live="polite" style={layout.fill}>
        {title}
        {dates !== undefined && <AppText color="textSecondary">{` · ${dates}`}</AppText>}
      </AppText>
      <IconButton icon="chevron-right" label={nextLabel} onPress={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingHorizontal: spacing.xs },
});
