import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";

/** Chips that wrap into several lines. */
export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  // The margin offsets the part of each chip's touch target that lies outside its outline.
  group: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm, marginVertical: -6 },
});
