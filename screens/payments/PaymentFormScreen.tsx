import type { StaticScreenProps } from "@react-navigation/native";
import { t as translate } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import {
  FormDateTimeField,
  FormScreen,
  FormTextField,
  MissingRecordScreen,
  useConfirm,
} from "../../components";
import { calculateOpenAmount, summarizeCalcDoc } from "../../domain/billing/summaries";
import { toDecimal } from "../../domain/money";
import {
  buildCreateWrite,
  buildDeleteWrite,
  buildUpdateWrite,
} from "../../domain/replication/changes";
import { useFormatter } from "../../hooks/useFormatter";
import { type RecordEditor, useRecordEditor } from "../../hooks/useRecordEditor";
import { useProjectRecord, useProjectRecords } from "../../hooks/useRecords";
import { useToday } from "../../hooks/useToday";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import type { ProjectRecordEditorParams } from "../../types/navigation";
import type { CalcDoc, Payment } from "../../types/records";
import { pickChangedFields } from "../../utils/collections";
import { optionalAmount, requireNumber, shortText } from "../../utils/validators";

type PaymentFormParams = ProjectRecordEditorParams & {
  /** The invoice of a new payment. */
  calcDocId?: string;
};

const paymentSchema = z.object({
  amount: requireNumber(optionalAmount).refine((amount) => Number(amount) > 0, {
    error: () => translate("validation.number.notPositive"),
  }),
  date: z.string(),
  note: shortText,
});

interface PaymentFormProps {
  editor: RecordEditor<"payments">;
  invoice: CalcDoc;
}

function PaymentForm({ editor, invoice }: PaymentFormProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { formatInput, formatMoney } = useFormatter();
  const today = useToday();
  const { recordId, initialRecord, savedRecord } = editor;
  const { projectId, id: calcdocId } = invoice;
  const otherPayments = useProjectRecords("payments", projectId).filter(
    (payment) => payment.calcdocId === calcdocId && payment.id !== recordId,
  );
  const openAmount = calculateOpenAmount(summarizeCalcDoc(invoice, otherPayments));
  const form = useValidatedForm(paymentSchema, {
    amount: formatInput(initialRecord?.amount ?? openAmount, 2),
    date: initialRecord?.date ?? today,
    note: initialRecord?.note ?? "",
  });
  const { control } = form;

  async function savePayment(fields: z.output<typeof paymentSchema>): Promise<boolean> {
    const amount = toDecimal(fields.amount);
    if (amount.greaterThan(openAmount) && amount.greaterThan(savedRecord?.amount ?? 0)) {
      form.setError("amount", {
        message: t("payments.tooHigh", { amount: formatMoney(openAmount) }),
      });
      return false;
    }
    await editor.saveWrite(
      savedRecord
        ? buildUpdateWrite("payments", savedRecord, pickChangedFields(savedRecord, fields))
        : buildCreateWrite("payments", { ...fields, id: recordId, projectId, calcdocId }),
    );
    return true;
  }

  async function deletePayment(payment: Payment): Promise<boolean> {
    const isConfirmed = await confirm({
      title: t("payments.deletion.title"),
      message: t("payments.deletion.message", {
        amount: formatMoney(payment.amount),
        number: invoice.number,
      }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) {
      await editor.saveWrite(buildDeleteWrite("payments", payment));
    }
    return isConfirmed;
  }

  return (
    <FormScreen
      form={form}
      title={t(savedRecord ? "payments.edit" : "payments.record")}
      subtitle={invoice.number ?? undefined}
      isDeletedElsewhere={editor.isDeletedElsewhere}
      onSubmit={savePayment}
      onDelete={savedRecord && ((): Promise<boolean> => deletePayment(savedRecord))}
    >
      <FormTextField
        control={control}
        name="amount"
        label={t("payments.amount")}
        hint={
          savedRecord ? undefined : t("payments.amountHint", { amount: formatMoney(openAmount) })
        }
        kind="decimal"
        suffix="€"
      />
      <FormDateTimeField control={control} name="date" mode="date" label={t("payments.date")} />
      <FormTextField control={control} name="note" label={t("common.note")} />
    </FormScreen>
  );
}

export function PaymentFormScreen({ route }: StaticScreenProps<PaymentFormParams>): ReactElement {
  const { t } = useTranslation();
  const editor = useRecordEditor("payments", route.params);
  const invoiceId = editor.initialRecord?.calcdocId ?? route.params.calcDocId;
  const invoice = useProjectRecord("calcdocs", route.params.projectId, invoiceId);
  return invoice ? (
    <PaymentForm editor={editor} invoice={invoice} />
  ) : (
    <MissingRecordScreen title={t("payments.title")} />
  );
}
