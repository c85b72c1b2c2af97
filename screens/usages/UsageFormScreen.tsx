import { StackActions, type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { UsageAmountFields } from "./UsageAmountFields";
import { UsageItemFields } from "./UsageItemFields";
import { toUsageInput, type UsageInput, usageSchema } from "./usageSchema";
import { AppText, FormDateTimeField, FormScreen, RowGroup, SwitchRow } from "../../components";
import { layout } from "../../constants/styles";
import { getItemName } from "../../domain/measurements";
import { calculateLineTotal } from "../../domain/money";
import { buildCreateWrite } from "../../domain/replication/changes";
import { buildUsageUpdate, type UsageFields } from "../../domain/usages";
import { useConfirmedDeletion } from "../../hooks/useConfirmedDeletion";
import { useFormatter } from "../../hooks/useFormatter";
import { useRecordEditor } from "../../hooks/useRecordEditor";
import { useCompanyRecord, useCompanyTable } from "../../hooks/useRecords";
import { useCurrentMember, usePermissions } from "../../hooks/useSession";
import { useToday } from "../../hooks/useToday";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import type { ProjectRecordEditorParams } from "../../types/navigation";
import { optionalPrice, optionalQuantity } from "../../utils/validators";

/** `date` is the day of a new usage; the default is today. */
type UsageFormParams = ProjectRecordEditorParams & { date?: string };

function CostSummary(): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const input = useWatch<UsageInput>();
  const qty = optionalQuantity.safeParse(input.qty).data;
  const unitPrice = optionalPrice.safeParse(input.unitPrice).data;
  if (!qty || !unitPrice) {
    return null;
  }
  return (
    <View style={layout.row}>
      <AppText color="textSecondary" style={layout.fill}>
        {t("usages.cost")}
      </AppText>
      <AppText variant="heading" isNumeric>
        {formatMoney(calculateLineTotal({ qty, unitPrice }))}
      </AppText>
    </View>
  );
}

export function UsageFormScreen({ route }: StaticScreenProps<UsageFormParams>): ReactElement {
  const today = useToday();
  const { projectId, date = today } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { canManage } = usePermissions();
  const { id: memberId } = useCurrentMember();
  const project = useCompanyRecord("projects", projectId);
  const catalogItems = useCompanyTable("catalogItems");
  const editor = useRecordEditor("usages", route.params);
  const { recordId, initialRecord, savedRecord } = editor;
  const form = useValidatedForm(usageSchema, toUsageInput(initialRecord ?? { date }, formatter));
  const isPromotable = useWatch({ control: form.control, name: "itemId" }) === null && canManage;
  const [shouldPromote, setShouldPromote] = useState(false);
  const savedName = savedRecord && getItemName(savedRecord, catalogItems);
  const deleteUsage = useConfirmedDeletion("usages", savedRecord, {
    title: t("usages.deletion.title"),
    message: t("usages.deletion.message", { name: savedName }),
  });

  function saveUsage(fields: UsageFields): Promise<void> {
    return editor.saveWrite(
      savedRecord
        ? buildUsageUpdate(savedRecord, fields)
        : buildCreateWrite("usages", { ...fields, id: recordId, projectId, memberId }),
    );
  }

  function openPromotion(): void {
    const promotionSource = { collection: "usages", projectId, recordId };
    navigation.dispatch(StackActions.replace("CatalogItemForm", { promotionSource }));
  }

  return (
    <FormScreen
      form={form}
      title={t(savedRecord ? "usages.edit" : "usages.log")}
      subtitle={project?.name}
      summary={<CostSummary />}
      isDeletedElsewhere={editor.isDeletedElsewhere}
      onSubmit={saveUsage}
      onSaved={isPromotable && shouldPromote ? openPromotion : undefined}
      onDelete={deleteUsage}
    >
      <UsageItemFields projectId={projectId} isNew={!initialRecord} />
      <UsageAmountFields />
      <FormDateTimeField control={form.control} name="date" mode="date" label={t("common.date")} />
      {isPromotable && (
        <RowGroup>
          <SwitchRow
            label={t("catalog.promote")}
            hint={t("usages.promoteHint")}
            value={shouldPromote}
            onChange={setShouldPromote}
          />
        </RowGroup>
      )}
    </FormScreen>
  );
}
