import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useBottomInset } from "./useBottomInset";
import { layout } from "../../constants/styles";
import { spacing } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";

/** Holds a screen's primary action within thumb reach. */
export function BottomBar({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const paddingBottom = useBottomInset();
  const barStyle = { backgroundColor: colors.surface, borderColor: colors.outline, paddingBottom };
  return (
    <View style={[styles.bar, barStyle]}>
      <View style={[styles.content, layout.readableWidth]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.sm },
});
