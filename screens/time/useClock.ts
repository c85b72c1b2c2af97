import { useCallback, useSyncExternalStore } from "react";
import { AppState } from "react-native";

/** Totals are rounded to minutes, so at half a minute they never trail the timer's clock. */
const TOTALS_RESOLUTION_MS = 30_000;

function subscribeToClock(resolutionMs: number, onTick: () => void): () => void {
  let timeout: ReturnType<typeof setTimeout> | undefined;

  // Aiming at the next boundary each time keeps the display from skipping a second.
  function handleTick(): void {
    clearTimeout(timeout);
    timeout = setTimeout(handleTick, resolutionMs - (Date.now() % resolutionMs));
    onTick();
  }

  handleTick();
  const subscription = AppState.addEventListener("change", handleTick);
  return () => {
    clearTimeout(timeout);
    subscription.remove();
  };
}

/** Returns the current time rounded down to `resolutionMs`, and re-renders when that changes. */
export function useClock(resolutionMs = TOTALS_RESOLUTION_MS): number {
  const subscribe = useCallback(
    (onTick: () => void) => subscribeToClock(resolutionMs, onTick),
    [resolutionMs],
  );
  return useSyncExternalStore(
    subscribe,
    () => Math.floor(Date.now() / resolutionMs) * resolutionMs,
  );
}
