import { useTranslation } from "react-i18next";

import { useConfirm } from "../../components";
import { useAppDispatch } from "../../hooks/useStore";
import { sendOnlineWrite } from "../../store/thunks/syncThunks";
import type { Member, Schemas } from "../../types/records";

interface MemberActions {
  changeRole(role: Member["role"]): Promise<void>;
  deactivateMember(): Promise<void>;
  reactivateMember(): Promise<void>;
}

/** Access changes bypass the write queue: the owner must know that they have taken effect. */
export function useMemberActions({ id, name }: Member): MemberActions {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();

  async function updateMember(body: Schemas["MemberUpdate"]): Promise<void> {
    await dispatch(sendOnlineWrite({ method: "PATCH", path: `/members/${id}`, body }));
  }

  return {
    async changeRole(role) {
      const isConfirmed = await confirm({
        title: t("team.changeRole.title", { role: t(`common.roles.${role}`) }),
        message: `${name}: ${t(`team.roleDescriptions.${role}`)}`,
        confirmLabel: t("team.changeRole.action"),
      });
      if (isConfirmed) {
        await updateMember({ role });
      }
    },

    async deactivateMember() {
      const isConfirmed = await confirm({
        title: t("team.deactivate.title"),
        message: t("team.deactivate.message", { name }),
        confirmLabel: t("team.deactivate.action"),
        isDestructive: true,
      });
      if (isConfirmed) {
        await updateMember({ active: false });
      }
    },

    reactivateMember: () => updateMember({ active: true }),
  };
}
