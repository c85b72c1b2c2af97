import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, ListRow } from "../../components";
import { layout } from "../../constants/styles";
import { getItemName } from "../../domain/measurements";
import { calculateLineTotal } from "../../domain/money";
import { useFormatter } from "../../hooks/useFormatter";
import { useCompanyRecord, useCompanyTable, useIsProjectWritable } from "../../hooks/useRecords";
import { usePermissions } from "../../hooks/useSession";
import type { Usage } from "../../types/records";
import { formatExtraHours } from "../../utils/siteWorkTexts";
import { KIND_ICONS } from "../catalog/itemIcons";

function UsageCost({ usage: { qty, unitPrice } }: { usage: Usage }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  return unitPrice === null ? (
    <AppText variant="small" color="warning" align="right">
      {t("usages.noPrice")}
    </AppText>
  ) : (
    <AppText variant="small" color="textSecondary" align="right" isNumeric>
      {formatMoney(calculateLineTotal({ qty, unitPrice }))}
    </AppText>
  );
}

export function UsageRow({ usage }: { usage: Usage }): ReactElement {
  const { id: recordId, projectId } = usage;
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { canManage } = usePermissions();
  const isWritable = useIsProjectWritable(projectId);
  const catalogItems = useCompanyTable("catalogItems");
  const member = useCompanyRecord("members", usage.memberId);
  const openForm = (): void => navigation.navigate("UsageForm", { projectId, recordId });

  return (
    <ListRow
      icon={KIND_ICONS[usage.kind]}
      title={getItemName(usage, catalogItems)}
      maxTitleLineCount={3}
      subtitle={[member?.name, formatExtraHours(usage, formatter)].filter(Boolean).join(" · ")}
      aside={
        <View style={layout.rightAligned}>
          <AppText weight="semibold" align="right" isNumeric>
            {formatter.formatQuantity(usage.qty, usage.unit)}
          </AppText>
          {canManage && <UsageCost usage={usage} />}
        </View>
      }
      onPress={isWritable ? openForm : undefined}
    />
  );
}
