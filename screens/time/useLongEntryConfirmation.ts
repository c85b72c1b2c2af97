import { useTranslation } from "react-i18next";

import { useConfirm } from "../../components";
import { toLocalDate } from "../../domain/calendar";
import { calculateWorkedMinutes } from "../../domain/time/duration";
import type { NewTimeEntry } from "../../domain/time/writes";
import { useFormatter } from "../../hooks/useFormatter";

/** Returns a function that asks whether an entry of more than 14 hours is right. */
export function useLongEntryConfirmation(): (entry: NewTimeEntry) => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { formatDate, formatDuration, formatTime, timeZone } = useFormatter();

  return (entry) =>
    confirm({
      title: t("time.longEntry.title"),
      message: t("time.longEntry.message", {
        date: formatDate(toLocalDate(entry.start, timeZone), "weekdayLong"),
        time: formatTime(entry.start),
        duration: formatDuration(calculateWorkedMinutes(entry, Date.now())),
      }),
      confirmLabel: t("time.longEntry.confirm"),
      cancelLabel: t("time.longEntry.correct"),
    });
}
