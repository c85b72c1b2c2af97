import { useLongEntryConfirmation } from "./useLongEntryConfirmation";
import { useOpenTimeEntry } from "./useOpenTimeEntry";
import { isLongEntry } from "../../domain/time/rules";
import { buildTimerStop, getStopFields } from "../../domain/time/writes";
import { useAppDispatch } from "../../hooks/useStore";
import { enqueueWrite } from "../../store/thunks/writeThunks";
import type { TimeEntry } from "../../types/records";

/**
 * Returns a function that stops a timer and resolves to the finished entry. Above 14 hours it asks
 * first; if the member wants to correct the entry, it opens the form and resolves to undefined.
 */
export function useStopTimer(): (timer: TimeEntry) => Promise<TimeEntry | undefined> {
  const dispatch = useAppDispatch();
  const confirmLongEntry = useLongEntryConfirmation();
  const openEntry = useOpenTimeEntry();

  return async (timer) => {
    const nowMs = Date.now();
    const entry = { ...timer, ...getStopFields(timer, nowMs) };
    if (isLongEntry(entry) && !(await confirmLongEntry(entry))) {
      openEntry(timer);
      return undefined;
    }
    await dispatch(enqueueWrite(buildTimerStop(timer, nowMs)));
    return entry;
  };
}
