import type { StaticScreenProps } from "@react-navigation/native";
import { t as translate } from "i18next";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { v4 as createUuid } from "uuid";
import { z } from "zod";

import {
  DateTimeField,
  FieldColumns,
  FormDateTimeField,
  FormScreen,
  FormSegmentedControl,
  FormSelectField,
  Notice,
  showUndoToast,
} from "../../components";
import { buildCreateWrite, buildUpdateWrite } from "../../domain/replication/changes";
import { useMemberOptions } from "../../hooks/useMemberOptions";
import { useRecordEditor } from "../../hooks/useRecordEditor";
import { useCompanyRecord } from "../../hooks/useRecords";
import { useAppDispatch } from "../../hooks/useStore";
import { useToday } from "../../hooks/useToday";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import { createRecord, deleteRecord } from "../../store/thunks/writeThunks";
import type { RecordEditorParams } from "../../types/navigation";
import type { Absence } from "../../types/records";
import { pickChangedFields } from "../../utils/collections";
import { requiredSelection } from "../../utils/validators";

const ABSENCE_KINDS = ["leave", "sick", "training", "other"] as const;

const absenceSchema = z
  .object({
    memberId: requiredSelection,
    kind: z.enum(ABSENCE_KINDS),
    start: z.string(),
    end: z.string(),
  })
  .refine(({ start, end }) => start <= end, {
    path: ["end"],
    error: () => translate("errors.codes.end_before_start"),
  });

export type AbsenceFormParams = RecordEditorParams & { memberId?: string; date?: string };

export function AbsenceFormScreen({ route }: StaticScreenProps<AbsenceFormParams>): ReactElement {
  const today = useToday();
  const { memberId = "", date = today } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const memberOptions = useMemberOptions();
  const editor = useRecordEditor("absences", route.params);
  const { recordId, savedRecord } = editor;
  const savedMember = useCompanyRecord("members", savedRecord?.memberId);
  const form = useValidatedForm(
    absenceSchema,
    editor.initialRecord ?? { memberId, kind: "leave", start: date, end: date },
  );
  const { control } = form;
  const [start, end] = useWatch({ control, name: ["start", "end"] });

  function selectStart(nextStart: string): void {
    form.setValue("start", nextStart, { shouldDirty: true });
    form.setValue("end", nextStart > end ? nextStart : end, { shouldValidate: true });
  }

  function saveAbsence(fields: z.output<typeof absenceSchema>): Promise<void> {
    return editor.saveWrite(
      savedRecord
        ? buildUpdateWrite("absences", savedRecord, pickChangedFields(savedRecord, fields))
        : buildCreateWrite("absences", { ...fields, id: recordId }),
    );
  }

  async function deleteAbsence(absence: Absence): Promise<void> {
    await dispatch(deleteRecord("absences", absence));
    showUndoToast(t("planning.removed"), () =>
      dispatch(createRecord("absences", { ...absence, id: createUuid() })),
    );
  }

  return (
    <FormScreen
      form={form}
      title={t(savedRecord ? "planning.absence.edit" : "planning.absence.add")}
      subtitle={savedMember?.name}
      isDeletedElsewhere={editor.isDeletedElsewhere}
      onSubmit={saveAbsence}
      onDelete={savedRecord && ((): Promise<void> => deleteAbsence(savedRecord))}
    >
      {!savedRecord && (
        <FormSelectField
          control={control}
          name="memberId"
          label={t("planning.absence.member")}
          options={memberOptions}
        />
      )}
      <FormSegmentedControl
        control={control}
        name="kind"
        label={t("planning.absence.kind")}
        options={ABSENCE_KINDS.map((value) => ({
          value,
          label: t(`planning.absence.kinds.${value}`),
        }))}
      />
      <FieldColumns>
        <DateTimeField
          mode="date"
          label={t("planning.absence.start")}
          value={start}
          onChange={(nextStart) => nextStart && selectStart(nextStart)}
        />
        <FormDateTimeField
          control={control}
          name="end"
          mode="date"
          label={t("planning.absence.end")}
        />
      </FieldColumns>
      <Notice icon="lock-outline" message={t("planning.absence.privacy")} />
    </FormScreen>
  );
}
