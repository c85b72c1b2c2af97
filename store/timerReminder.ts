import { t } from "i18next";

import type { Runtime } from ".";
import { selectRunningTimer } from "./selectors/timeSelectors";
import type { RootState } from "./types";
import { getReminderTimeMs } from "../domain/time/rules";

const REMINDER_ID = "long-running-timer";

/** Returns null when no reminder is due, and undefined while the stored state is still loading. */
function selectReminderTimeMs(state: RootState): number | null | undefined {
  if (state.session.account === null) {
    return state.session.isRestored ? null : undefined;
  }
  if (!state.records.areStoredScopesLoaded) {
    return undefined;
  }
  const timer = selectRunningTimer(state);
  return timer ? getReminderTimeMs(timer) : null;
}

/**
 * Keeps the 10-hour notification in step with the running timer. It follows the store and not a
 * component, because a background synchronization can stop the timer while no view exists.
 */
export function watchTimerReminder({ store, services }: Runtime): void {
  const { notifications } = services.device;
  let scheduledTimeMs: number | null | undefined;
  let latestUpdate = Promise.resolve();

  function updateReminder(timeMs: number | null): Promise<void> {
    if (timeMs === null || timeMs <= Date.now()) {
      return notifications.cancelNotification(REMINDER_ID);
    }
    const lng = store.getState().preferences.language ?? undefined;
    return notifications.scheduleNotification({
      id: REMINDER_ID,
      title: t("time.reminder.title", { lng }),
      body: t("time.reminder.body", { lng }),
      date: new Date(timeMs),
    });
  }

  store.subscribe(() => {
    const timeMs = selectReminderTimeMs(store.getState());
    if (timeMs !== undefined && timeMs !== scheduledTimeMs) {
      scheduledTimeMs = timeMs;
      // In sequence, so that a cancellation cannot overtake a pending permission prompt. The timer
      // works without its reminder, so a failure is not reported.
      latestUpdate = latestUpdate.then(() => updateReminder(timeMs)).catch(() => undefined);
    }
  });
}
