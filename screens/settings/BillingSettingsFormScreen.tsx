import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { billingSchema } from "./companySchemas";
import { SettingsForm, SettingsSection, SwitchSetting, TextSetting } from "./SettingsForm";
import { type CompanyEditorProps, useCompanyEditor } from "./useCompanyEditor";
import { formatIban } from "../../domain/iban";
import { useFormatter } from "../../hooks/useFormatter";
import { useValidatedForm } from "../../hooks/useValidatedForm";

export function BillingSettingsFormScreen({ route }: CompanyEditorProps): ReactElement {
  const { t } = useTranslation();
  const { formatInput } = useFormatter();
  const { company, saveFields } = useCompanyEditor(route.params);
  const form = useValidatedForm(billingSchema, {
    ...company,
    taxRatePct: formatInput(company.taxRatePct),
    iban: formatIban(company.iban),
  });

  return (
    <SettingsForm form={form} title={t("settings.billing.title")} onSubmit={saveFields}>
      <SettingsSection title={t("settings.billing.tax")}>
        <TextSetting name="taxNumber" label={t("settings.billing.taxNumber")} kind="verbatim" />
        <TextSetting
          name="vatId"
          label={t("contacts.vatId")}
          hint={t("settings.billing.vatIdHint")}
          kind="code"
        />
        <TextSetting
          name="taxRatePct"
          label={t("settings.billing.taxRate")}
          kind="decimal"
          suffix="%"
        />
        <SwitchSetting
          name="isSmallBusiness"
          label={t("settings.billing.smallBusiness")}
          hint={t("settings.billing.smallBusinessHint")}
        />
      </SettingsSection>
      <SettingsSection title={t("settings.billing.bankAccount")}>
        <TextSetting name="iban" label="IBAN" hint={t("settings.billing.ibanHint")} kind="code" />
        <TextSetting name="bic" label="BIC" kind="code" />
        <TextSetting name="bankName" label={t("settings.billing.bankName")} kind="name" />
      </SettingsSection>
    </SettingsForm>
  );
}
