import { useTranslation } from "react-i18next";

import { useTimer } from "./useTimer";
import type { Action } from "../../components";
import { useCompanyRecord } from "../../hooks/useRecords";

export function useTimerQuickAction(projectId: string): Required<Action> {
  const { t } = useTranslation();
  const project = useCompanyRecord("projects", projectId);
  const { runningTimer, startTimer, stopTimer } = useTimer();

  if (runningTimer?.projectId === projectId) {
    return {
      label: t("time.timer.stop"),
      icon: "stop-circle-outline",
      onPress: () => stopTimer(runningTimer),
    };
  }
  return {
    label: t("time.timer.title"),
    icon: "play-circle-outline",
    onPress: () => project && startTimer(project),
  };
}
