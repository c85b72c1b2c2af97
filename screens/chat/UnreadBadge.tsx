import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText, Icon } from "../../components";
import { layout } from "../../constants/styles";
import { radii, spacing } from "../../constants/theme";
import { useCompanyRecord } from "../../hooks/useRecords";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { useTheme } from "../../hooks/useTheme";
import { loadReadSequence } from "../../store/thunks/chatStorageThunks";
import type { ProjectProps } from "../../types/navigation";

const MAX_SHOWN_COUNT = 99;

function useUnreadCount(projectId: string): number {
  const dispatch = useAppDispatch();
  const lastSequence = useCompanyRecord("projects", projectId)?.lastMessageSequence ?? 0;
  const readSequence = useAppSelector((state) => state.chat.readSequences[projectId]);
  const needsLoading = readSequence === undefined && lastSequence > 0;

  useEffect(() => {
    if (needsLoading) {
      void dispatch(loadReadSequence(projectId));
    }
  }, [dispatch, needsLoading, projectId]);

  return Math.max(0, lastSequence - (readSequence ?? lastSequence));
}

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
