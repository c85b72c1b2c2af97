import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { InviteCodeSheet } from "./CodeSheets";
import { InviteFormSheet } from "./InviteFormSheet";
import { MemberChip } from "./MemberChip";
import { OpenInvites } from "./OpenInvites";
import {
  Avatar,
  FloatingButton,
  ListRow,
  type ListSection,
  Notice,
  RecordList,
  ScreenLayout,
  TopBar,
} from "../../components";
import { useCompanyRecords } from "../../hooks/useRecords";
import { useServerQuery } from "../../hooks/useServerQuery";
import { useCompany, useCurrentMember, usePermissions } from "../../hooks/useSession";
import { useAppSelector } from "../../hooks/useStore";
import { selectIsOnline } from "../../store/connectionSlice";
import type { Member, Schemas } from "../../types/records";
import { sortByName } from "../../utils/collections";

function MemberRow({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCurrentMember = useCurrentMember().id === member.id;
  return (
    <ListRow
      leading={<Avatar person={member} />}
      title={isCurrentMember ? t("team.you", { name: member.name }) : member.name}
      aside={<MemberChip member={member} />}
      onPress={() => navigation.navigate("Member", { memberId: member.id })}
    />
  );
}

export function TeamScreen(): ReactElement {
  const { t } = useTranslation();
  const company = useCompany();
  const members = sortByName(useCompanyRecords("members"), ({ name }) => name);
  const isOnline = useAppSelector(selectIsOnline);
  const canInvite = usePermissions().canManage && isOnline;
  const invitesQuery = useServerQuery<Schemas["Page_InviteRead_"]>("/invites", {
    // Joining uses an invite up, and a member who loses their role loses their invites.
    version: Math.max(...members.map(({ revision }) => revision)),
  });
  const [isFormOpen, setIsFormOpen] = useState(false);
  const [createdInvite, setCreatedInvite] = useState<Schemas["CreatedInvite"] | null>(null);

  function buildSection(key: "active" | "former"): ListSection<Member> {
    const items = members.filter(({ active }) => active === (key === "active"));
    return { key, items, header: { title: t(`team.sections.${key}`), value: `${items.length}` } };
  }

  return (
    <ScreenLayout topBar={<TopBar title={t("team.title")} subtitle={company.name} />}>
      <RecordList
        sections={[buildSection("active"), buildSection("former")]}
        renderItem={(member) => <MemberRow member={member} />}
        header={!isOnline && <Notice icon="cloud-off-outline" message={t("team.offline")} />}
        footer={canInvite && <OpenInvites query={invitesQuery} />}
      />
      {canInvite && (
        <FloatingButton
          icon="account-plus-outline"
          label={t("team.invite.action")}
          onPress={() => setIsFormOpen(true)}
        />
      )}
      {isFormOpen && (
        <InviteFormSheet
          onCreated={(invite) => {
            setCreatedInvite(invite);
            invitesQuery.reload();
          }}
          onClose={() => setIsFormOpen(false)}
        />
      )}
      {createdInvite && (
        <InviteCodeSheet invite={createdInvite} onClose={() => setCreatedInvite(null)} />
      )}
    </ScreenLayout>
  );
}
