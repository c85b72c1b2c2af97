import { z } from "zod";

import { createRefusal } from "../../services/apiErrors";
import type { DailyReport } from "../../types/records";
import { pickChangedFields } from "../../utils/collections";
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

/** Returns the fields to send. Throws if they would change the text under a saved signature. */
export function pickReportChanges<Fields extends ReportValues>(
  report: DailyReport,
  fields: Fields,
): Partial<Fields> {
  const changes = pickChangedFields(report, fields);
  if (changes.signature) {
    // A colleague may have changed the text on the server since this phone last synchronized.
    return { ...changes, weather: fields.weather, notes: fields.notes };
  }
  if (fields.signature && ("weather" in changes || "notes" in changes)) {
    throw createRefusal("daily_report_signed");
  }
  return changes;
}
