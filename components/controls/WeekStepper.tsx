import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PeriodStepper } from "./PeriodStepper";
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
    <PeriodStepper
      title={t("planning.week", { week: getIsoWeek(weekStart).week })}
      dates={formatDateRange(weekStart, addDays(weekStart, 6))}
      previousLabel={t("planning.previousWeek")}
      nextLabel={t("planning.nextWeek")}
      onStep={(direction) => onChange(addDays(weekStart, 7 * direction))}
    />
  );
}
