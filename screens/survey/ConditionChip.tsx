import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StatusChip } from "../../components";
import { type Condition, CONDITION_TONES } from "../../constants/conditions";

export function ConditionChip({ condition }: { condition: Condition }): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusChip label={t(`survey.conditions.${condition}`)} tone={CONDITION_TONES[condition]} />
  );
}
