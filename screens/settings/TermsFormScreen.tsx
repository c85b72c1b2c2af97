import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { termsSchema } from "./companySchemas";
import { SettingsForm, SettingsSection, TextSetting } from "./SettingsForm";
import { type CompanyEditorProps, useCompanyEditor } from "./useCompanyEditor";
import { useFormatter } from "../../hooks/useFormatter";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import type { CalcDoc } from "../../types/records";

const DAY_COUNT_FIELDS = { quote: "quoteValidityDays", invoice: "paymentTermDays" } as const;

function DocumentTerms({ kind }: Pick<CalcDoc, "kind">): ReactElement {
  const { t } = useTranslation();
  return (
    <SettingsSection title={t(`settings.documentKinds.${kind}`)}>
      <TextSetting
        name={DAY_COUNT_FIELDS[kind]}
        label={t(`settings.terms.${DAY_COUNT_FIELDS[kind]}`)}
        kind="integer"
        suffix={t("settings.terms.days")}
      />
      <TextSetting
        name={`${kind}OpeningText`}
        label={t("settings.terms.openingText")}
        placeholder={t("calcdocs.details.defaultText")}
        multiline
      />
      <TextSetting
        name={`${kind}ClosingText`}
        label={t("settings.terms.closingText")}
        placeholder={t("calcdocs.details.defaultText")}
        multiline
      />
    </SettingsSection>
  );
}

export function TermsFormScreen({ route }: CompanyEditorProps): ReactElement {
  const { t } = useTranslation();
  const { formatInput } = useFormatter();
  const { company, saveFields } = useCompanyEditor(route.params);
  const form = useValidatedForm(termsSchema, {
    ...company,
    hourlyRate: formatInput(company.hourlyRate, 2),
    materialMarkupPct: formatInput(company.materialMarkupPct),
    quoteValidityDays: formatInput(company.quoteValidityDays),
    paymentTermDays: formatInput(company.paymentTermDays),
  });

  return (
    <SettingsForm form={form} title={t("settings.terms.title")} onSubmit={saveFields}>
      <SettingsSection title={t("settings.terms.rates")}>
        <TextSetting
          name="hourlyRate"
          label={t("settings.terms.hourlyRate")}
          hint={t("settings.terms.hourlyRateHint")}
          kind="decimal"
          suffix="€"
        />
        <TextSetting
          name="materialMarkupPct"
          label={t("settings.terms.markup")}
          hint={t("settings.terms.markupHint")}
          kind="decimal"
          suffix="%"
        />
      </SettingsSection>
      <DocumentTerms kind="quote" />
      <DocumentTerms kind="invoice" />
    </SettingsForm>
  );
}
