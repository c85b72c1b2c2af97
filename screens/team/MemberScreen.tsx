import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MemberAccessRows } from "./MemberAccessRows";
import { MemberChip } from "./MemberChip";
import {
  AppText,
  Avatar,
  Card,
  MissingRecordScreen,
  Notice,
  ScreenLayout,
  ScrollBody,
  TopBar,
} from "../../components";
import { spacing } from "../../constants/theme";
import { getMemberStatus, isLastOwner } from "../../domain/members";
import { useCompanyRecord, useCompanyRecords } from "../../hooks/useRecords";
import { usePermissions } from "../../hooks/useSession";
import type { Member } from "../../types/records";

function AccessSection({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const { canAdminister } = usePermissions();
  const members = useCompanyRecords("members");
  if (getMemberStatus(member) === "deleted") {
    return <Notice message={t("team.deletedAccount")} />;
  }
  if (!canAdminister) {
    return <Notice icon="lock-outline" message={t("team.ownerOnly")} />;
  }
  if (isLastOwner(member, members)) {
    return <Notice message={t("team.lastOwner")} />;
  }
  return <MemberAccessRows member={member} />;
}

export function MemberScreen({ route }: StaticScreenProps<{ memberId: string }>): ReactElement {
  const { t } = useTranslation();
  const member = useCompanyRecord("members", route.params.memberId);
  if (!member) {
    return <MissingRecordScreen title={t("team.member")} />;
  }
  return (
    <ScreenLayout topBar={<TopBar title={t("team.member")} />}>
      <ScrollBody>
        <Card style={styles.profile}>
          <Avatar person={member} size={72} />
          <View style={styles.names}>
            <AppText role="heading" variant="headline" align="center">
              {member.name}
            </AppText>
            {member.email !== null && (
              <AppText selectable color="textSecondary" align="center">
                {member.email}
              </AppText>
            )}
          </View>
          <MemberChip member={member} />
          {member.active && (
            <AppText variant="small" color="textSecondary" align="center">
              {t(`team.roleDescriptions.${member.role}`)}
            </AppText>
          )}
        </Card>
        <AccessSection member={member} />
      </ScrollBody>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  profile: { alignItems: "center", paddingVertical: spacing.xl },
  names: { alignSelf: "stretch", gap: spacing.xs },
});
