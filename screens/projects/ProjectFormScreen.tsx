import { StackActions, type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CustomerField } from "./CustomerField";
import { EMPTY_PROJECT, type ProjectInput, projectSchema } from "./projectSchema";
import { TradesField } from "./TradesField";
import {
  AddressFields,
  FieldColumns,
  FormDateTimeField,
  FormMultiSelectField,
  FormScreen,
  FormTextField,
  SectionHeader,
} from "../../components";
import { buildProjectCreation, buildProjectUpdate } from "../../domain/projectWrites";
import { useMemberOptions } from "../../hooks/useMemberOptions";
import { useRecordEditor } from "../../hooks/useRecordEditor";
import { useCompanyRecords } from "../../hooks/useRecords";
import { useCompany } from "../../hooks/useSession";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import type { RecordEditorParams } from "../../types/navigation";
import { pickChangedFields } from "../../utils/collections";

type ProjectFormParams = RecordEditorParams & { contactId?: string };

export function ProjectFormScreen({ route }: StaticScreenProps<ProjectFormParams>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { countryCode } = useCompany();
  const memberOptions = useMemberOptions();
  const templates = useCompanyRecords("stepTemplates");
  const editor = useRecordEditor("projects", route.params);
  const form = useValidatedForm(
    projectSchema,
    editor.initialRecord ?? { ...EMPTY_PROJECT, countryCode },
  );
  const { control } = form;
  const { recordId, savedRecord } = editor;

  function saveProject(fields: ProjectInput): Promise<void> {
    return editor.saveWrite(
      savedRecord
        ? buildProjectUpdate(savedRecord, pickChangedFields(savedRecord, fields))
        : buildProjectCreation({ ...fields, id: recordId }, templates, new Date().toISOString()),
    );
  }

  function openProject(): void {
    navigation.dispatch(StackActions.replace("ProjectDetail", { projectId: recordId }));
  }

  return (
    <FormScreen
      form={form}
      title={t(savedRecord ? "projects.edit" : "projects.new")}
      isDeletedElsewhere={editor.isDeletedElsewhere}
      onSubmit={saveProject}
      onSaved={editor.initialRecord ? undefined : openProject}
    >
      <FormTextField control={control} name="name" label={t("projects.name")} />
      <CustomerField presetContactId={route.params.contactId} />
      <TradesField hint={savedRecord ? undefined : t("projects.tradesHint")} />
      <SectionHeader title={t("projects.site")} />
      <AddressFields />
      <SectionHeader title={t("projects.schedule")} />
      <FieldColumns>
        {(["start", "end"] as const).map((name) => (
          <FormDateTimeField
            key={name}
            control={control}
            name={name}
            mode="date"
            label={t(`common.${name}`)}
            isOptional
          />
        ))}
      </FieldColumns>
      <FormMultiSelectField
        control={control}
        name="memberIds"
        label={t("projects.team")}
        hint={t("projects.teamHint")}
        options={memberOptions}
      />
    </FormScreen>
  );
}
