import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { usePeriodFormatter } from "./usePeriodFormatter";
import { PeriodStepper } from "../../components";
import { type Period, shiftPeriod } from "../../domain/time/periods";

interface PeriodNavigatorProps {
  period: Period;
  onChange(period: Period): void;
}

export function PeriodNavigator({ period, onChange }: PeriodNavigatorProps): ReactElement {
  const { t } = useTranslation();
  const { describePeriod } = usePeriodFormatter();
  return (
    <PeriodStepper
      {...describePeriod(period)}
      previousLabel={t("time.previousPeriod")}
      nextLabel={t("time.nextPeriod")}
      onStep={(direction) => onChange(shiftPeriod(period, direction))}
    />
  );
}
