import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import {
  ChipRow,
  DateTimeField,
  FormScreen,
  FormSegmentedControl,
  FormSelectField,
  FormTextField,
} from "../../components";
import { addDays } from "../../domain/calendar";
import { buildTaskCreation, buildTaskUpdate, TASK_STATUSES } from "../../domain/tasks";
import { useConfirmedDeletion } from "../../hooks/useConfirmedDeletion";
import { useMemberOptions } from "../../hooks/useMemberOptions";
import { useRecordEditor } from "../../hooks/useRecordEditor";
import { useCompanyRecord, useCompanyTable } from "../../hooks/useRecords";
import { useCurrentMember } from "../../hooks/useSession";
import { useToday } from "../../hooks/useToday";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import type { ProjectRecordEditorParams } from "../../types/navigation";
import { requiredText } from "../../utils/validators";

const taskSchema = z.object({
  title: requiredText,
  assigneeId: z.string().nullable(),
  due: z.string().nullable(),
  status: z.enum(TASK_STATUSES),
});

type TaskValues = z.output<typeof taskSchema>;

const EMPTY_TASK: TaskValues = { title: "", assigneeId: null, due: null, status: "open" };

/** Leaves out the workers who are not in the project, because they would never see the task. */
function AssigneeField({ projectMemberIds }: { projectMemberIds: string[] }): ReactElement {
  const { t } = useTranslation();
  const members = useCompanyTable("members");
  const options = useMemberOptions().filter(
    ({ value }) => members[value]?.role !== "worker" || projectMemberIds.includes(value),
  );
  return (
    <FormSelectField
      name="assigneeId"
      label={t("tasks.assignee")}
      placeholder={t("tasks.unassigned")}
      options={options}
      isOptional
    />
  );
}

function DueDateField(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { value, onChange } = useController<TaskValues, "due">({ name: "due" }).field;
  const shortcuts = [
    { value: today, label: t("common.today") },
    { value: addDays(today, 1), label: t("tasks.tomorrow") },
    { value: addDays(today, 7), label: t("tasks.inOneWeek") },
  ];
  const fieldProps = { label: t("tasks.due"), value, onChange };
  return (
    <>
      <DateTimeField {...fieldProps} mode="date" isOptional />
      <ChipRow {...fieldProps} options={shortcuts} />
    </>
  );
}

export function TaskFormScreen({
  route,
}: StaticScreenProps<ProjectRecordEditorParams>): ReactElement {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const { id: memberId } = useCurrentMember();
  const project = useCompanyRecord("projects", projectId);
  const editor = useRecordEditor("tasks", route.params);
  const form = useValidatedForm(taskSchema, editor.initialRecord ?? EMPTY_TASK);
  const { recordId, savedRecord } = editor;
  const deleteTask = useConfirmedDeletion("tasks", savedRecord, {
    title: t("tasks.deletion.title"),
    message: t("tasks.deletion.message", { title: savedRecord?.title }),
  });

  function saveTask(values: TaskValues): Promise<void> {
    const context = { memberId, now: new Date().toISOString() };
    return editor.saveWrite(
      savedRecord
        ? buildTaskUpdate(savedRecord, values, context)
        : buildTaskCreation({ ...values, id: recordId, projectId }, context),
    );
  }

  return (
    <FormScreen
      form={form}
      title={t(savedRecord ? "tasks.edit" : "tasks.new")}
      subtitle={project?.name}
      isDeletedElsewhere={editor.isDeletedElsewhere}
      onSubmit={saveTask}
      onDelete={deleteTask}
    >
      <FormTextField
        control={form.control}
        name="title"
        label={t("tasks.title")}
        autoFocus={!editor.initialRecord}
      />
      <AssigneeField projectMemberIds={project?.memberIds ?? []} />
      <DueDateField />
      <FormSegmentedControl
        control={form.control}
        name="status"
        label={t("common.status")}
        options={TASK_STATUSES.map((value) => ({ value, label: t(`tasks.statuses.${value}`) }))}
      />
    </FormScreen>
  );
}
