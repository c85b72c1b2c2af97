import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "../basics/AppText";
import { IconButton } from "../basics/IconButton";
import { layout } from "../../constants/styles";
import { spacing } from "../../constants/theme";
import { addDays, getIsoWeek } from "../../domain/calendar";
import { useFormatter } from "../../hooks/useFormatter";

interface WeekStepperProps {
  weekStart: string;
  onChange(weekStart: string): void;
}

export function WeekStepper({ weekStart, onChange }: WeekStepperProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  return (
    <View style={[layout.row, layout.readableWidth, styles.stepper]}>
      <IconButton
        icon="chevron-left"
        label={t("planning.previousWeek")}
        onPress={() => onChange(addDays(weekStart, -7))}
      />
      <AppText aria-live="polite" color="textSecondary" align="center" style={layout.fill}>
        <AppText weight="semibold">
          {t("planning.week", { week: getIsoWeek(weekStart).week })}
        </AppText>
        {` · ${formatDateRange(weekStart, addDays(weekStart, 6))}`}
      </AppText>
      <IconButton
        icon="chevron-right"
        label={t("planning.nextWeek")}
        onPress={() => onChange(addDays(weekStart, 7))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { paddingHorizontal: spacing.xs },
});
