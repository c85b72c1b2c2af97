import { isWeekend } from "date-fns/isWeekend";
import { parseISO } from "date-fns/parseISO";

import { DEMO_TIME_ZONE, type DemoCompany } from "./demoCompany";
import type { DemoProjects } from "./projects";
import type { DemoStaff } from "./staff";
import { addDays, toInstant } from "../../domain/calendar";
import { MINUTE_MS } from "../../domain/time/rules";
import type { Schemas } from "../../types/records";

type EntryFields = Pick<Schemas["TimeEntryCreate"], "breakMin" | "kind" | "note">;
type Shift = [
  member: keyof DemoStaff,
  project: keyof DemoProjects,
  startTime: string,
  endTime: string,
  fields?: EntryFields,
];

const SHOP_DAY: Shift[] = [
  ["murat", "shop", "13:00", "18:30"],
  ["lena", "shop", "13:00", "18:00"],
];

const BATHROOM_DAY: Shift[] = [
  ["jonas", "bathroom", "07:30", "11:45"],
  ["murat", "bathroom", "07:30", "10:00"],
];

const TWO_SITE_DAY: Shift[] = [
  ["jonas", "bathroom", "07:00", "07:30", { kind: "travel" }],
  ["jonas", "bathroom", "07:30", "15:45", { breakMin: 45 }],
  ["murat", "stairwell", "07:30", "15:30", { breakMin: 30 }],
  ["lena", "stairwell", "08:00", "13:30"],
];

/** Murat's break is too short, so that the evaluation has a hint to show. */
const LATEST_DAY: Shift[] = [
  ["jonas", "bathroom", "06:50", "07:32", { kind: "travel", note: "Fliesenkleber abgeholt" }],
  ["jonas", "bathroom", "07:32", "16:17", { breakMin: 45, note: "Dusche abgedichtet" }],
  ["murat", "bathroom", "07:30", "12:00", { note: "Boden ausgeglichen" }],
  ["murat", "stairwell", "12:00", "12:25", { kind: "travel" }],
  ["murat", "stairwell", "12:25", "16:30", { breakMin: 15 }],
  [
    "lena",
    "stairwell",
    "07:45",
    "16:15",
    { breakMin: 30, note: "2. OG gespachtelt und grundiert" },
  ],
];

/** Returns the weekdays from `firstOffset` to `lastOffset` days after `today`. */
function listWorkdays(today: string, firstOffset: number, lastOffset: number): string[] {
  return Array.from({ length: lastOffset - firstOffset + 1 }, (_, index) =>
    addDays(today, firstOffset + index),
  ).filter((date) => !isWeekend(parseISO(date)));
}

async function seedShifts(company: DemoCompany, dates: string[], shifts: Shift[]): Promise<void> {
  for (const date of dates) {
    for (const [member, project, startTime, endTime, fields] of shifts) {
      await company.staff[member].post("/time-entries", {
        projectId: company.projects[project].id,
        start: toInstant(date, startTime, DEMO_TIME_ZONE),
        end: toInstant(date, endTime, DEMO_TIME_ZONE),
        source: "timer",
        ...fields,
      });
    }
  }
}

/** Today's entries count back from the current time, and are cut off at midnight. */
async function seedToday({ staff, projects, today }: DemoCompany): Promise<void> {
  const nowMs = Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
  const midnightMs = Date.parse(toInstant(today, "00:00", DEMO_TIME_ZONE));
  const getPastInstant = (minutes: number): string =>
    new Date(Math.max(midnightMs, nowMs - minutes * MINUTE_MS)).toISOString();

  const finishedEntries = [
    { user: staff.jonas, project: projects.bathroom, kind: "travel", minutesAgo: [222, 192] },
    { user: staff.murat, project: projects.bathroom, kind: "work", minutesAgo: [190, 10] },
    { user: staff.lena, project: projects.stairwell, kind: "work", minutesAgo: [170, 20] },
  ] as const;
  for (const { user, project, kind, minutesAgo } of finishedEntries) {
    const [start, end] = minutesAgo.map(getPastInstant);
    if (start !== end) {
      await user.post("/time-entries", { projectId: project.id, start, end, kind });
    }
  }
  await staff.jonas.post("/time-entries", {
    projectId: projects.bathroom.id,
    start: getPastInstant(192),
  });
}

export async function seedTimeEntries(company: DemoCompany): Promise<void> {
  const recentDates = listWorkdays(company.today, -5, -1);
  await seedShifts(company, listWorkdays(company.today, -26, -19).slice(-3), SHOP_DAY);
  await seedShifts(company, listWorkdays(company.today, -12, -6).slice(-2), BATHROOM_DAY);
  await seedShifts(company, recentDates.slice(0, -1), TWO_SITE_DAY);
  await seedShifts(company, recentDates.slice(-1), LATEST_DAY);
  await seedToday(company);
}
