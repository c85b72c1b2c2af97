import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { layout } from "../../constants/styles";
import { spacing } from "../../constants/theme";

/** Lays out a search field and filters inside a top bar. */
export function BarControls({ children }: { children: ReactNode }): ReactElement {
  return <View style={[styles.controls, layout.readableWidth]}>{children}</View>;
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
