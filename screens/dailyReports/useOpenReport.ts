import { useNavigation } from "@react-navigation/native";

import type { ReportDay, ReportDayWithStatus } from "../../domain/dailyReports/days";
import { useIsProjectWritable } from "../../hooks/useRecords";

/** Returns a function that opens the day's form, or its report if that cannot be edited. */
export function useOpenReport(
  { projectId, memberId, date }: ReportDay,
  status: ReportDayWithStatus["status"],
): () => void {
  const navigation = useNavigation();
  const isEditable = useIsProjectWritable(projectId) && status !== "submitted";
  const day = { projectId, memberId, date };
  return () =>
    isEditable
      ? navigation.navigate("DailyReportForm", day)
      : navigation.navigate("DailyReportDetail", day);
}
