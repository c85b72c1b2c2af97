import { useCallback, useSyncExternalStore } from "react";
import { AppState } from "react-native";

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
export function useClock(resolutionMs: number): number {
  const subscribe = useCallback(
    (onTick: () => void) => subscribeToClock(resolutionMs, onTick),
    [resolutionMs],
  );
  return useSyncExternalStore(
    subscribe,
    () => Math.floor(Date.now() / resolutionMs) * resolutionMs,
  );
}
