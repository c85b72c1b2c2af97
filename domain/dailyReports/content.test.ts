import { buildReportContent, calculateReportedMinutes, filterDayRecords } from "./content";
import { MEMBER_ID } from "../../test/factories";
import { buildShift, buildTask, buildUsage, REPORT_DAY, SITE } from "../../test/siteWorkFactories";

const NO_RECORDS = { timeEntries: [], usages: [], tasks: [], photos: [] };
const NOW = "2027-01-05T09:32:00Z";

function buildRecords({ memberId = MEMBER_ID, instant = NOW, date = REPORT_DAY.date }) {
  return {
    timeEntries: [buildShift({ memberId, start: instant })],
    usages: [buildUsage({ memberId, date })],
    tasks: [buildTask({ status: "done", doneById: memberId, doneAt: instant })],
    photos: [{ projectId: SITE.id, createdBy: memberId, takenAt: instant }],
  };
}

describe("filterDayRecords", () => {
  it.each(["2027-01-04T23:00:00Z", "2027-01-05T22:59:59Z"])(
    "keeps records of %s, which is the day in Berlin",
    (instant) => {
      const records = buildRecords({ instant });

      expect(filterDayRecords(records, REPORT_DAY, "Europe/Berlin")).toEqual(records);
    },
  );

  it.each([
    ["a colleague", { memberId: "colleague" }],
    ["the day before", { instant: "2027-01-04T22:59:59Z", date: "2027-01-04" }],
    ["the day after", { instant: "2027-01-05T23:00:00Z", date: "2027-01-06" }],
  ])("leaves out records of %s", (_name, fields) => {
    expect(filterDayRecords(buildRecords(fields), REPORT_DAY, "Europe/Berlin")).toEqual(NO_RECORDS);
  });
});

describe("buildReportContent", () => {
  it("copies the catalogue name of a usage and not its price", () => {
    const usages = [buildUsage({ itemId: "item", freeName: null, unitPrice: "1.20" })];

    const content = buildReportContent({ ...NO_RECORDS, usages }, { item: { name: "Grout" } }, NOW);

    expect(content.usages).toEqual([
      { name: "Grout", kind: "material", qty: "50.000", unit: "kg", hours: null },
    ]);
  });

  it.each([
    ["up to now", null, 180],
    ["up to its open break", "2027-01-05T08:32:00Z", 120],
  ])("counts a running timer %s", (_name, breakStartedAt, expectedMinutes) => {
    const timeEntries = [buildShift({ end: null, breakMin: 0, breakStartedAt })];

    const content = buildReportContent({ ...NO_RECORDS, timeEntries }, {}, NOW);

    expect(calculateReportedMinutes(content.timeEntries[0])).toBe(expectedMinutes);
  });
});

it("reports the minutes between the printed times, whatever their seconds", () => {
  const entry = buildShift({
    start: "2027-01-05T07:00:05Z",
    end: "2027-01-05T08:00:55Z",
    breakMin: 0,
  });

  expect(calculateReportedMinutes(entry)).toBe(60);
});
