import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import {
  AppText,
  FloatingButton,
  ListRow,
  RecordList,
  ScreenLayout,
  TextPromptSheet,
  TopBar,
} from "../../components";
import { isTradeKey } from "../../constants/trades";
import { useFormatter } from "../../hooks/useFormatter";
import { useCompanyRecords } from "../../hooks/useRecords";
import { useTrades } from "../../hooks/useTrades";
import { sortByName } from "../../utils/collections";
import { TRADE_ICONS } from "../catalog/itemIcons";

export function StepTemplatesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTrade } = useFormatter();
  const trades = sortByName(useTrades(), formatTrade);
  const templates = useCompanyRecords("stepTemplates");
  const [isNamingTrade, setIsNamingTrade] = useState(false);

  function openNamedTrade(name: string): void {
    const trade = trades.find((key) => formatTrade(key).toLowerCase() === name.toLowerCase());
    navigation.navigate("StepTemplateForm", { trade: trade ?? name });
  }

  function renderTrade({ id: trade }: { id: string }): ReactElement {
    const count = templates.find((template) => template.trade === trade)?.titles.length;
    return (
      <ListRow
        icon={isTradeKey(trade) ? TRADE_ICONS[trade] : "format-list-checks"}
        title={formatTrade(trade)}
        subtitle={count ? t("steps.count", { count }) : t("steps.empty.title")}
        onPress={() => navigation.navigate("StepTemplateForm", { trade })}
      />
    );
  }

  return (
    <ScreenLayout topBar={<TopBar title={t("steps.templates.title")} />}>
      <RecordList
        items={trades.map((trade) => ({ id: trade }))}
        renderItem={renderTrade}
        header={
          <AppText variant="small" color="textSecondary">
            {t("steps.templates.explanation")}
          </AppText>
        }
      />
      <FloatingButton label={t("common.otherTrade")} onPress={() => setIsNamingTrade(true)} />
      {isNamingTrade && (
        <TextPromptSheet
          title={t("common.otherTrade")}
          label={t("common.trade")}
          onSave={openNamedTrade}
          onClose={() => setIsNamingTrade(false)}
        />
      )}
    </ScreenLayout>
  );
}
