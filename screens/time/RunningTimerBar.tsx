import type { ReactElement } from "react";

export function RunningTimerBar(_props: { isHidden: boolean }): ReactElement | null {
  return null;
}
