import { containsDate, type DateRange } from "./periods";
import type { Schemas } from "../../types/records";
import { sumBy } from "../../utils/collections";

/** Sums one series of the chart within `range`, or all series without a `seriesIndex`. */
export function sumChartMinutes(
  chart: Schemas["TimeChart"],
  range: DateRange,
  seriesIndex?: number,
): number {
  const values = chart.days
    .filter(({ date }) => containsDate(range, date))
    .flatMap(({ seconds }) => (seriesIndex === undefined ? seconds : (seconds[seriesIndex] ?? 0)));
  return sumBy(values, (seconds) => seconds) / 60;
}
