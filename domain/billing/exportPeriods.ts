import { addDays } from "../calendar";

export const EXPORT_PERIODS = ["lastMonth", "thisMonth", "thisYear", "lastYear"] as const;

export type ExportPeriod = (typeof EXPORT_PERIODS)[number];

/** Both dates are included. */
export function getExportRange(
  period: ExportPeriod,
  today: string,
): { start: string; end: string } {
  const getMonthStart = (date: string): string => `${date.slice(0, 7)}-01`;
  const getYearStart = (date: string): string => `${date.slice(0, 4)}-01-01`;
  const lastMonthEnd = addDays(getMonthStart(today), -1);
  const lastYearEnd = addDays(getYearStart(today), -1);
  const ranges = {
    lastMonth: { start: getMonthStart(lastMonthEnd), end: lastMonthEnd },
    thisMonth: { start: getMonthStart(today), end: today },
    thisYear: { start: getYearStart(today), end: today },
    lastYear: { start: getYearStart(lastYearEnd), end: lastYearEnd },
  };
  return ranges[period];
}
