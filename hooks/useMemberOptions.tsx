import { useTranslation } from "react-i18next";

import { useActiveMembers } from "./useRecords";
import { Avatar } from "../components/basics/Avatar";
import type { SheetOption } from "../components/sheets/SelectionSheet";

/** Returns the active members as the options of a select field. */
export function useMemberOptions(): SheetOption[] {
  const { t } = useTranslation();
  return useActiveMembers().map((member) => ({
    value: member.id,
    label: member.name,
    description: t(`common.roles.${member.role}`),
    leading: <Avatar person={member} />,
  }));
}
