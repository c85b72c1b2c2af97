import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StatusChip } from "../../components";
import type { Tone } from "../../constants/theme";
import { getMemberStatus } from "../../domain/members";
import type { Member } from "../../types/records";

const ROLE_TONES: Record<Member["role"], Tone> = {
  owner: "primary",
  office: "success",
  worker: "neutral",
};

/** The role of an active member, or the reason why they no longer have one. */
export function MemberChip({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const status = getMemberStatus(member);
  return status === "active" ? (
    <StatusChip label={t(`common.roles.${member.role}`)} tone={ROLE_TONES[member.role]} />
  ) : (
    <StatusChip label={t(`team.statuses.${status}`)} tone="warning" />
  );
}
