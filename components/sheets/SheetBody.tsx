import type { ReactElement, ReactNode, Ref } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { spacing } from "../../constants/theme";
import { FocusChain } from "../forms/FocusChain";

interface SheetBodyProps {
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/** The padded, scrolling content of a sheet with fields or text. */
export function SheetBody({ ref, children }: SheetBodyProps): ReactElement {
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <FocusChain>{children}</FocusChain>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg, gap: spacing.md },
});
