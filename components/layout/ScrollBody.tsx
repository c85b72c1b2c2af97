import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { useBottomInset } from "./useBottomInset";
import { useSyncRefreshControl } from "./useSyncRefreshControl";
import { layout } from "../../constants/styles";
import { spacing } from "../../constants/theme";

/** The scrolling, padded content of a screen that shows a bounded number of cards. */
export function ScrollBody({ children }: { children: ReactNode }): ReactElement {
  const refreshControl = useSyncRefreshControl();
  const paddingBottom = useBottomInset() + spacing.xl;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, layout.readableWidth, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, gap: spacing.md },
});
