import type { ReactElement, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { useIsNarrowLayout } from "./useTextSize";
import { layout } from "../../constants/styles";
import { spacing } from "../../constants/theme";

interface AsideRowProps {
  /** An amount, a chip or a link. */
  aside: ReactNode;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Text with `aside` at its right. In a narrow layout, `aside` moves below text that would wrap. */
export function AsideRow({ aside, children, style }: AsideRowProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  return (
    <View style={[styles.row, isNarrow && styles.wrapping, style]}>
      <View style={isNarrow ? layout.grow : layout.fill}>{children}</View>
      {aside}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", columnGap: spacing.md },
  wrapping: { flexWrap: "wrap", rowGap: spacing.xs },
});
