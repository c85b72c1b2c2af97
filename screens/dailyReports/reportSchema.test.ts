import { pickReportChanges, toReportValues } from "./reportSchema";
import { buildDailyReport } from "../../test/siteWorkFactories";

const signature = { signerName: "Weber", path: "M1 1L2 2", signedAt: "2027-01-05T15:00:00Z" };
const signedDraft = buildDailyReport({ status: "draft", signature, submittedAt: null });

it.each([{ notes: "Added later" }, { weather: "snow" }])(
  "refuses %j under an unchanged signature",
  (changes) => {
    const values = { ...toReportValues(signedDraft), ...changes };

    expect(() => pickReportChanges(signedDraft, values)).toThrow("daily_report_signed");
  },
);

it("changes the notes together with the removal of the signature", () => {
  const changes = { notes: "Added later", signature: null, content: null };
  const values = { ...toReportValues(signedDraft), ...changes };

  expect(pickReportChanges(signedDraft, values)).toEqual(changes);
});
