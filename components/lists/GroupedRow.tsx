import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radii, spacing } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";

interface GroupedRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One slice of a card, so that the rows of a virtualized list can look like one card. */
export function GroupedRow({ isFirst, isLast, children }: GroupedRowProps): ReactElement {
  const { colors } = useTheme();
  const surfaceStyle = { backgroundColor: colors.surface, borderColor: colors.outline };
  return (
    <View style={[styles.slice, surfaceStyle, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <View style={[styles.divider, { backgroundColor: colors.outline }]} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  slice: { borderLeftWidth: 1, borderRightWidth: 1, overflow: "hidden" },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divider: { height: 1, marginHorizontal: spacing.lg },
});
