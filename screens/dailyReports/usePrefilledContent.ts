import { useMemo } from "react";

import { buildReportContent, type ReportContent } from "../../domain/dailyReports/content";
import type { ReportDay } from "../../domain/dailyReports/days";
import { useCompanyTable } from "../../hooks/useRecords";
import { useAppSelector } from "../../hooks/useStore";
import { selectDayRecords } from "../../store/selectors/dailyReportSelectors";

/** Returns the content that the day's report would store if it were submitted now. */
export function usePrefilledContent(day: ReportDay): ReportContent {
  const records = useAppSelector((state) => selectDayRecords(state, day));
  const catalogItems = useCompanyTable("catalogItems");
  return useMemo(
    () => buildReportContent(records, catalogItems, new Date().toISOString()),
    [catalogItems, records],
  );
}
