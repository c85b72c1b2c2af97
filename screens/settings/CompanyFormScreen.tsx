import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { z } from "zod";

import { companySchema } from "./companySchemas";
import { LogoField } from "./LogoField";
import {
  ChoiceSetting,
  SettingsForm,
  SettingsSection,
  SettingValue,
  TextSetting,
} from "./SettingsForm";
import { type CompanyEditorProps, useCompanyEditor } from "./useCompanyEditor";
import { AddressFields } from "../../components";
import { COMPANY_SCOPE_ID } from "../../constants/collections";
import { formatAddress } from "../../domain/address";
import { usePermissions } from "../../hooks/useSession";
import { useAppDispatch } from "../../hooks/useStore";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import { enqueueUploadWithRecord } from "../../store/thunks/uploadThunks";

const LOGO_FILE = { scopeId: COMPANY_SCOPE_ID, name: "Logo.png", mime: "image/png" };

export function CompanyFormScreen({ route }: CompanyEditorProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { canAdminister } = usePermissions();
  const { company, saveFields } = useCompanyEditor(route.params);
  const form = useValidatedForm(companySchema, { ...company, pickedLogoUri: null });

  function saveCompany({
    pickedLogoUri,
    ...fields
  }: z.output<typeof companySchema>): Promise<void> {
    if (pickedLogoUri === null) {
      return saveFields(fields);
    }
    return dispatch(
      enqueueUploadWithRecord(
        { ...LOGO_FILE, uri: pickedLogoUri },
        (upload) => () => saveFields({ ...fields, logoRef: upload.fileRef }),
      ),
    );
  }

  return (
    <SettingsForm form={form} title={t("settings.company.title")} onSubmit={saveCompany}>
      <LogoField />
      <SettingsSection title={t("settings.company.letterhead")}>
        <TextSetting name="name" label={t("auth.companyName")} kind="name" />
        {canAdminister ? (
          <AddressFields />
        ) : (
          <SettingValue label={t("common.address.title")} text={formatAddress(company)} />
        )}
      </SettingsSection>
      <SettingsSection title={t("settings.company.contact")}>
        <TextSetting name="contactName" label={t("settings.company.contactName")} kind="name" />
        <TextSetting name="phone" label={t("common.phone")} kind="phone" />
        <TextSetting name="email" label={t("common.email")} kind="email" />
        <TextSetting
          name="website"
          label={t("settings.company.website")}
          kind="verbatim"
          inputMode="url"
        />
        <TextSetting
          name="legalNotice"
          label={t("settings.company.legalNotice")}
          hint={t("settings.company.legalNoticeHint")}
          multiline
        />
      </SettingsSection>
      <SettingsSection title={t("settings.company.region")}>
        <ChoiceSetting
          name="language"
          label={t("settings.company.documentLanguage")}
          labelsByValue={t("settings.languages", { returnObjects: true })}
        />
        <ChoiceSetting
          name="timeZone"
          label={t("settings.company.timeZone")}
          hint={t("settings.company.timeZoneHint")}
          labelsByValue={t("settings.timeZones", { returnObjects: true })}
        />
      </SettingsSection>
    </SettingsForm>
  );
}
