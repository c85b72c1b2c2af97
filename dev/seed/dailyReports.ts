import type { ApiUser } from "./apiUser";
import { DEMO_TIME_ZONE, type DemoCompany } from "./demoCompany";
import {
  buildReportContent,
  filterDayRecords,
  type SiteRecords,
} from "../../domain/dailyReports/content";
import { listReportDays } from "../../domain/dailyReports/days";
import type { WeatherKey } from "../../domain/dailyReports/weather";
import { extendStroke, SIGNATURE_CANVAS } from "../../domain/signature";
import type { CatalogItem } from "../../types/records";
import { sortBy } from "../../utils/collections";

const WEATHER_CYCLE: WeatherKey[] = ["cloudy", "rain", "cloudy", "sunny"];
const SIGNED_REPORT_NOTES =
  "Estrich am Fenster ist noch feucht. Frau Weber ist mit einem weiteren Trockentag einverstanden.";

/** Returns a row of slanted loops that get smaller, like a hasty signature. */
function drawSignature(): string {
  const points = Array.from({ length: 260 }, (_, index) => {
    const angle = index / 6;
    const loopHeight = 40 + 210 * Math.exp(-index / 60) + 30 * Math.sin(index / 17);
    const y = 420 - loopHeight * Math.cos(angle);
    return { x: 170 + index * 3.3 - 42 * Math.sin(angle) - (y - 420) * 0.3, y: y - index * 0.2 };
  });
  return points.reduce((path, point) => extendStroke(path, point, SIGNATURE_CANVAS.width), "");
}

async function loadSiteRecords(user: ApiUser): Promise<SiteRecords> {
  return {
    timeEntries: await user.listRecords("/time-entries"),
    usages: await user.listRecords("/usages"),
    tasks: await user.listRecords("/tasks"),
    photos: await user.listRecords("/photos"),
  };
}

/** On the latest worked day, Jonas's report is signed, Lena's a draft and Murat's missing. */
export async function seedDailyReports({ staff, today }: DemoCompany): Promise<void> {
  const { anna, jonas, lena, murat } = staff;
  const records = await loadSiteRecords(anna);
  const catalog = await anna.listRecords<CatalogItem>("/catalog-items");
  const catalogItems = Object.fromEntries(catalog.map((item) => [item.id, item]));
  const pastDays = listReportDays(
    { reports: [], entries: records.timeEntries },
    { today, timeZone: DEMO_TIME_ZONE },
  ).filter((day) => day.status === "missing");
  const latestDate = sortBy(pastDays, (day) => day.date).at(-1)?.date;

  for (const { projectId, memberId, date } of pastDays) {
    const isLatestDayOf = (user: ApiUser): boolean =>
      date === latestDate && memberId === user.memberId;
    if (isLatestDayOf(murat)) {
      continue;
    }
    const day = { projectId, memberId, date };
    const dayRecords = filterDayRecords(records, day, DEMO_TIME_ZONE);
    const content = buildReportContent(dayRecords, catalogItems, new Date().toISOString());
    const submittedAt = content.timeEntries.at(-1)?.end;
    await anna.post("/daily-reports", {
      ...day,
      status: isLatestDayOf(lena) ? "draft" : "submitted",
      weather: WEATHER_CYCLE[new Date(date).getUTCDate() % WEATHER_CYCLE.length],
      content,
      submittedAt,
      ...(isLatestDayOf(jonas) && {
        notes: SIGNED_REPORT_NOTES,
        signature: { signerName: "Claudia Weber", path: drawSignature(), signedAt: submittedAt },
      }),
    });
  }
}
