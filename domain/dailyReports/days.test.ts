import { listReportDays } from "./days";
import { buildDailyReport, buildShift } from "../../test/siteWorkFactories";

function listStatuses({ reports = [], entries = [], today = "2027-01-06" }) {
  const days = listReportDays({ reports, entries }, { today, timeZone: "Europe/Berlin" });
  return days.map((day) => day.status);
}

it("lists a worked day without a report once, as missing", () => {
  expect(listStatuses({ entries: [buildShift(), buildShift()] })).toEqual(["missing"]);
});

it("lists today's work without a report as pending", () => {
  expect(listStatuses({ entries: [buildShift()], today: "2027-01-05" })).toEqual(["pending"]);
});

it.each([
  ["2027-02-04", ["missing"]],
  ["2027-02-05", []],
])("asks for a missing report for 30 days, so on %s lists %j", (today, expectedStatuses) => {
  expect(listStatuses({ entries: [buildShift()], today })).toEqual(expectedStatuses);
});

it("lists a report without a time entry", () => {
  expect(listStatuses({ reports: [buildDailyReport()] })).toEqual(["submitted"]);
});

it("applies a report only to its own member and project", () => {
  const entries = [buildShift(), buildShift({ memberId: "b" }), buildShift({ projectId: "b" })];

  const statuses = listStatuses({ entries, reports: [buildDailyReport()] });

  expect(statuses).toEqual(["submitted", "missing", "missing"]);
});
