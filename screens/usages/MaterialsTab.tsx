import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { UsageRow } from "./UsageRow";
import {
  type Action,
  AppText,
  Card,
  EmptyState,
  FloatingButton,
  RecordList,
} from "../../components";
import { layout } from "../../constants/styles";
import { sumUsageCosts } from "../../domain/costs";
import { getItemName } from "../../domain/measurements";
import { USAGE_KINDS } from "../../domain/usages";
import { useDayTitle } from "../../hooks/useDayTitle";
import { useFormatter } from "../../hooks/useFormatter";
import { useCompanyTable, useIsProjectWritable, useProjectRecords } from "../../hooks/useRecords";
import { usePermissions } from "../../hooks/useSession";
import type { ProjectProps } from "../../types/navigation";
import type { Usage } from "../../types/records";
import { groupBy, sortBy, sortByName } from "../../utils/collections";

function CostTotals({ usages }: { usages: readonly Usage[] }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  return (
    <Card style={styles.totals}>
      {USAGE_KINDS.map((kind) => (
        <View key={kind} style={layout.fill}>
          <AppText variant="caption" color="textSecondary">
            {t(`costs.categories.${kind}`)}
          </AppText>
          <AppText variant="headline">{formatMoney(sumUsageCosts(usages, kind))}</AppText>
        </View>
      ))}
    </Card>
  );
}

export function MaterialsTab({ projectId }: ProjectProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getDayTitle = useDayTitle();
  const { canManage } = usePermissions();
  const isWritable = useIsProjectWritable(projectId);
  const usages = useProjectRecords("usages", projectId);
  const catalogItems = useCompanyTable("catalogItems");
  const days = useMemo(() => {
    const usagesByName = sortByName(usages, (usage) => getItemName(usage, catalogItems));
    const latestFirst = sortBy(usagesByName, (usage) => -Date.parse(usage.date));
    return [...groupBy(latestFirst, (usage) => usage.date)];
  }, [catalogItems, usages]);
  const sections = days.map(([date, items]) => ({
    key: date,
    header: { title: getDayTitle(date) },
    items,
  }));
  const logAction: Action = {
    label: t("usages.log"),
    icon: "plus",
    onPress: () => navigation.navigate("UsageForm", { projectId }),
  };

  if (usages.length === 0) {
    return (
      <EmptyState
        illustration="package-variant-closed"
        title={t("usages.empty.title")}
        message={t("usages.empty.message")}
        action={isWritable && logAction}
      />
    );
  }
  return (
    <>
      <RecordList
        sections={sections}
        header={canManage && <CostTotals usages={usages} />}
        renderItem={(usage) => <UsageRow usage={usage} />}
      />
      {isWritable && <FloatingButton {...logAction} />}
    </>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: "row" },
});
