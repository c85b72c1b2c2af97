import { StackActions, type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ReportStatusChip } from "./ReportStatusChip";
import { NotesCard, WeatherRow } from "./ReportTexts";
import { SignatureCard } from "./SignatureCard";
import { StoredContentSection } from "./StoredContentSection";
import { useDaySubtitle } from "./useDaySubtitle";
import { usePrefilledContent } from "./usePrefilledContent";
import { usePrintReport } from "./usePrintReport";
import {
  AppText,
  Avatar,
  BottomBar,
  Button,
  ListRow,
  MissingRecordScreen,
  RowGroup,
  ScreenLayout,
  ScrollBody,
  TopBar,
  useConfirm,
} from "../../components";
import type { ReportContent } from "../../domain/dailyReports/content";
import type { ReportDay } from "../../domain/dailyReports/days";
import { useAction } from "../../hooks/useAction";
import { useFormatter } from "../../hooks/useFormatter";
import { useCompanyRecord, useIsProjectWritable } from "../../hooks/useRecords";
import { usePermissions } from "../../hooks/useSession";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { selectDayReport } from "../../store/selectors/dailyReportSelectors";
import { updateRecord } from "../../store/thunks/writeThunks";
import type { DailyReport } from "../../types/records";
import { formatInstant } from "../../utils/siteWorkTexts";

interface ReportProps {
  report: DailyReport;
}

function ReportFacts({ report }: ReportProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const member = useCompanyRecord("members", report.memberId);
  const { weather, submittedAt } = report;
  return (
    <RowGroup>
      {member && (
        <ListRow
          leading={<Avatar person={member} />}
          title={member.name}
          subtitle={
            submittedAt
              ? t("dailyReports.submittedAt", { time: formatInstant(submittedAt, formatter) })
              : t("dailyReports.notSubmitted")
          }
        />
      )}
      {weather !== "" && <WeatherRow weather={weather} />}
    </RowGroup>
  );
}

function ReopenButton({ report }: ReportProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();

  const [reopenReport] = useAction(async () => {
    const isConfirmed = await confirm({
      title: t("dailyReports.reopening.title"),
      message: t(`dailyReports.reopening.${report.signature ? "signedMessage" : "message"}`),
      confirmLabel: t("dailyReports.reopening.confirm"),
      isDestructive: report.signature !== null,
    });
    if (isConfirmed) {
      const clearedFields = { content: null, signature: null, submittedAt: null };
      await dispatch(updateRecord("dailyReports", report, { status: "draft" }, clearedFields));
      const params = { projectId: report.projectId, recordId: report.id };
      navigation.dispatch(StackActions.replace("DailyReportForm", params));
    }
  });

  return (
    <Button
      variant="text"
      icon="lock-open-variant-outline"
      label={t("dailyReports.reopen")}
      onPress={reopenReport}
    />
  );
}

function PrintBar({ report, content }: ReportProps & { content: ReportContent }): ReactElement {
  const { t } = useTranslation();
  const [printReport, isPrinting] = useAction(usePrintReport(report, content));
  return (
    <BottomBar>
      <AppText variant="caption" color="textSecondary" align="center">
        {t("dailyReports.savePdfHint")}
      </AppText>
      <Button
        icon="file-document-outline"
        label={t("dailyReports.savePdf")}
        isBusy={isPrinting}
        onPress={printReport}
      />
    </BottomBar>
  );
}

/** Shows a submitted report, or a draft that its closed project has made read-only. */
export function DailyReportDetailScreen({ route }: StaticScreenProps<ReportDay>): ReactElement {
  const day = route.params;
  const { t } = useTranslation();
  const { canManage } = usePermissions();
  const isWritable = useIsProjectWritable(day.projectId);
  const subtitle = useDaySubtitle(day);
  const report = useAppSelector((state) => selectDayReport(state, day));
  const prefilledContent = usePrefilledContent(day);
  const title = t("dailyReports.report");

  if (!report) {
    return <MissingRecordScreen title={title} />;
  }
  const content = report.content ?? prefilledContent;
  const isSubmitted = report.status === "submitted";
  const statusChip = <ReportStatusChip status={report.status} />;
  return (
    <ScreenLayout topBar={<TopBar title={title} subtitle={subtitle} status={statusChip} />}>
      <ScrollBody>
        <ReportFacts report={report} />
        <StoredContentSection
          title={t("dailyReports.recorded")}
          projectId={day.projectId}
          content={content}
        />
        {report.notes !== "" && <NotesCard notes={report.notes} />}
        {report.signature && <SignatureCard signature={report.signature} />}
        {canManage && isWritable && isSubmitted && <ReopenButton report={report} />}
      </ScrollBody>
      {isSubmitted && <PrintBar report={report} content={content} />}
    </ScreenLayout>
  );
}
