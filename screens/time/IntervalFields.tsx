import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";
import type { ReactElement } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { TimeEntryValues } from "./timeEntrySchema";
import { DateTimeField, FormDateTimeField } from "../../components";
import { layout } from "../../constants/styles";
import { addDays } from "../../domain/calendar";

export function IntervalFields({ isEndOptional }: { isEndOptional: boolean }): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<TimeEntryValues>();
  const [startDate, endDate] = useWatch({ control, name: ["startDate", "endDate"] });

  function moveEntry(date: string): void {
    const dayCount = differenceInCalendarDays(parseISO(date), parseISO(startDate));
    setValue("startDate", date, { shouldDirty: true });
    setValue("endDate", addDays(endDate, dayCount), { shouldDirty: true });
  }

  return (
    <>
      <View style={layout.fieldRow}>
        <DateTimeField
          mode="date"
          label={t("common.date")}
          value={startDate}
          onChange={(date) => date && moveEntry(date)}
          style={styles.date}
        />
        <FormDateTimeField
          control={control}
          name="startTime"
          mode="time"
          label={t("common.start")}
          style={styles.time}
        />
      </View>
      <View style={layout.fieldRow}>
        <FormDateTimeField
          control={control}
          name="endDate"
          mode="date"
          label={t("time.form.endDate")}
          style={styles.date}
        />
        <FormDateTimeField
          control={control}
          name="endTime"
          mode="time"
          label={t("common.end")}
          placeholder={isEndOptional ? t("time.timer.running") : undefined}
          isOptional={isEndOptional}
          style={styles.time}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  date: { flex: 6 },
  time: { flex: 5 },
});
