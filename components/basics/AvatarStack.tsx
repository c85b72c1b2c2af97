import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { Avatar } from "./Avatar";
import { radii, spacing } from "../../constants/theme";
import { useCompanyTable } from "../../hooks/useRecords";
import { useTheme } from "../../hooks/useTheme";

const MAX_VISIBLE_COUNT = 3;

export function AvatarStack({ memberIds }: { memberIds: readonly string[] }): ReactElement | null {
  const { colors } = useTheme();
  const membersById = useCompanyTable("members");
  const members = memberIds.flatMap((id) => membersById[id] ?? []);
  if (members.length === 0) {
    return null;
  }
  return (
    <View role="img" aria-label={members.map(({ name }) => name).join(", ")} style={styles.stack}>
      {members.slice(0, MAX_VISIBLE_COUNT).map((member) => (
        <View key={member.id} style={[styles.ring, { borderColor: colors.surface }]}>
          <Avatar person={member} size={28} />
        </View>
      ))}
      {members.length > MAX_VISIBLE_COUNT && (
        <AppText variant="caption" weight="semibold" color="textSecondary">
          +{members.length - MAX_VISIBLE_COUNT}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: "row", alignItems: "center", paddingLeft: spacing.xs },
  ring: { marginLeft: -6, borderWidth: 2, borderRadius: radii.full },
});
