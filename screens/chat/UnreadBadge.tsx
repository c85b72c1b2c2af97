import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useUnreadCount } from "./useUnreadCount";
import { AppText, Icon } from "../../components";
import { layout } from "../../constants/styles";
import { radii, spacing } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import type { ProjectProps } from "../../types/navigation";

const MAX_SHOWN_COUNT = 99;

export function UnreadBadge({ projectId }: ProjectProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const count = useUnreadCount(projectId);
  if (count === 0) {
    return null;
  }
  return (
    <View
      accessible
      role="img"
      aria-label={t("chat.unread", { count })}
      style={[styles.badge, layout.centered, { backgroundColor: colors.primary }]}
    >
      <Icon name="message-outline" size={12} color="onPrimary" />
      <AppText variant="caption" weight="semibold" color="onPrimary" isNumeric>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    gap: 3,
    minHeight: 24,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
  },
});
