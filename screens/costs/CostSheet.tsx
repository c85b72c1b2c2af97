import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { BottomSheet, ListRow, Notice, RowGroup, SheetBody } from "../../components";
import { compareWithQuote, type ProjectCosts } from "../../domain/costs";
import { USAGE_KINDS } from "../../domain/usages";
import { useFormatter } from "../../hooks/useFormatter";
import { useCompany, usePermissions } from "../../hooks/useSession";
import type { ProjectProps, ProjectTabName } from "../../types/navigation";
import { KIND_ICONS } from "../catalog/itemIcons";

interface CostSheetProps extends ProjectProps {
  costs: ProjectCosts;
  quotedAmount: string | null;
  onClose(): void;
}

export function CostSheet({
  projectId,
  costs,
  quotedAmount,
  onClose,
}: CostSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatQuantity } = useFormatter();
  const { hourlyRate } = useCompany();
  const { canAdminister } = usePermissions();
  const hoursText = formatQuantity(costs.hours, "h");
  const comparison = quotedAmount === null ? null : compareWithQuote(costs.total, quotedAmount);

  function openTab(tab: ProjectTabName): void {
    onClose();
    navigation.navigate("ProjectDetail", { projectId, tab });
  }

  const rateAction = {
    label: t("costs.setHourlyRate"),
    onPress(): void {
      onClose();
      navigation.navigate("TermsForm", {});
    },
  };

  return (
    <BottomSheet title={t("costs.soFar")} onClose={onClose}>
      <SheetBody>
        {hourlyRate === null && (
          <Notice
            tone="warning"
            message={t("costs.noHourlyRate")}
            action={canAdminister ? rateAction : undefined}
          />
        )}
        <RowGroup>
          <ListRow
            icon="timer-outline"
            title={t("costs.categories.labour")}
            subtitle={hourlyRate === null ? hoursText : `${hoursText} × ${formatMoney(hourlyRate)}`}
            value={formatMoney(costs.amounts.labour)}
            trailing={null}
            onPress={() => openTab("time")}
          />
          {USAGE_KINDS.map((kind) => (
            <ListRow
              key={kind}
              icon={KIND_ICONS[kind]}
              title={t(`costs.categories.${kind}`)}
              value={formatMoney(costs.amounts[kind])}
              trailing={null}
              onPress={() => openTab("materials")}
            />
          ))}
        </RowGroup>
        <RowGroup>
          <ListRow
            icon="sigma"
            tone="neutral"
            title={t("common.total")}
            value={formatMoney(costs.total)}
          />
          {comparison && (
            <ListRow
              icon="scale-balance"
              tone={comparison.isExceeded ? "warning" : "success"}
              title={t(comparison.isExceeded ? "costs.overQuote" : "costs.leftOfQuote")}
              value={formatMoney(comparison.difference)}
            />
          )}
        </RowGroup>
      </SheetBody>
    </BottomSheet>
  );
}
