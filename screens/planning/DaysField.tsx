import { type ReactElement, useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { AssignmentInput } from "./assignmentSchema";
import { AppText, FieldFrame, SectionHeader, Touchable, WeekStepper } from "../../components";
import { layout } from "../../constants/styles";
import { radii, spacing, TOUCH_TARGET_SIZE } from "../../constants/theme";
import { getWeekStart, listWeekDates } from "../../domain/calendar";
import { useFormatter } from "../../hooks/useFormatter";
import { useTheme } from "../../hooks/useTheme";
import { useToday } from "../../hooks/useToday";
import { toggleItem } from "../../utils/collections";

const WORKDAY_COUNT = 5;

/** Chooses any days, also from several weeks. */
export function DaysField({ initialDate }: { initialDate?: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormatter();
  const today = useToday();
  const [weekStart, setWeekStart] = useState(getWeekStart(initialDate ?? today));
  const {
    field: { value: selectedDates, onChange },
    fieldState: { error },
  } = useController<AssignmentInput, "dates">({ name: "dates" });
  const weekDates = listWeekDates(weekStart);

  function selectWorkdays(): void {
    onChange([...new Set([...selectedDates, ...weekDates.slice(0, WORKDAY_COUNT)])]);
  }

  function renderDay(date: string): ReactElement {
    const isSelected = selectedDates.includes(date);
    const backgroundColor = isSelected ? colors.primary : colors.surfaceVariant;
    return (
      <Touchable
        key={date}
        role="checkbox"
        aria-checked={isSelected}
        aria-label={formatDate(date, "weekdayLong")}
        onPress={() => onChange(toggleItem(selectedDates, date))}
        style={[styles.day, layout.centered, { backgroundColor }]}
      >
        <AppText variant="caption" color={isSelected ? "onPrimary" : "textSecondary"}>
          {formatDate(date, "weekday")}
        </AppText>
        <AppText weight={isSelected ? "bold" : "regular"} color={isSelected ? "onPrimary" : "text"}>
          {formatDate(date, "day")}
        </AppText>
      </Touchable>
    );
  }

  return (
    <>
      <SectionHeader
        title={t("planning.form.days")}
        action={{ label: t("planning.form.workdays"), onPress: selectWorkdays }}
      />
      <FieldFrame
        error={error?.message}
        hint={t("planning.form.dayCount", { count: selectedDates.length })}
      >
        <View style={layout.fill}>
          <WeekStepper weekStart={weekStart} onChange={setWeekStart} />
          <View style={styles.days}>{weekDates.map(renderDay)}</View>
        </View>
      </FieldFrame>
    </>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: "row", gap: 2, padding: spacing.xs, paddingTop: 0 },
  day: { flex: 1, minHeight: TOUCH_TARGET_SIZE + spacing.sm, borderRadius: radii.chip },
});
