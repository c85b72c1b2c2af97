import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useFormContext, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";

import {
  detailsSchema,
  DOCUMENT_LANGUAGES,
  DRAFT_INVOICE_TYPES,
  TAX_TREATMENTS,
} from "./calcDocSchemas";
import type { CalcDocParams } from "./CalcDocScreen";
import { getTypeLabel } from "./labels";
import { type DraftEditor, useDraftEditor } from "./useDraftEditor";
import {
  FormDateTimeField,
  FormEnumField,
  FormScreen,
  FormTextField,
  MissingRecordScreen,
  SectionHeader,
} from "../../components";
import { useFormatter } from "../../hooks/useFormatter";
import { useCompany } from "../../hooks/useSession";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import { pickChangedFields } from "../../utils/collections";

type DetailsInput = z.input<typeof detailsSchema>;

function QuoteFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<DetailsInput>();
  const { quoteValidityDays } = useCompany();
  return (
    <FormDateTimeField
      control={control}
      name="validUntil"
      mode="date"
      label={t("calcdocs.details.validUntil")}
      hint={t("calcdocs.details.defaultTerm", { count: quoteValidityDays })}
      isOptional
    />
  );
}

function InvoiceFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<DetailsInput>();
  const { paymentTermDays } = useCompany();
  const invoiceType = useWatch({ control, name: "invoiceType" });
  return (
    <>
      <FormEnumField
        control={control}
        name="invoiceType"
        label={t("calcdocs.details.invoiceType")}
        hint={invoiceType === "standard" ? undefined : t("calcdocs.progress.hint")}
        options={DRAFT_INVOICE_TYPES.map((value) => ({
          value,
          label: t(`calcdocs.types.${value}`),
        }))}
      />
      <FormDateTimeField
        control={control}
        name="serviceStart"
        mode="date"
        label={t("calcdocs.details.serviceStart")}
      />
      <FormDateTimeField
        control={control}
        name="serviceEnd"
        mode="date"
        label={t("calcdocs.details.serviceEnd")}
        isOptional
      />
      <FormDateTimeField
        control={control}
        name="dueDate"
        mode="date"
        label={t("calcdocs.details.dueDate")}
        hint={t("calcdocs.details.defaultTerm", { count: paymentTermDays })}
        isOptional
      />
    </>
  );
}

function PriceFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<DetailsInput>();
  const { errors } = useFormState({ control });
  const taxTreatment = useWatch({ control, name: "taxTreatment" });
  return (
    <>
      <SectionHeader title={t("calcdocs.details.prices")} />
      <FormTextField
        control={control}
        name="discountPct"
        label={t("calcdocs.details.discount")}
        kind="decimal"
        suffix="%"
      />
      <FormEnumField
        control={control}
        name="taxTreatment"
        label={t("calcdocs.details.taxTreatment")}
        options={TAX_TREATMENTS.map((value) => ({
          value,
          label: t(`calcdocs.taxTreatments.${value}`),
        }))}
      />
      {(taxTreatment === "standard" || errors.taxRatePct) && (
        <FormTextField
          control={control}
          name="taxRatePct"
          label={t("calcdocs.details.taxRate")}
          kind="decimal"
          suffix="%"
        />
      )}
    </>
  );
}

function LetterFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<DetailsInput>();
  return (
    <>
      <SectionHeader title={t("calcdocs.details.letter")} />
      <FormEnumField
        control={control}
        name="language"
        label={t("calcdocs.details.language")}
        options={DOCUMENT_LANGUAGES.map((value) => ({
          value,
          label: t(`calcdocs.languages.${value}`),
        }))}
      />
      {(["openingText", "closingText"] as const).map((name) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          label={t(`calcdocs.details.${name}`)}
          placeholder={t("calcdocs.details.defaultText")}
          multiline
        />
      ))}
    </>
  );
}

function DetailsForm({ editor }: { editor: DraftEditor }): ReactElement {
  const { t } = useTranslation();
  const { formatInput } = useFormatter();
  const { initialDraft: draft } = editor;
  const form = useValidatedForm(detailsSchema, {
    invoiceType: DRAFT_INVOICE_TYPES.find((type) => type === draft.invoiceType) ?? null,
    serviceStart: draft.serviceStart,
    serviceEnd: draft.serviceEnd,
    validUntil: draft.validUntil,
    dueDate: draft.dueDate,
    discountPct: formatInput(draft.discountPct),
    taxTreatment: draft.taxTreatment,
    taxRatePct: formatInput(draft.taxRatePct),
    language: draft.language,
    openingText: draft.openingText,
    closingText: draft.closingText,
  });
  return (
    <FormScreen
      form={form}
      title={t("calcdocs.details.title")}
      subtitle={getTypeLabel(draft, t)}
      isDeletedElsewhere={editor.isDeletedElsewhere}
      onSubmit={(fields) => editor.saveFields(pickChangedFields(draft, fields))}
    >
      {draft.kind === "quote" ? <QuoteFields /> : <InvoiceFields />}
      <PriceFields />
      <LetterFields />
    </FormScreen>
  );
}

export function CalcDocDetailsFormScreen({
  route,
}: StaticScreenProps<CalcDocParams>): ReactElement {
  const { t } = useTranslation();
  const editor = useDraftEditor(route.params);
  return editor ? (
    <DetailsForm editor={editor} />
  ) : (
    <MissingRecordScreen title={t("calcdocs.details.title")} />
  );
}
