import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { useCompany } from "./useSession";
import { toLocalDate } from "../domain/calendar";

const CHECK_INTERVAL_MS = 60_000;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener("change", onTick);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Returns today's date in the company's time zone, and re-renders when it changes. */
export function useToday(): string {
  const { timeZone } = useCompany();
  return useSyncExternalStore(subscribeToClock, () => toLocalDate(Date.now(), timeZone));
}
