import type { ReactElement } from "react";

export function TodayReportSection(_props: {
  currentProjectId: string | undefined;
}): ReactElement | null {
  return null;
}
