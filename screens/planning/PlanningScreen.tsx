import type { ReactElement } from "react";

export function PlanningScreen(): ReactElement | null {
  return null;
}
