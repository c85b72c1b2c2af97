import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { z } from "zod";

import { lineAmountSchema, lineSchema } from "./calcDocSchemas";
import type { CalcDocParams } from "./CalcDocScreen";
import { LineSources } from "./LineSources";
import { AmountRow } from "./Totals";
import { type DraftEditor, useDraftEditor } from "./useDraftEditor";
import {
  FormEnumField,
  FormScreen,
  FormSegmentedControl,
  FormSwitchRow,
  FormTextField,
  MissingRecordScreen,
  RowGroup,
  useConfirm,
} from "../../components";
import { layout } from "../../constants/styles";
import { UNITS } from "../../constants/units";
import { createLine, reviseLine } from "../../domain/billing/lines";
import type { CalcLine } from "../../domain/billing/sources";
import { areAmountsInRange } from "../../domain/billing/totals";
import { ITEM_KINDS } from "../../domain/catalog";
import { calculateLineTotal } from "../../domain/money";
import { useFormatter } from "../../hooks/useFormatter";
import { useCompanyRecord } from "../../hooks/useRecords";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import type { CatalogItem } from "../../types/records";
import type { Formatter } from "../../utils/formatter";

type CalcLineFormParams = CalcDocParams & {
  /** Omitted for a new line, which starts from the catalogue item `itemId` or from `name`. */
  lineId?: string;
  itemId?: string;
  name?: string;
};

type Prefill = Partial<CatalogItem & Pick<CalcLine, "qty">>;

function getInitialValues(
  prefill: Prefill,
  { formatInput, formatPriceInput }: Formatter,
): z.input<typeof lineSchema> {
  const {
    name = "",
    description = "",
    kind = "service",
    unit = "pc",
    qty = "1",
    unitPrice,
  } = prefill;
  return {
    name,
    description,
    kind,
    unit,
    qty: formatInput(qty),
    unitPrice: formatPriceInput(unitPrice?.replace("-", "")),
    isCredit: Number(unitPrice) < 0,
  };
}

function LiveTotal(): ReactElement {
  const { t } = useTranslation();
  const { data: amounts } = lineAmountSchema.safeParse(useWatch());
  const total = amounts ? calculateLineTotal(amounts) : "0";
  return <AmountRow label={t("calcdocs.totals.net")} amount={total} isResult />;
}

function LineForm({
  editor,
  params,
}: {
  editor: DraftEditor;
  params: CalcLineFormParams;
}): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const formatter = useFormatter();
  const item = useCompanyRecord("catalogItems", params.itemId);
  const { draft, initialDraft, saveFields } = editor;
  const line = initialDraft.lines.find(({ id }) => id === params.lineId);
  const form = useValidatedForm(
    lineSchema,
    getInitialValues(line ?? item ?? { name: params.name }, formatter),
  );
  const { control } = form;

  async function saveLine(fields: z.output<typeof lineSchema>): Promise<boolean> {
    // A line that a colleague has removed meanwhile is added again.
    const currentLine = draft.lines.find(({ id }) => id === line?.id);
    const lines = currentLine
      ? draft.lines.map((other) => (other === currentLine ? reviseLine(other, fields) : other))
      : [...draft.lines, createLine({ ...fields, itemId: item?.id ?? null }, fields.qty)];
    if (!areAmountsInRange({ ...draft, lines })) {
      form.setError("unitPrice", { message: t("calcdocs.line.totalTooLarge") });
      return false;
    }
    await saveFields({ lines });
    return true;
  }

  async function removeLine(): Promise<boolean> {
    const isConfirmed = await confirm({
      title: t("calcdocs.line.removalTitle"),
      message: t("calcdocs.line.removalMessage", { name: line?.name }),
      confirmLabel: t("common.remove"),
      isDestructive: true,
    });
    if (isConfirmed) {
      await saveFields({ lines: draft.lines.filter(({ id }) => id !== line?.id) });
    }
    return isConfirmed;
  }

  return (
    <FormScreen
      form={form}
      title={t(line ? "calcdocs.line.edit" : "calcdocs.line.new")}
      summary={<LiveTotal />}
      isDeletedElsewhere={editor.isDeletedElsewhere}
      onSubmit={saveLine}
      onDelete={line && removeLine}
    >
      <FormSegmentedControl
        control={control}
        name="kind"
        label={t("calcdocs.line.kind")}
        options={ITEM_KINDS.map((value) => ({ value, label: t(`catalog.kinds.${value}`) }))}
      />
      <FormTextField control={control} name="name" label={t("calcdocs.line.name")} />
      <View style={layout.fieldRow}>
        <FormTextField
          control={control}
          name="qty"
          label={t("calcdocs.line.quantity")}
          kind="decimal"
          style={layout.fill}
        />
        <FormEnumField
          control={control}
          name="unit"
          label={t("common.unit")}
          options={UNITS.map((value) => ({ value, label: t(`common.units.${value}`) }))}
          style={layout.fill}
        />
      </View>
      <FormTextField
        control={control}
        name="unitPrice"
        label={t("calcdocs.line.unitPrice")}
        kind="decimal"
        suffix="€"
      />
      {line && <LineSources projectId={draft.projectId} line={line} />}
      <FormTextField
        control={control}
        name="description"
        label={t("calcdocs.line.description")}
        multiline
      />
      <RowGroup>
        <FormSwitchRow
          control={control}
          name="isCredit"
          label={t("calcdocs.line.isCredit")}
          hint={t("calcdocs.line.isCreditHint")}
        />
      </RowGroup>
    </FormScreen>
  );
}

export function CalcLineFormScreen({ route }: StaticScreenProps<CalcLineFormParams>): ReactElement {
  const { t } = useTranslation();
  const editor = useDraftEditor(route.params);
  return editor ? (
    <LineForm editor={editor} params={route.params} />
  ) : (
    <MissingRecordScreen title={t("calcdocs.line.edit")} />
  );
}
