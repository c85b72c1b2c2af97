import type { Action } from "../../components";

export function useTimerQuickAction(_projectId: string): Required<Action> {
  return { label: "Timer", icon: "play-circle-outline", onPress: () => undefined };
}
