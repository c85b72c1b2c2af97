import { useNavigation } from "@react-navigation/native";
import Constants from "expo-constants";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CompanyRows } from "./CompanyRows";
import { DeviceRows } from "./DeviceRows";
import {
  ListRow,
  RowGroup,
  ScreenLayout,
  ScrollBody,
  SectionHeader,
  TopBar,
} from "../../components";
import { useCompany, usePermissions } from "../../hooks/useSession";
import { ProfileRow } from "../account/ProfileRow";
import { SignOutRow } from "../account/SignOutRow";

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const company = useCompany();
  const { canManage } = usePermissions();

  return (
    <ScreenLayout topBar={<TopBar title={t("more.settings")} subtitle={company.name} />}>
      <ScrollBody>
        <RowGroup>
          <ProfileRow />
          <ListRow
            icon="email-outline"
            title={t("account.email.title")}
            onPress={() => navigation.navigate("ChangeEmail")}
          />
          <ListRow
            icon="key-outline"
            title={t("account.password.title")}
            onPress={() => navigation.navigate("ChangePassword")}
          />
        </RowGroup>
        {canManage && (
          <>
            <SectionHeader title={t("settings.sections.company")} />
            <CompanyRows />
          </>
        )}
        <SectionHeader title={t("settings.sections.device")} />
        <DeviceRows />
        <SectionHeader title={t("settings.sections.general")} />
        <RowGroup>
          <ListRow
            icon="shield-check-outline"
            title={t("account.privacy.title")}
            subtitle={t("account.privacy.summary")}
            onPress={() => navigation.navigate("DataProtection")}
          />
          <ListRow
            icon="information-outline"
            title={t("settings.about.title")}
            subtitle={t("settings.about.version", { version: Constants.expoConfig?.version })}
            onPress={() => navigation.navigate("About")}
          />
        </RowGroup>
        <RowGroup>
          <SignOutRow />
          <ListRow
            icon="account-remove-outline"
            tone="error"
            title={t("account.deleteAccount.action")}
            titleColor="error"
            onPress={() => navigation.navigate("DeleteAccount")}
          />
        </RowGroup>
      </ScrollBody>
    </ScreenLayout>
  );
}
