import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Avatar, ListRow, RowGroup, ScreenLayout, ScrollBody, TitleBar } from "../../components";
import { useCompany, useCurrentMember, usePermissions } from "../../hooks/useSession";
import { useSyncSummary } from "../sync/useSyncSummary";

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canManage } = usePermissions();
  const member = useCurrentMember();
  const company = useCompany();
  const syncSummary = useSyncSummary();

  return (
    <ScreenLayout topBar={<TitleBar title={t("common.tabs.More")} />}>
      <ScrollBody>
        <RowGroup>
          <ListRow
            leading={<Avatar person={member} />}
            title={member.name}
            subtitle={`${t(`common.roles.${member.role}`)} · ${company.name}`}
          />
        </RowGroup>
        <RowGroup>
          {canManage && (
            <ListRow
              icon="file-document-outline"
              title={t("more.calcdocs")}
              subtitle={t("more.calcdocsHint")}
              onPress={() => navigation.navigate("CompanyCalcDocs")}
            />
          )}
          <ListRow
            icon="book-open-outline"
            title={t("more.catalog")}
            subtitle={t(canManage ? "more.catalogHint" : "more.catalogWorkerHint")}
            onPress={() => navigation.navigate("Catalog")}
          />
          {canManage && (
            <ListRow
              icon="chart-bar"
              title={t("more.timeEvaluation")}
              subtitle={t("more.timeEvaluationHint")}
              onPress={() => navigation.navigate("TimeEvaluation")}
            />
          )}
          <ListRow
            icon="clipboard-text-outline"
            title={t("more.dailyReports")}
            subtitle={t("more.dailyReportsHint")}
            onPress={() => navigation.navigate("DailyReportList", {})}
          />
        </RowGroup>
        <RowGroup>
          <ListRow
            icon={syncSummary.icon}
            tone={syncSummary.tone}
            title={t("sync.title")}
            subtitle={syncSummary.title}
            onPress={() => navigation.navigate("Sync")}
          />
          <ListRow
            icon="cog-outline"
            title={t("more.settings")}
            onPress={() => navigation.navigate("Settings")}
          />
        </RowGroup>
      </ScrollBody>
    </ScreenLayout>
  );
}
