import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod";

import { FormulaField, UnitField } from "./FormulaFields";
import { applyDefaultFormula, formulaSchema } from "./formulaSchema";
import { TradeField } from "./TradeField";
import { type PromotionSource, usePromotion } from "./usePromotion";
import {
  FormScreen,
  FormSegmentedControl,
  FormSwitchRow,
  FormTextField,
  RowGroup,
  SectionHeader,
} from "../../components";
import { MAX_CATALOG_ITEMS } from "../../constants/limits";
import { layout } from "../../constants/styles";
import { getDefaultFormula, isCodeTaken, ITEM_KINDS } from "../../domain/catalog";
import { buildCreateWrite, buildUpdateWrite } from "../../domain/replication/changes";
import { useFormatter } from "../../hooks/useFormatter";
import { useRecordEditor } from "../../hooks/useRecordEditor";
import { useCompanyRecords } from "../../hooks/useRecords";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import type { RecordEditorParams } from "../../types/navigation";
import type { CatalogItem } from "../../types/records";
import { pickChangedFields } from "../../utils/collections";
import {
  noteText,
  optionalPrice,
  optionalQuantity,
  requiredText,
  requireNumber,
  shortText,
} from "../../utils/validators";

const itemSchema = formulaSchema
  .extend({
    kind: z.enum(ITEM_KINDS),
    name: requiredText,
    unitPrice: requireNumber(optionalPrice),
    code: shortText,
    trade: shortText,
    description: noteText,
    deductionThreshold: optionalQuantity,
    active: z.boolean(),
  })
  .transform((values) => applyDefaultFormula(values));

const NEW_ITEM: Omit<CatalogItem, "id" | "revision"> = {
  kind: "service",
  name: "",
  unit: "m2",
  unitPrice: null,
  code: "",
  trade: "",
  description: "",
  formula: getDefaultFormula("m2"),
  deductionThreshold: null,
  active: true,
};

type CatalogItemFormParams = RecordEditorParams & { promotionSource?: PromotionSource };

export function CatalogItemFormScreen({
  route,
}: StaticScreenProps<CatalogItemFormParams>): ReactElement {
  const { t } = useTranslation();
  const { formatInput, formatPriceInput } = useFormatter();
  const catalog = useCompanyRecords("catalogItems");
  const promotion = usePromotion(route.params.promotionSource);
  const editor = useRecordEditor("catalogItems", route.params);
  const { recordId: id, savedRecord } = editor;
  const initialItem = editor.initialRecord ?? { ...NEW_ITEM, ...promotion?.itemFields };
  const form = useValidatedForm(itemSchema, {
    ...initialItem,
    unitPrice: formatPriceInput(initialItem.unitPrice),
    // A threshold of 0 deducts every opening, like none.
    deductionThreshold: formatInput(Number(initialItem.deductionThreshold) || null),
  });
  const { control } = form;
  const unit = useWatch({ control, name: "unit" });

  async function saveItem(fields: z.output<typeof itemSchema>): Promise<boolean> {
    const item = { ...fields, id };
    if (isCodeTaken(catalog, item)) {
      form.setError(
        "code",
        { message: t("errors.codes.catalog_code_taken") },
        { shouldFocus: true },
      );
      return false;
    }
    if (!savedRecord && catalog.length >= MAX_CATALOG_ITEMS) {
      form.setError(
        "name",
        { message: t("catalog.itemLimit", { limit: MAX_CATALOG_ITEMS }) },
        { shouldFocus: true },
      );
      return false;
    }
    await editor.saveWrite(
      savedRecord
        ? buildUpdateWrite("catalogItems", savedRecord, pickChangedFields(savedRecord, fields))
        : buildCreateWrite("catalogItems", item),
    );
    await promotion?.linkRecords(item);
    return true;
  }

  return (
    <FormScreen
      form={form}
      title={t(savedRecord ? "catalog.edit" : "catalog.new")}
      subtitle={t("catalog.title")}
      isDeletedElsewhere={editor.isDeletedElsewhere}
      onSubmit={saveItem}
    >
      <FormSegmentedControl
        control={control}
        name="kind"
        label={t("catalog.kind")}
        options={ITEM_KINDS.map((value) => ({ value, label: t(`catalog.kinds.${value}`) }))}
      />
      <FormTextField control={control} name="name" label={t("common.name")} />
      <View style={layout.fieldRow}>
        <FormTextField
          control={control}
          name="unitPrice"
          kind="decimal"
          label={t("catalog.unitPrice")}
          suffix="€"
          style={layout.fill}
        />
        <UnitField style={layout.fill} />
      </View>
      <FormTextField control={control} name="code" kind="code" label={t("catalog.code")} />
      <TradeField />
      <SectionHeader title={t("catalog.formula.section")} />
      <FormulaField />
      {unit === "m2" && (
        <FormTextField
          control={control}
          name="deductionThreshold"
          kind="decimal"
          label={t("catalog.threshold")}
          hint={t("catalog.thresholdHint")}
          suffix={t("common.units.m2")}
        />
      )}
      <FormTextField
        control={control}
        name="description"
        label={t("catalog.description")}
        multiline
      />
      {savedRecord && (
        <RowGroup>
          <FormSwitchRow
            control={control}
            name="active"
            label={t("catalog.active")}
            hint={t("catalog.activeHint")}
          />
        </RowGroup>
      )}
    </FormScreen>
  );
}
