import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DeleteCompanyRow, ExportRow } from "./DataRows";
import { DeletionForm } from "./DeletionForm";
import { useLocalChangeCount } from "./useLocalChangeCount";
import { ListRow, Notice, RowGroup, ScreenLayout, ScrollBody, TopBar } from "../../components";
import { isLastOwner } from "../../domain/members";
import { useCompanyRecords } from "../../hooks/useRecords";
import { useCurrentMember } from "../../hooks/useSession";

function LastOwnerChoices(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenLayout topBar={<TopBar title={t("account.deleteAccount.action")} />}>
      <ScrollBody>
        <Notice tone="warning" message={t("account.lastOwner.message")} />
        <RowGroup>
          <ListRow
            icon="account-switch-outline"
            title={t("account.lastOwner.transfer")}
            subtitle={t("account.lastOwner.transferHint")}
            onPress={() => navigation.navigate("Team")}
          />
          <DeleteCompanyRow />
        </RowGroup>
      </ScrollBody>
    </ScreenLayout>
  );
}

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const member = useCurrentMember();
  const members = useCompanyRecords("members");
  const count = useLocalChangeCount();
  if (isLastOwner(member, members)) {
    return <LastOwnerChoices />;
  }
  return (
    <DeletionForm operation="deleteAccount">
      {count > 0 && <Notice tone="warning" message={t("account.localChanges", { count })} />}
      <RowGroup>
        <ListRow
          icon="account-remove-outline"
          tone="error"
          title={t("account.whatGoes")}
          subtitle={t("account.deleteAccount.erased")}
        />
        <ListRow
          icon="domain"
          tone="neutral"
          title={t("account.deleteAccount.keptTitle")}
          subtitle={t("account.deleteAccount.kept")}
        />
        <ExportRow subject="account" />
      </RowGroup>
    </DeletionForm>
  );
}
