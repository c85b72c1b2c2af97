import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ResetCodeSheet } from "./CodeSheets";
import { useMemberActions } from "./useMemberActions";
import { OnlineRow, RowGroup, SelectionSheet } from "../../components";
import { ROLES } from "../../domain/members";
import { useAction } from "../../hooks/useAction";
import { useCurrentMember } from "../../hooks/useSession";
import { useServices } from "../../hooks/useStore";
import type { Member, Schemas } from "../../types/records";

interface MemberProps {
  member: Member;
}

function RoleRow({ member }: MemberProps): ReactElement {
  const { t } = useTranslation();
  const [changeRole] = useAction(useMemberActions(member).changeRole);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = ROLES.map((role) => ({
    value: role,
    label: t(`common.roles.${role}`),
    description: t(`team.roleDescriptions.${role}`),
  }));
  return (
    <>
      <OnlineRow
        icon="account-switch-outline"
        title={t("team.changeRole.action")}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <SelectionSheet
          title={t("team.role")}
          options={options}
          selectedValues={[member.role]}
          onSelect={(role) => role !== member.role && changeRole(role as Member["role"])}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function ResetCodeRow({ member }: MemberProps): ReactElement {
  const { t } = useTranslation();
  const { api } = useServices();
  const [issuedCode, setIssuedCode] = useState<Schemas["IssuedCode"] | null>(null);
  const path = `/members/${member.id}/reset-code`;
  return (
    <>
      <OnlineRow
        icon="lock-reset"
        title={t("team.reset.title")}
        subtitle={t("team.reset.hint")}
        onPress={async () => setIssuedCode(await api.sendRequest({ method: "POST", path }))}
      />
      {issuedCode && (
        <ResetCodeSheet
          member={member}
          issuedCode={issuedCode}
          onClose={() => setIssuedCode(null)}
        />
      )}
    </>
  );
}

/** What an owner can do about the access of a member who has an account. */
export function MemberAccessRows({ member }: MemberProps): ReactElement {
  const { t } = useTranslation();
  const { deactivateMember, reactivateMember } = useMemberActions(member);
  const isActiveColleague = useCurrentMember().id !== member.id && member.active;
  return (
    <RowGroup>
      {member.active && <RoleRow member={member} />}
      {isActiveColleague && <ResetCodeRow member={member} />}
      {isActiveColleague && (
        <OnlineRow
          icon="account-off-outline"
          tone="error"
          title={t("team.deactivate.action")}
          titleColor="error"
          subtitle={t("team.deactivate.hint")}
          onPress={deactivateMember}
        />
      )}
      {!member.active && (
        <OnlineRow
          icon="account-check-outline"
          title={t("team.reactivate.action")}
          subtitle={t("team.reactivate.hint", { role: t(`common.roles.${member.role}`) })}
          onPress={reactivateMember}
        />
      )}
    </RowGroup>
  );
}
