import { isWeekend } from "date-fns/isWeekend";
import { parseISO } from "date-fns/parseISO";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { usePeriodFormatter } from "./usePeriodFormatter";
import { AppText, Card } from "../../components";
import { layout } from "../../constants/styles";
import { spacing } from "../../constants/theme";
import { type DateRange, listBarPeriods, type Period } from "../../domain/time/periods";
import { useFormatter } from "../../hooks/useFormatter";
import { useTheme } from "../../hooks/useTheme";
import { sumBy } from "../../utils/collections";

const MAX_BAR_HEIGHT = 84;
const MIN_BAR_HEIGHT = 3;
const BAR_RADIUS = 4;
/** With more bars, there is room for neither their hours nor more than an initial. */
const MAX_LABELLED_BAR_COUNT = 7;
const AXIS_TEXT_PROPS = {
  variant: "caption",
  align: "center",
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.1,
} as const;

export interface ChartSeries {
  key: string;
  label: string;
  color: string;
  sumMinutes(range: DateRange): number;
}

interface Bar {
  period: Period;
  segments: { key: string; color: string; minutes: number }[];
  minutes: number;
}

function listBars(range: DateRange, series: readonly ChartSeries[]): Bar[] {
  const bars = listBarPeriods(range).map((period) => {
    const segments = series
      .map(({ key, color, sumMinutes }) => ({ key, color, minutes: sumMinutes(period) }))
      .filter((segment) => segment.minutes > 0);
    return { period, segments, minutes: sumBy(segments, (segment) => segment.minutes) };
  });
  const isFreeWeekendDay = ({ period, minutes }: Bar): boolean =>
    period.unit === "day" && minutes === 0 && isWeekend(parseISO(period.start));
  return bars.filter((bar) => !isFreeWeekendDay(bar));
}

interface BarColumnProps {
  bar: Bar;
  maxMinutes: number;
  isNarrow: boolean;
}

function BarColumn({ bar, maxMinutes, isNarrow }: BarColumnProps): ReactElement {
  const { colors } = useTheme();
  const { formatDuration, formatNumber } = useFormatter();
  const label = usePeriodFormatter().formatAxisLabel(bar.period);
  const height = Math.max(MIN_BAR_HEIGHT, (bar.minutes / maxMinutes) * MAX_BAR_HEIGHT);
  const hours = bar.minutes / 60;
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${formatDuration(bar.minutes)}`}
      style={styles.column}
    >
      {!isNarrow && bar.minutes > 0 && (
        <AppText {...AXIS_TEXT_PROPS} weight="semibold" isNumeric>
          {formatNumber(hours.toFixed(hours < 100 ? 1 : 0))}
        </AppText>
      )}
      <View
        style={[styles.bar, { height }, bar.minutes === 0 && { backgroundColor: colors.outline }]}
      >
        {bar.segments.map(({ key, color, minutes }) => (
          <View key={key} style={{ flex: minutes / bar.minutes, backgroundColor: color }} />
        ))}
      </View>
      <AppText {...AXIS_TEXT_PROPS} color="textSecondary">
        {isNarrow && bar.period.unit === "month" ? label.charAt(0) : label}
      </AppText>
    </View>
  );
}

interface HoursChartProps {
  range: DateRange;
  series: readonly ChartSeries[];
}

/** The total of `range`, above stacked bars for its days, weeks, months or years. */
export function HoursChart({ range, series }: HoursChartProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const bars = listBars(range, series);
  const maxMinutes = Math.max(1, ...bars.map((bar) => bar.minutes));
  const isNarrow = bars.length > MAX_LABELLED_BAR_COUNT;
  const shownSeries = series.filter(({ sumMinutes }) => sumMinutes(range) > 0);

  return (
    <Card>
      <View>
        <AppText variant="caption" color="textSecondary">
          {t("common.total")}
        </AppText>
        <AppText variant="title" isNumeric>
          {formatDuration(sumBy(bars, (bar) => bar.minutes))}
        </AppText>
      </View>
      <View style={styles.columns}>
        {bars.map((bar) => (
          <BarColumn key={bar.period.start} bar={bar} maxMinutes={maxMinutes} isNarrow={isNarrow} />
        ))}
      </View>
      <View style={styles.legend}>
        {shownSeries.map(({ key, label, color }) => (
          <View key={key} style={styles.legendItem}>
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <AppText
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              style={layout.shrink}
            >
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", alignItems: "flex-end" },
  column: { flex: 1, alignItems: "center", gap: spacing.xs },
  bar: {
    width: "76%",
    maxWidth: 64,
    flexDirection: "column-reverse",
    gap: 1.5,
    overflow: "hidden",
    borderTopLeftRadius: BAR_RADIUS,
    borderTopRightRadius: BAR_RADIUS,
  },
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.md, rowGap: spacing.xs },
  legendItem: { flexDirection: "row", alignItems: "center", gap: spacing.xs, maxWidth: "100%" },
  swatch: { width: 8, height: 8, borderRadius: 2 },
});
