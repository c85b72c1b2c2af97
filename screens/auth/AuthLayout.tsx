import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BrandPanel } from "./BrandPanel";
import { AppText } from "../../components";
import { FocusChain } from "../../components/forms/FocusChain";
import { layout } from "../../constants/styles";
import { spacing } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";

/** Keeps the submit button below the focused field above the keyboard. */
const KEYBOARD_CLEARANCE = 140;

interface AuthLayoutProps {
  title: string;
  onBack?(): void;
  footer?: ReactNode;
  children: ReactNode;
}

export function AuthLayout({ title, onBack, footer, children }: AuthLayoutProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[layout.fill, { backgroundColor: colors.surface }]}>
      <StatusBar style="light" />
      <View style={{ height: insets.top, backgroundColor: colors.brand }} />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
      >
        <BrandPanel onBack={onBack} />
        <View style={[styles.form, layout.readableWidth]}>
          <AppText role="heading" variant="headline">
            {title}
          </AppText>
          <FocusChain>{children}</FocusChain>
          <View style={styles.footer}>{footer}</View>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  form: { flexGrow: 1, padding: spacing.xl, gap: 14 },
  footer: { marginTop: "auto", gap: spacing.sm },
});
