import { buildProject, buildRecord, MEMBER_ID } from "./factories";

export const SITE = buildProject({ memberIds: [MEMBER_ID] });
export const REPORT_DAY = { projectId: SITE.id, memberId: MEMBER_ID, date: "2027-01-05" };

export function buildTask(fields = {}) {
  return buildRecord({
    projectId: SITE.id,
    title: "Seal shower corners",
    assigneeId: MEMBER_ID,
    due: null,
    status: "open",
    doneAt: null,
    doneById: null,
    ...fields,
  });
}

export function buildStep(fields = {}) {
  const defaults = { projectId: SITE.id, title: "Prime", order: 0, done: false, doneAt: null };
  return buildRecord({ ...defaults, ...fields });
}

export function buildUsage(fields = {}) {
  return buildRecord({
    ...REPORT_DAY,
    kind: "material",
    itemId: null,
    freeName: "Tile adhesive",
    qty: "50.000",
    unit: "kg",
    hours: null,
    unitPrice: null,
    ...fields,
  });
}

/** 07:32–16:17 in Berlin on the report day, which is 8 hours without the break. */
export function buildShift(fields = {}) {
  return buildRecord({
    projectId: SITE.id,
    memberId: MEMBER_ID,
    start: "2027-01-05T06:32:00Z",
    end: "2027-01-05T15:17:00Z",
    breakMin: 45,
    breakStartedAt: null,
    kind: "work",
    note: "",
    ...fields,
  });
}

export function buildDailyReport(fields = {}) {
  return buildRecord({
    ...REPORT_DAY,
    weather: "",
    notes: "",
    status: "submitted",
    signature: null,
    content: { timeEntries: [], usages: [], tasks: [], photos: [] },
    submittedAt: "2027-01-05T15:20:00Z",
    ...fields,
  });
}
