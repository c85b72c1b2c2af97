import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  BottomSheet,
  Button,
  Chip,
  DateTimeField,
  FieldColumns,
  Notice,
  SheetBody,
} from "../../components";
import { spacing } from "../../constants/theme";
import { getPeriod, type Period, shiftPeriod } from "../../domain/time/periods";
import { useToday } from "../../hooks/useToday";

const PRESET_UNITS = ["week", "month", "year"] as const;

interface PeriodSheetProps {
  period: Period;
  onSelect(period: Period): void;
  onClose(): void;
}

export function PeriodSheet({ period, onSelect, onClose }: PeriodSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [start, setStart] = useState(period.start);
  const [end, setEnd] = useState(period.end);
  const presets = PRESET_UNITS.flatMap((unit) => [
    { label: t(`timeEvaluation.period.current.${unit}`), preset: getPeriod(unit, today) },
    {
      label: t(`timeEvaluation.period.previous.${unit}`),
      preset: shiftPeriod(getPeriod(unit, today), -1),
    },
  ]);

  function selectPeriod(selectedPeriod: Period): void {
    onClose();
    onSelect(selectedPeriod);
  }

  return (
    <BottomSheet title={t("timeEvaluation.period.choose")} onClose={onClose}>
      <SheetBody>
        <View role="radiogroup" style={styles.presets}>
          {presets.map(({ label, preset }) => (
            <Chip
              key={label}
              label={label}
              isSelected={preset.start === start && preset.end === end}
              onPress={() => selectPeriod(preset)}
            />
          ))}
        </View>
        <FieldColumns>
          <DateTimeField
            mode="date"
            label={t("timeEvaluation.period.from")}
            value={start}
            onChange={(date) => setStart(date ?? start)}
          />
          <DateTimeField
            mode="date"
            label={t("timeEvaluation.period.to")}
            value={end}
            onChange={(date) => setEnd(date ?? end)}
          />
        </FieldColumns>
        {end < start && <Notice tone="error" message={t("errors.codes.end_before_start")} />}
        <Button
          label={t("timeEvaluation.period.apply")}
          isDisabled={end < start}
          onPress={() => selectPeriod({ unit: "custom", start, end })}
        />
      </SheetBody>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});
