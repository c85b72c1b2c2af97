import { z } from "zod";

import type { DailyReport } from "../../types/records";
import { noteText, shortText } from "../../utils/validators";

export const reportSchema = z.object({
  weather: shortText,
  notes: noteText,
  // The signature screen validates it.
  signature: z.custom<DailyReport["signature"]>(),
});

export type ReportValues = z.output<typeof reportSchema>;

export function toReportValues(report: DailyReport | undefined): ReportValues {
  const { weather = "", notes = "", signature = null } = report ?? {};
  return { weather, notes, signature };
}
