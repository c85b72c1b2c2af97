import { useTranslation } from "react-i18next";

import { useFormatter } from "./useFormatter";
import { useToday } from "./useToday";
import { addDays } from "../domain/calendar";

/** Returns a function that names a date: "Today", "Monday, 11 January", or with another year. */
export function useDayTitle(): (date: string) => string {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();

  return (date) => {
    if (date === today) {
      return t("common.today");
    }
    if (date === addDays(today, -1)) {
      return t("common.yesterday");
    }
    const isThisYear = date.slice(0, 4) === today.slice(0, 4);
    return formatDate(date, isThisYear ? "weekdayLong" : "full");
  };
}
