import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useUnreadCount } from "./useUnreadCount";
import { ListRow, RowGroup } from "../../components";
import type { ProjectProps } from "../../types/navigation";

export function UnreadMessagesRow({ projectId }: ProjectProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadCount(projectId);
  if (count === 0) {
    return null;
  }
  return (
    <RowGroup>
      <ListRow
        icon="message-badge-outline"
        title={t("chat.unread", { count })}
        onPress={() => navigation.navigate("ProjectDetail", { projectId, tab: "chat" })}
      />
    </RowGroup>
  );
}
