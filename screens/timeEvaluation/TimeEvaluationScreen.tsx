import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Evaluation } from "./Evaluation";
import { PeriodSheet } from "./PeriodSheet";
import { type Action, IconButton, ScreenLayout, TopBar } from "../../components";
import { getPeriod } from "../../domain/time/periods";
import { useToday } from "../../hooks/useToday";
import { PeriodNavigator } from "../time/PeriodNavigator";

export function TimeEvaluationScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [period, setPeriod] = useState(() => getPeriod("week", today));
  const [isChoosingPeriod, setIsChoosingPeriod] = useState(false);
  const periodAction: Required<Action> = {
    label: t("timeEvaluation.period.choose"),
    icon: "calendar-range-outline",
    onPress: () => setIsChoosingPeriod(true),
  };

  const topBar = (
    <TopBar title={t("timeEvaluation.title")} actions={<IconButton {...periodAction} />}>
      <PeriodNavigator period={period} onChange={setPeriod} />
    </TopBar>
  );
  return (
    <ScreenLayout topBar={topBar}>
      <Evaluation
        filter={{ period }}
        groupings={["person", "project", "week"]}
        emptyAction={periodAction}
      />
      {isChoosingPeriod && (
        <PeriodSheet
          period={period}
          onSelect={setPeriod}
          onClose={() => setIsChoosingPeriod(false)}
        />
      )}
    </ScreenLayout>
  );
}
