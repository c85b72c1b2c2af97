import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";

import { forbidLowerNumbers, type numberingSchema } from "./companySchemas";
import { SettingsForm, SettingsSection, TextSetting } from "./SettingsForm";
import { type CompanyEditorProps, useCompanyEditor } from "./useCompanyEditor";
import { Notice } from "../../components";
import { formatDocumentNumber, getNumbering } from "../../domain/companySettings";
import { useCompany } from "../../hooks/useSession";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import type { CalcDoc } from "../../types/records";

const COUNTER_FIELDS = { quote: "nextQuoteNo", invoice: "nextInvoiceNo" } as const;

function NumberRange({ kind, year }: { kind: CalcDoc["kind"]; year: number }): ReactElement {
  const { t } = useTranslation();
  const values = useWatch<z.input<typeof numberingSchema>>();
  const counter = Number(values[COUNTER_FIELDS[kind]]) || 0;
  const number = formatDocumentNumber(values[`${kind}Prefix`] ?? "", year, counter);
  return (
    <SettingsSection title={t(`settings.documentKinds.${kind}`)}>
      <TextSetting
        name={`${kind}Prefix`}
        label={t(`settings.numbering.${kind}Prefix`)}
        kind="code"
      />
      <TextSetting
        name={COUNTER_FIELDS[kind]}
        label={t(`settings.numbering.${COUNTER_FIELDS[kind]}`)}
        hint={t("settings.numbering.preview", { number })}
        kind="integer"
      />
    </SettingsSection>
  );
}

export function NumberingFormScreen({ route }: CompanyEditorProps): ReactElement {
  const { t } = useTranslation();
  const { company, currentYear, saveFields } = useCompanyEditor(route.params);
  const { numberingYear, nextQuoteNo, nextInvoiceNo } = getNumbering(company, currentYear);
  const schema = forbidLowerNumbers(getNumbering(useCompany(), currentYear));
  const form = useValidatedForm(schema, {
    ...company,
    nextQuoteNo: String(nextQuoteNo),
    nextInvoiceNo: String(nextInvoiceNo),
  });

  return (
    <SettingsForm form={form} title={t("settings.numbering.title")} onSubmit={saveFields}>
      <NumberRange kind="quote" year={numberingYear} />
      <NumberRange kind="invoice" year={numberingYear} />
      <Notice message={t("settings.numbering.explanation")} />
    </SettingsForm>
  );
}
