import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IntervalFields } from "./IntervalFields";
import {
  applyFormValues,
  timeEntrySchema,
  type TimeEntryValues,
  timerSchema,
  toFormValues,
} from "./timeEntrySchema";
import { useClock } from "./useClock";
import { useProblemMessage } from "./useProblemMessage";
import { toSheetOption, useSiteOptions } from "./useSiteOptions";
import { type TimeEntryFormParams, useTimeEntryEditor } from "./useTimeEntryEditor";
import {
  AppText,
  FormScreen,
  FormSegmentedControl,
  FormSelectField,
  FormTextField,
  Notice,
} from "../../components";
import { layout } from "../../constants/styles";
import { calculateWorkedMinutes } from "../../domain/time/duration";
import { findEntryProblem, MINUTE_MS, TIME_ENTRY_KINDS } from "../../domain/time/rules";
import type { NewTimeEntry } from "../../domain/time/writes";
import { useFormatter } from "../../hooks/useFormatter";
import { useMemberOptions } from "../../hooks/useMemberOptions";
import { useCompany, usePermissions } from "../../hooks/useSession";
import { useAppSelector } from "../../hooks/useStore";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import { selectMemberEntries } from "../../store/selectors/timeSelectors";

interface EntryDraft {
  entry: NewTimeEntry;
  intervalError?: string;
  breakError?: string;
  /** Undefined while the times are incomplete or invalid. */
  workedMinutes?: number;
}

/** Checks the entered times against each other and against the member's other entries. */
function useEntryDraft(
  values: TimeEntryValues,
  initialEntry: NewTimeEntry,
  isRunningTimer: boolean,
): EntryDraft {
  const { timeZone } = useCompany();
  const describeProblem = useProblemMessage();
  const nowMs = useClock();
  const memberEntries = useAppSelector((state) => selectMemberEntries(state, values.memberId));
  const otherEntries = memberEntries.filter(({ id }) => id !== initialEntry.id);
  const entry = applyFormValues(values, { initialEntry, otherEntries, timeZone });
  if (!entry.end && !isRunningTimer) {
    return { entry };
  }
  // `nowMs` is rounded down, and a timer that has just started must not count as a future one.
  const problem = findEntryProblem(entry, otherEntries, nowMs + MINUTE_MS);
  if (!problem) {
    return { entry, workedMinutes: calculateWorkedMinutes(entry, nowMs) };
  }
  const message = describeProblem(problem);
  return problem.code === "break_too_long"
    ? { entry, breakError: message }
    : { entry, intervalError: message };
}

function WorkedTime({ minutes }: { minutes: number | undefined }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  return (
    <View style={layout.row}>
      <AppText color="textSecondary" style={layout.fill}>
        {t("time.form.workedTime")}
      </AppText>
      <AppText variant="headline" isNumeric>
        {minutes === undefined ? "–" : formatDuration(minutes)}
      </AppText>
    </View>
  );
}

export function TimeEntryFormScreen({
  route,
}: StaticScreenProps<TimeEntryFormParams>): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useCompany();
  const { canManage } = usePermissions();
  const sites = useSiteOptions();
  const memberOptions = useMemberOptions();
  const { initialEntry, isRunningTimer, isDeletedElsewhere, saveEntry, deleteEntry } =
    useTimeEntryEditor(route.params);
  const form = useValidatedForm(
    isRunningTimer ? timerSchema : timeEntrySchema,
    toFormValues(initialEntry, timeZone),
  );
  const { control } = form;
  const values = useWatch({ control, compute: (currentValues) => currentValues });
  const draft = useEntryDraft(values, initialEntry, isRunningTimer);

  async function submitEntry({ projectId, note }: TimeEntryValues): Promise<boolean> {
    const project = sites.find(({ id }) => id === projectId);
    if (!project) {
      form.setError("projectId", { message: t("errors.codes.project_read_only") });
      return false;
    }
    if (draft.breakError) {
      form.setError("breakMin", { message: draft.breakError }, { shouldFocus: true });
      return false;
    }
    return !draft.intervalError && saveEntry({ ...draft.entry, note }, project);
  }

  return (
    <FormScreen
      form={form}
      title={t(deleteEntry ? "time.form.editTitle" : "time.add")}
      summary={<WorkedTime minutes={draft.workedMinutes} />}
      isDeletedElsewhere={isDeletedElsewhere}
      onSubmit={submitEntry}
      onDelete={deleteEntry}
    >
      <FormSegmentedControl
        control={control}
        name="kind"
        label={t("time.form.kind")}
        options={TIME_ENTRY_KINDS.map((value) => ({ value, label: t(`time.kinds.${value}`) }))}
      />
      <IntervalFields isEndOptional={isRunningTimer} />
      {draft.intervalError !== undefined && <Notice tone="error" message={draft.intervalError} />}
      {isRunningTimer && !values.endTime && <Notice message={t("time.form.keepsRunning")} />}
      <FormTextField
        control={control}
        name="breakMin"
        label={t("time.break")}
        kind="integer"
        suffix={t("time.form.minutes")}
      />
      <FormSelectField
        control={control}
        name="projectId"
        label={t("common.project")}
        options={sites.map(toSheetOption)}
      />
      {canManage && (
        <FormSelectField
          control={control}
          name="memberId"
          label={t("time.person")}
          options={memberOptions}
        />
      )}
      <FormTextField control={control} name="note" label={t("common.note")} multiline />
    </FormScreen>
  );
}
