import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "../../../components";
import { useCompanyRecords } from "../../../hooks/useRecords";

/** Leads the owner of a new company to the invites. */
export function InviteBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasColleagues = useCompanyRecords("members").length > 1;
  if (hasColleagues) {
    return null;
  }
  return (
    <Notice
      isStrip
      icon="account-plus-outline"
      message={t("planning.board.noColleagues")}
      action={{ label: t("team.invite.action"), onPress: () => navigation.navigate("Team") }}
    />
  );
}
