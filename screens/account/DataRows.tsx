/** The rows that lead to an export or to the company's deletion, which several screens offer. */
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow, OnlineRow } from "../../components";
import { useAppDispatch } from "../../hooks/useStore";
import { useToday } from "../../hooks/useToday";
import { shareServerExport } from "../../store/thunks/shareThunks";

export function ExportRow({ subject }: { subject: "account" | "company" }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useToday();
  const name = `${t(`account.exports.${subject}.fileName`)}-${today}.zip`;
  return (
    <OnlineRow
      icon={subject === "company" ? "folder-zip-outline" : "account-arrow-down-outline"}
      title={t(`account.exports.${subject}.action`)}
      subtitle={t(`account.exports.${subject}.hint`)}
      onPress={() =>
        dispatch(shareServerExport(`/${subject}/export`, { name, mime: "application/zip" }))
      }
    />
  );
}

export function DeleteCompanyRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="domain-remove"
      tone="error"
      title={t("account.deleteCompany.action")}
      titleColor="error"
      subtitle={t("account.deleteCompany.hint")}
      onPress={() => navigation.navigate("DeleteCompany")}
    />
  );
}
