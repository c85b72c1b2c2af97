import { useOpenReport } from "./useOpenReport";
import { findReport } from "../../domain/dailyReports/days";
import { useProjectRecords } from "../../hooks/useRecords";
import { useCurrentMember } from "../../hooks/useSession";
import { useToday } from "../../hooks/useToday";
import type { DailyReport } from "../../types/records";

interface TodayReport {
  status: DailyReport["status"] | "pending";
  openReport(): void;
}

/** The current member's report of today, whether or not it has been written yet. */
export function useTodayReport(projectId: string): TodayReport {
  const day = { projectId, memberId: useCurrentMember().id, date: useToday() };
  const report = findReport(useProjectRecords("dailyReports", projectId), day);
  const status = report?.status ?? "pending";
  return { status, openReport: useOpenReport(day, status) };
}
