import { StyleSheet } from "react-native";

import { MAX_CONTENT_WIDTH, spacing } from "./theme";

/** Layouts that most screens need. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  /** Shares the free space of a row, starting from the width of its content. */
  grow: { flexGrow: 1, flexShrink: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  wrappingRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  /** Stays at the right edge, also after wrapping onto a line of its own. */
  rightAligned: { marginLeft: "auto" },
  /** Form fields side by side, whose errors may differ in height. */
  fieldRow: { flexDirection: "row", alignItems: "flex-start", gap: spacing.sm },
  stack: { gap: spacing.md },
  centered: { alignItems: "center", justifyContent: "center" },
  readableWidth: { width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center" },
});
