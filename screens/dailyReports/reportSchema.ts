import { z } from "zod";

import type { DailyReport } from "../../types/records";
import { noteText, shortText } from "../../utils/validators";

export const reportSchema = z.object({
  weather: shortText,
  notes: noteText,
  signature: z.custom<DailyReport["signature"]>(),
  // What the customer signed. Without a signature, the report follows the day's records.
  content: z.custom<DailyReport["content"]>(),
});

export type ReportValues = z.output<typeof reportSchema>;

export function toReportValues(report: DailyReport | undefined): ReportValues {
  const { weather = "", notes = "", signature = null, content = null } = report ?? {};
  return { weather, notes, signature, content: signature ? content : null };
}
