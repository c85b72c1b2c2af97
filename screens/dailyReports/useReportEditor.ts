import { useState } from "react";
import { useTranslation } from "react-i18next";

import { pickReportChanges, type ReportValues, toReportValues } from "./reportSchema";
import { useConfirm } from "../../components";
import { MAX_LIST_LENGTH } from "../../constants/limits";
import { buildReportContent, type ReportContent } from "../../domain/dailyReports/content";
import type { ReportDay } from "../../domain/dailyReports/days";
import { buildCreateWrite, buildUpdateWrite } from "../../domain/replication/changes";
import { useRecordEditor } from "../../hooks/useRecordEditor";
import { useCurrentMember } from "../../hooks/useSession";
import { useAppSelector, useAppStore } from "../../hooks/useStore";
import { useToday } from "../../hooks/useToday";
import { createRefusal } from "../../services/apiErrors";
import { selectDayRecords, selectDayReport } from "../../store/selectors/dailyReportSelectors";
import { selectCompanyTable } from "../../store/selectors/recordSelectors";
import type { ProjectRecordEditorParams } from "../../types/navigation";
import type { DailyReport } from "../../types/records";
import { useStopTimer } from "../time/useStopTimer";

/** Without a record, `date` defaults to today and `memberId` to the current member. */
export type ReportEditorParams = ProjectRecordEditorParams & Partial<ReportDay>;

type Submission = Pick<DailyReport, "status" | "submittedAt">;

interface ReportEditor {
  day: ReportDay;
  /** The day's saved report. Saving goes to it even if another phone created it meanwhile. */
  report: DailyReport | undefined;
  initialValues: ReportValues;
  saveDraft(values: ReportValues): Promise<void>;
  /** Asks first. Resolves to false if the current member's timer still runs for this report. */
  stopOwnTimer(): Promise<boolean>;
  /** Resolves to false if the user keeps a running timer instead. */
  submitReport(values: ReportValues): Promise<boolean>;
}

function isTooLong(items: readonly unknown[]): boolean {
  return items.length > MAX_LIST_LENGTH;
}

export function useReportEditor(params: ReportEditorParams): ReportEditor {
  const { t } = useTranslation();
  const store = useAppStore();
  const confirm = useConfirm();
  const stopTimer = useStopTimer();
  const today = useToday();
  const currentMember = useCurrentMember();
  const { recordId, initialRecord, saveWrite } = useRecordEditor("dailyReports", params);
  const [day] = useState<ReportDay>(() => {
    const { projectId, date = today, memberId = currentMember.id } = initialRecord ?? params;
    return { projectId, date, memberId };
  });
  const report = useAppSelector((state) => selectDayReport(state, day));

  async function saveReport(fields: ReportValues & Submission): Promise<void> {
    if (report?.status === "submitted") {
      throw createRefusal("daily_report_submitted");
    }
    if (fields.content && Object.values(fields.content).some(isTooLong)) {
      throw createRefusal("limit_exceeded", { limit: String(MAX_LIST_LENGTH) });
    }
    await saveWrite(
      report
        ? buildUpdateWrite("dailyReports", report, pickReportChanges(report, fields))
        : buildCreateWrite("dailyReports", { id: recordId, ...day, ...fields }),
    );
  }

  async function stopOwnTimer(): Promise<boolean> {
    const { timeEntries } = selectDayRecords(store.getState(), day);
    const timer = timeEntries.find((entry) => entry.end === null);
    if (timer?.memberId !== currentMember.id) {
      return true;
    }
    const isConfirmed = await confirm({
      title: t("dailyReports.runningTimer.title"),
      message: t("dailyReports.runningTimer.message"),
      confirmLabel: t("dailyReports.runningTimer.confirm"),
    });
    return isConfirmed && (await stopTimer(timer)) !== undefined;
  }

  function buildCurrentContent(now: string): ReportContent {
    const state = store.getState();
    const catalogItems = selectCompanyTable(state, "catalogItems");
    return buildReportContent(selectDayRecords(state, day), catalogItems, now);
  }

  async function submitReport(values: ReportValues): Promise<boolean> {
    if (!values.signature && !(await stopOwnTimer())) {
      return false;
    }
    const submittedAt = new Date().toISOString();
    const content = values.content ?? buildCurrentContent(submittedAt);
    await saveReport({ ...values, status: "submitted", content, submittedAt });
    return true;
  }

  return {
    day,
    report,
    initialValues: toReportValues(initialRecord ?? report),
    saveDraft: (values) => saveReport({ ...values, status: "draft", submittedAt: null }),
    stopOwnTimer,
    submitReport,
  };
}
