import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useSignOut } from "./useSignOut";
import { ListRow } from "../../components";

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const requestSignOut = useSignOut();
  return (
    <ListRow
      icon="logout"
      tone="neutral"
      title={t("account.signOut.action")}
      trailing={null}
      onPress={requestSignOut}
    />
  );
}
