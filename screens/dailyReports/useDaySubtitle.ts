import type { ReportDay } from "../../domain/dailyReports/days";
import { useFormatter } from "../../hooks/useFormatter";
import { useCompanyRecord } from "../../hooks/useRecords";

/** "Tue, 12 Jan · Bathroom renovation". */
export function useDaySubtitle({ projectId, date }: ReportDay): string {
  const { formatDate } = useFormatter();
  const project = useCompanyRecord("projects", projectId);
  return [formatDate(date, "weekdayShort"), project?.name].filter(Boolean).join(" · ");
}
