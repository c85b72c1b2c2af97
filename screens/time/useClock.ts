import { useCallback, useSyncExternalStore } from "react";
import { AppState } from "react-native";

/** Enough for a value that is shown rounded to minutes. */
const DEFAULT_INTERVAL_MS = 30_000;

function getLatestTickMs(intervalMs: number, originMs: number): number {
  return originMs + Math.floor((Date.now() - originMs) / intervalMs) * intervalMs;
}

function subscribeToTicks(intervalMs: number, originMs: number, onTick: () => void): () => void {
  let timeout: ReturnType<typeof setTimeout> | undefined;

  // Aiming at the next tick each time keeps the display from skipping a second.
  function handleTick(): void {
    const nextTickMs = getLatestTickMs(intervalMs, originMs) + intervalMs;
    clearTimeout(timeout);
    timeout = setTimeout(handleTick, nextTickMs - Date.now());
    onTick();
  }

  handleTick();
  const subscription = AppState.addEventListener("change", handleTick);
  return () => {
    clearTimeout(timeout);
    subscription.remove();
  };
}

/** Re-renders every `intervalMs`, counted from `originMs`, and returns the latest tick's time. */
export function useClock(intervalMs = DEFAULT_INTERVAL_MS, originMs = 0): number {
  const subscribe = useCallback(
    (onTick: () => void) => subscribeToTicks(intervalMs, originMs, onTick),
    [intervalMs, originMs],
  );
  return useSyncExternalStore(subscribe, () => getLatestTickMs(intervalMs, originMs));
}
