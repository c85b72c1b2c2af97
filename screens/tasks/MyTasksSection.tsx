import type { ReactElement } from "react";

export function MyTasksSection(): ReactElement | null {
  return null;
}
