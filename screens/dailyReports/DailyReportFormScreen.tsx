import { StackActions, type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { RecordedSection } from "./RecordedSection";
import { reportSchema, type ReportValues } from "./reportSchema";
import { ReportStatusChip } from "./ReportStatusChip";
import { NotesCard, WeatherRow } from "./ReportTexts";
import { SignatureField } from "./SignatureField";
import { StoredContentSection } from "./StoredContentSection";
import { useDaySubtitle } from "./useDaySubtitle";
import { type ReportEditorParams, useReportEditor } from "./useReportEditor";
import { WEATHER_ICONS } from "./weatherIcons";
import {
  ActionMenu,
  AppText,
  ChipRow,
  FormScreen,
  FormTextField,
  Notice,
  RowGroup,
  SectionHeader,
  showToast,
} from "../../components";
import type { ReportContent } from "../../domain/dailyReports/content";
import { WEATHER_KEYS } from "../../domain/dailyReports/weather";
import { useAction } from "../../hooks/useAction";
import { useConfirmedDeletion } from "../../hooks/useConfirmedDeletion";
import { useValidatedForm } from "../../hooks/useValidatedForm";

/** The signature screen hands back `signature` and the `content` that it confirms. */
type DailyReportFormParams = ReportEditorParams &
  Partial<Pick<ReportValues, "signature" | "content">>;

function WeatherField(): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useController<ReportValues, "weather">({ name: "weather" }).field;
  const options = WEATHER_KEYS.map((key) => ({
    value: key,
    label: t(`dailyReports.weathers.${key}`),
    icon: WEATHER_ICONS[key],
  }));
  return (
    <ChipRow<string>
      label={t("dailyReports.weather")}
      options={options}
      value={value}
      onChange={(weather) => onChange(weather === value ? "" : weather)}
    />
  );
}

interface SignedSectionsProps {
  projectId: string;
  content: ReportContent;
}

function SignedSections({ projectId, content }: SignedSectionsProps): ReactElement {
  const { t } = useTranslation();
  const [weather, notes] = useWatch<ReportValues, ["weather", "notes"]>({
    name: ["weather", "notes"],
  });
  return (
    <>
      <Notice icon="lock-outline" message={t("dailyReports.signedHint")} />
      {weather !== "" && (
        <RowGroup>
          <WeatherRow weather={weather} />
        </RowGroup>
      )}
      <StoredContentSection
        title={t("dailyReports.signedContent")}
        projectId={projectId}
        content={content}
      />
      {notes !== "" && <NotesCard notes={notes} />}
    </>
  );
}

export function DailyReportFormScreen({
  route,
}: StaticScreenProps<DailyReportFormParams>): ReactElement {
  const { signature, content } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { day, report, initialValues, ...editor } = useReportEditor(route.params);
  const form = useValidatedForm(reportSchema, initialValues);
  const signedContent = useWatch({ control: form.control, name: "content" });
  const subtitle = useDaySubtitle(day);
  const deleteDraft = useConfirmedDeletion(
    "dailyReports",
    report?.status === "draft" ? report : undefined,
    { title: t("dailyReports.deletion.title"), message: t("dailyReports.deletion.message") },
  );

  useEffect(() => {
    if (signature && content) {
      form.setValue("content", content, { shouldDirty: true });
      form.setValue("signature", signature, { shouldDirty: true });
    }
  }, [content, form, signature]);

  const [saveDraft] = useAction(() =>
    form.handleSubmit(async (values) => {
      await editor.saveDraft(values);
      form.reset(values);
      showToast(t("dailyReports.draftSaved"));
    })(),
  );

  /** The notes must be valid before the signature locks them. */
  async function prepareSigning(): Promise<boolean> {
    return (await form.trigger(undefined, { shouldFocus: true })) && editor.stopOwnTimer();
  }

  const menu = (
    <ActionMenu
      title={t("dailyReports.report")}
      actions={[
        {
          label: t("dailyReports.saveDraft"),
          description: t("dailyReports.saveDraftHint"),
          icon: "content-save-outline",
          onPress: saveDraft,
        },
      ]}
    />
  );
  const lockHint = (
    <AppText variant="caption" color="textSecondary" align="center">
      {t("dailyReports.submitHint")}
    </AppText>
  );

  return (
    <FormScreen
      form={form}
      title={t("dailyReports.report")}
      subtitle={subtitle}
      status={!deleteDraft && <ReportStatusChip status={report?.status ?? "draft"} />}
      actions={menu}
      summary={lockHint}
      submitLabel={t("dailyReports.submit")}
      onSubmit={editor.submitReport}
      onSaved={() => navigation.dispatch(StackActions.replace("DailyReportDetail", day))}
      onDelete={deleteDraft}
    >
      {signedContent ? (
        <SignedSections projectId={day.projectId} content={signedContent} />
      ) : (
        <>
          <SectionHeader title={t("dailyReports.weather")} />
          <WeatherField />
          <RecordedSection day={day} />
          <FormTextField control={form.control} name="notes" label={t("common.notes")} multiline />
        </>
      )}
      <SignatureField day={day} onBeforeSigning={prepareSigning} />
    </FormScreen>
  );
}
