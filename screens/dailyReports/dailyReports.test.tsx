import { act, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { DailyReportDetailScreen } from "./DailyReportDetailScreen";
import { DailyReportFormScreen } from "./DailyReportFormScreen";
import { DailyReportListScreen } from "./DailyReportListScreen";
import { SignatureScreen } from "./SignatureScreen";
import { MAX_NOTE_LENGTH } from "../../constants/limits";
import { fillFields, listQueuedRequests, pressButton, pressControl } from "../../test/interactions";
import { renderScreen } from "../../test/renderScreen";
import {
  buildDailyReport,
  buildShift,
  buildUsage,
  REPORT_DAY,
  SITE,
} from "../../test/siteWorkFactories";
import { installFakeClock } from "../../test/timeFactories";

installFakeClock("10:00");

const CLOSED_SITE = { ...SITE, status: "done" };
const SIGNATURE = { signerName: "Weber", path: "M1 1L2 2", signedAt: "2027-01-05T15:00:00Z" };
const DRAFT_FIELDS = { status: "draft", submittedAt: null, weather: "rain", notes: "Damp screed" };

function renderDay(Screen, records = {}, role = "worker") {
  return renderScreen(Screen, {
    params: REPORT_DAY,
    records: { projects: [SITE], ...records },
    role,
  });
}

describe("form", () => {
  it("is pre-filled with the day's time and material", async () => {
    await renderDay(DailyReportFormScreen, { timeEntries: [buildShift()], usages: [buildUsage()] });

    expect(screen.getByText("07:32–16:17 · 45 min break")).toBeVisible();
    expect(screen.getByText("Tile adhesive")).toBeVisible();
  });

  it("leaves out material that was logged after the customer signed", async () => {
    const dailyReports = [buildDailyReport({ ...DRAFT_FIELDS, signature: SIGNATURE })];

    await renderDay(DailyReportFormScreen, { dailyReports, usages: [buildUsage()] });

    expect(screen.getByText("As signed by the customer")).toBeVisible();
    expect(screen.queryByText("Tile adhesive")).toBeNull();
  });

  it("asks for no signature under notes that are too long to save", async () => {
    await renderDay(DailyReportFormScreen);

    await fillFields({ Notes: "x".repeat(MAX_NOTE_LENGTH + 1) });
    await pressButton(/Customer signature/);

    expect(screen.getByRole("alert")).toHaveTextContent(/characters/);
  });

  it("saves into the day's existing draft", async () => {
    const draft = buildDailyReport({ status: "draft", content: null, submittedAt: null });
    const phone = await renderDay(DailyReportFormScreen, { dailyReports: [draft] });

    await pressControl("radio", "Rain");
    await pressButton("More actions");
    await pressButton(/Save as draft/);

    expect(listQueuedRequests(phone)).toEqual([
      { method: "PATCH", path: `/daily-reports/${draft.id}`, body: { weather: "rain" } },
    ]);
  });

  it("submits nothing when the member keeps the timer running", async () => {
    const timeEntries = [buildShift({ end: null })];
    const phone = await renderDay(DailyReportFormScreen, { timeEntries });

    await pressButton("Submit report");
    await pressButton("Cancel");

    expect(listQueuedRequests(phone)).toEqual([]);
  });

  it("submits nothing when another phone has submitted the report", async () => {
    const phone = await renderDay(DailyReportFormScreen, { dailyReports: [buildDailyReport()] });

    await pressButton("Submit report");

    expect(listQueuedRequests(phone)).toEqual([]);
  });
});

describe("signed draft", () => {
  const signedDraft = buildDailyReport({ ...DRAFT_FIELDS, signature: SIGNATURE });

  it("shows its notes without a field to edit them", async () => {
    await renderDay(DailyReportFormScreen, { dailyReports: [signedDraft] });

    expect(screen.getByText("Damp screed")).toBeVisible();
    expect(screen.queryByLabelText("Notes")).toBeNull();
  });

  it("shows its weather without the choices", async () => {
    await renderDay(DailyReportFormScreen, { dailyReports: [signedDraft] });

    expect(screen.getByText("Rain")).toBeVisible();
    expect(screen.queryByRole("radio")).toBeNull();
  });

  it("can be edited after its signature is removed", async () => {
    await renderDay(DailyReportFormScreen, { dailyReports: [signedDraft] });

    await pressButton("Remove signature");
    await pressButton("Remove");

    expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Damp screed");
  });

  it("is saved with the weather and notes that the customer saw", async () => {
    const { content } = signedDraft;
    const phone = await renderScreen(DailyReportFormScreen, {
      params: { ...REPORT_DAY, signature: SIGNATURE, content },
      records: {
        projects: [SITE],
        dailyReports: [buildDailyReport({ ...DRAFT_FIELDS, content: null })],
      },
    });

    await pressButton("More actions");
    await pressButton(/Save as draft/);

    expect(listQueuedRequests(phone).map(({ body }) => body)).toEqual([
      { weather: "rain", notes: "Damp screed", signature: SIGNATURE, content },
    ]);
  });
});

describe("submitted report", () => {
  it("shows its stored content instead of the current records", async () => {
    const usages = [
      { name: "Tile adhesive", kind: "material", qty: "25", unit: "kg", hours: null },
    ];
    const report = buildDailyReport({ content: { ...buildDailyReport().content, usages } });

    await renderDay(DailyReportDetailScreen, { dailyReports: [report], usages: [buildUsage()] });

    expect(screen.getByText(/ kg$/)).toHaveTextContent("25 kg");
  });

  it.each([
    ["office", "active", true],
    ["office", "done", false],
    ["worker", "active", false],
  ])("offers reopening to role %s in status %s: %s", async (role, status, isExpected) => {
    const records = { projects: [{ ...SITE, status }], dailyReports: [buildDailyReport()] };

    await renderDay(DailyReportDetailScreen, records, role);

    expect(screen.queryByRole("button", { name: "Reopen report" }) !== null).toBe(isExpected);
  });
});

describe("list", () => {
  it("shows a worked day without a report as missing", async () => {
    const timeEntries = [buildShift()];

    await renderDay(DailyReportListScreen, { timeEntries }, "office");

    expect(screen.getByRole("button", { name: /Anna Becker/ })).toHaveTextContent(/Missing/);
  });

  it("asks for no report in a closed project", async () => {
    const records = { projects: [CLOSED_SITE], timeEntries: [buildShift()] };

    await renderDay(DailyReportListScreen, records, "office");

    expect(screen.getByText("No reports yet")).toBeVisible();
  });
});

describe("signature", () => {
  it("cannot be used while the pad is empty", async () => {
    await renderDay(SignatureScreen);

    expect(screen.getByRole("button", { name: "Use signature" })).toBeDisabled();
  });

  it("can be used after a stroke", async () => {
    await renderDay(SignatureScreen);

    await act(async () => fireGestureHandler(getByGestureTestId("signature"), [{ x: 0, y: 0 }]));

    expect(screen.getByRole("button", { name: "Use signature" })).toBeEnabled();
  });
});
