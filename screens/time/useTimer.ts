import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { useTranslation } from "react-i18next";
import { v4 as createUuid } from "uuid";

import { useOpenTimeEntry } from "./useOpenTimeEntry";
import { useProblemMessage } from "./useProblemMessage";
import { useStopTimer } from "./useStopTimer";
import { showToast } from "../../components";
import { calculateWorkedMinutes } from "../../domain/time/duration";
import { findEntryAt } from "../../domain/time/rules";
import {
  buildNewEntry,
  buildTimerPause,
  buildTimerResumption,
  buildTimerStart,
} from "../../domain/time/writes";
import { useAction } from "../../hooks/useAction";
import { useFormatter } from "../../hooks/useFormatter";
import { useAppSelector, useAppStore } from "../../hooks/useStore";
import { selectMemberId } from "../../store/selectors/sessionSelectors";
import { selectMemberEntries, selectRunningTimer } from "../../store/selectors/timeSelectors";
import { enqueueWrite } from "../../store/thunks/writeThunks";
import type { Project, TimeEntry } from "../../types/records";

interface TimerControls {
  runningTimer: TimeEntry | undefined;
  /** Also stops the running timer. */
  startTimer(project: Project, kind?: TimeEntry["kind"]): void;
  toggleBreak(timer: TimeEntry): void;
  stopTimer(timer: TimeEntry): void;
}

function playHapticFeedback(): void {
  void impactAsync(ImpactFeedbackStyle.Medium);
}

/** Controls the signed-in member's timer. */
export function useTimer(): TimerControls {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const store = useAppStore();
  const finishEntry = useStopTimer();
  const describeProblem = useProblemMessage();
  const openEntry = useOpenTimeEntry();
  const memberId = useAppSelector(selectMemberId);
  const runningTimer = useAppSelector(selectRunningTimer);

  const [startTimer] = useAction(async (project: Project, kind: TimeEntry["kind"] = "work") => {
    const now = new Date();
    const entry = findEntryAt(selectMemberEntries(store.getState(), memberId), now.getTime());
    if (entry) {
      showToast(describeProblem({ code: "time_entry_overlap", entry }), { isError: true });
      return;
    }
    const timer = buildNewEntry({
      id: createUuid(),
      projectId: project.id,
      memberId,
      start: now.toISOString(),
      kind,
      source: "timer",
    });
    playHapticFeedback();
    await store.dispatch(enqueueWrite(buildTimerStart(timer, project, runningTimer)));
  });

  const [toggleBreak] = useAction((timer: TimeEntry) => {
    const buildWrite = timer.breakStartedAt ? buildTimerResumption : buildTimerPause;
    playHapticFeedback();
    return store.dispatch(enqueueWrite(buildWrite(timer, Date.now())));
  });

  const [stopTimer] = useAction(async (timer: TimeEntry) => {
    playHapticFeedback();
    const entry = await finishEntry(timer);
    if (entry) {
      const duration = formatDuration(calculateWorkedMinutes(entry, Date.now()));
      const action = { label: t("common.edit"), onPress: (): void => openEntry(entry) };
      showToast(t("time.timer.saved", { duration }), { action });
    }
  });

  return { runningTimer, startTimer, toggleBreak, stopTimer };
}
