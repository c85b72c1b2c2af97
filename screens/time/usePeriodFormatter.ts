import { useTranslation } from "react-i18next";

import { getIsoWeek } from "../../domain/calendar";
import type { DateRange, Period } from "../../domain/time/periods";
import { useFormatter } from "../../hooks/useFormatter";
import { useToday } from "../../hooks/useToday";

interface PeriodFormatter {
  /** "Week 2" with "11–17 Jan", or "January 2027" alone. */
  describePeriod(period: Period): { title: string; dates?: string };
  /** "Mon", "W2", "Jan" or "2027". */
  formatAxisLabel(period: Period): string;
}

function getYear(date: string): string {
  return date.slice(0, 4);
}

export function usePeriodFormatter(): PeriodFormatter {
  const { t } = useTranslation();
  const { formatDate, formatDateRange } = useFormatter();
  const currentYear = getYear(useToday());

  function formatRange({ start, end }: DateRange): string {
    const range = formatDateRange(start, end);
    return getYear(end) === currentYear ? range : `${range} ${getYear(end)}`;
  }

  return {
    describePeriod({ unit, start, end }) {
      switch (unit) {
        case "week":
          return { title: t("time.week", getIsoWeek(start)), dates: formatRange({ start, end }) };
        case "month":
          return { title: formatDate(start, "month") };
        case "year":
          return { title: getYear(start) };
        default:
          return getYear(start) === getYear(end)
            ? { title: formatRange({ start, end }) }
            : { title: `${formatDate(start)} – ${formatDate(end)}` };
      }
    },

    formatAxisLabel({ unit, start }) {
      switch (unit) {
        case "week":
          return t("time.weekShort", getIsoWeek(start));
        case "month":
          return formatDate(start, "month").slice(0, 3);
        case "year":
          return getYear(start);
        default:
          return formatDate(start, "weekday");
      }
    },
  };
}
