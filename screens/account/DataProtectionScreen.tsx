import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DeleteCompanyRow, ExportRow } from "./DataRows";
import {
  ListRow,
  RowGroup,
  ScreenLayout,
  ScrollBody,
  SectionHeader,
  TopBar,
} from "../../components";
import { usePermissions } from "../../hooks/useSession";

const TOPICS = [
  { name: "storage", icon: "server-outline" },
  { name: "visibility", icon: "eye-outline" },
  { name: "location", icon: "map-marker-off-outline" },
  { name: "crashReports", icon: "bug-outline" },
] as const;

export function DataProtectionScreen(): ReactElement {
  const { t } = useTranslation();
  const { canAdminister } = usePermissions();
  return (
    <ScreenLayout topBar={<TopBar title={t("account.privacy.title")} />}>
      <ScrollBody>
        <RowGroup>
          <ExportRow subject="account" />
          {canAdminister && <ExportRow subject="company" />}
        </RowGroup>
        <SectionHeader title={t("account.privacy.topicsTitle")} />
        <RowGroup>
          {TOPICS.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              tone="neutral"
              title={t(`account.privacy.topics.${name}.title`)}
              subtitle={t(`account.privacy.topics.${name}.text`)}
            />
          ))}
        </RowGroup>
        <RowGroup>{canAdminister && <DeleteCompanyRow />}</RowGroup>
      </ScrollBody>
    </ScreenLayout>
  );
}
