/** Texts that the screens and the printed daily report share. */
import { t } from "i18next";

import type { Formatter } from "./formatter";
import { toLocalDate } from "../domain/calendar";
import { isWeatherKey } from "../domain/dailyReports/weather";
import { isHourlyMachine } from "../domain/usages";
import type { Usage } from "../types/records";

export function formatWeather(weather: string): string {
  return isWeatherKey(weather) ? t(`dailyReports.weathers.${weather}`) : weather;
}

/** "12 Jan 2027, 16:20". */
export function formatInstant(instant: string, formatter: Formatter): string {
  const date = toLocalDate(instant, formatter.timeZone);
  return `${formatter.formatDate(date)}, ${formatter.formatTime(instant)}`;
}

type UsageHours = Pick<Usage, "kind" | "unit" | "hours">;

/** Returns a machine's hours, or an empty string if its quantity already states them. */
export function formatExtraHours(usage: UsageHours, { formatQuantity }: Formatter): string {
  return usage.hours === null || isHourlyMachine(usage) ? "" : formatQuantity(usage.hours, "h");
}

/** "Material" or "Machine · 6 h". */
export function describeUsageKind(usage: UsageHours, formatter: Formatter): string {
  const parts = [t(`usages.kinds.${usage.kind}`), formatExtraHours(usage, formatter)];
  return parts.filter(Boolean).join(" · ");
}
