import type { ReactElement } from "react";

export function PlannedTodaySection(): ReactElement | null {
  return null;
}
