import { renderDailyReport } from "./dailyReport";
import { buildCompany } from "../test/factories";
import { buildDailyReport, buildShift, SITE } from "../test/siteWorkFactories";
import { createFormatter } from "../utils/formatter";

const MARKUP = "<b>Müller & Söhne</b>";

function renderReport(fields = {}, contentFields = {}) {
  const report = buildDailyReport(fields);
  return renderDailyReport({
    header: { company: buildCompany(), logoDataUri: null, project: SITE, customerName: "Weber" },
    report,
    content: { ...report.content, ...contentFields },
    memberName: "Jonas Keller",
    photoDataUris: [],
    formatter: createFormatter("en", "Europe/Berlin"),
  });
}

it("prints markup in notes, tasks and the signer's name literally", () => {
  const signature = { signerName: MARKUP, path: "M1 1L2 2", signedAt: "2027-01-05T15:20:00Z" };

  const html = renderReport({ notes: MARKUP, signature }, { tasks: [{ title: MARKUP }] });

  expect(html.match(/&lt;b&gt;Müller &amp; Söhne&lt;\/b&gt;/g)).toHaveLength(3);
});

it("prints the sum of the hours", () => {
  expect(renderReport({}, { timeEntries: [buildShift(), buildShift()] })).toContain("16:00 h");
});

it("prints no heading for an empty section", () => {
  expect(renderReport()).not.toMatch(/Hours|Material|Tasks done|Notes|Photos|signature/);
});
