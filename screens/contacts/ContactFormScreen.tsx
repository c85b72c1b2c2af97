import { StackActions, type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";

import { CompanyField } from "./CompanyField";
import { contactSchema, EMPTY_CONTACT } from "./contactSchema";
import { PhoneFields } from "./PhoneFields";
import {
  AddressFields,
  FormScreen,
  FormSegmentedControl,
  FormSwitchRow,
  FormTextField,
  RowGroup,
  SectionHeader,
} from "../../components";
import { clearOutdatedCoordinates } from "../../domain/address";
import { CONTACT_TYPES } from "../../domain/contacts";
import { buildCreateWrite, buildUpdateWrite } from "../../domain/replication/changes";
import { useRecordEditor } from "../../hooks/useRecordEditor";
import { useCompany } from "../../hooks/useSession";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import type { RecordEditorParams } from "../../types/navigation";
import { pickChangedFields } from "../../utils/collections";

type ContactFormParams = RecordEditorParams & {
  /** Hands the new contact back to the project form that opened this screen. */
  isForProject?: boolean;
};

export function ContactFormScreen({ route }: StaticScreenProps<ContactFormParams>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { countryCode } = useCompany();
  const editor = useRecordEditor("contacts", route.params);
  const form = useValidatedForm(
    contactSchema,
    editor.initialRecord ?? { ...EMPTY_CONTACT, countryCode },
  );
  const { control } = form;
  const isBusiness = useWatch({ control, name: "isBusiness" });
  const { recordId, savedRecord } = editor;

  function saveContact(fields: z.output<typeof contactSchema>): Promise<void> {
    const createdAt = new Date().toISOString();
    return editor.saveWrite(
      savedRecord
        ? buildUpdateWrite(
            "contacts",
            savedRecord,
            pickChangedFields(savedRecord, fields),
            clearOutdatedCoordinates(savedRecord, fields),
          )
        : buildCreateWrite("contacts", {
            ...fields,
            id: recordId,
            lat: null,
            lng: null,
            createdAt,
          }),
    );
  }

  function returnToProjectForm(): void {
    navigation.dispatch(
      StackActions.popTo("ProjectForm", { contactId: recordId }, { merge: true }),
    );
  }

  return (
    <FormScreen
      form={form}
      title={t(savedRecord ? "contacts.edit" : "contacts.new")}
      isDeletedElsewhere={editor.isDeletedElsewhere}
      onSubmit={saveContact}
      onSaved={route.params.isForProject ? returnToProjectForm : undefined}
    >
      <FormSegmentedControl
        control={control}
        name="type"
        label={t("contacts.type")}
        options={CONTACT_TYPES.map((value) => ({ value, label: t(`contacts.types.${value}`) }))}
      />
      <FormTextField control={control} name="name" label={t("common.name")} kind="name" />
      <CompanyField />
      <PhoneFields />
      <FormTextField control={control} name="email" label={t("common.email")} kind="email" />
      <SectionHeader title={t("common.address.title")} />
      <AddressFields />
      <SectionHeader title={t("contacts.invoicing")} />
      <RowGroup>
        <FormSwitchRow
          control={control}
          name="isBusiness"
          label={t("contacts.isBusiness")}
          hint={t("contacts.isBusinessHint")}
        />
      </RowGroup>
      {isBusiness && (
        <>
          <FormTextField control={control} name="vatId" label={t("contacts.vatId")} kind="code" />
          <FormTextField
            control={control}
            name="buyerReference"
            label={t("contacts.buyerReference")}
            hint={t("contacts.buyerReferenceHint")}
            kind="verbatim"
          />
        </>
      )}
      <FormTextField control={control} name="notes" label={t("common.notes")} multiline />
    </FormScreen>
  );
}
