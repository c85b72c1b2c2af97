import { useNavigation } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, type ReactNode, useRef } from "react";
import { type FieldValues, FormProvider, type UseFormReturn } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BrandPanel } from "./BrandPanel";
import { AppText, ErrorScroller, FocusChain } from "../../components";
import { layout } from "../../constants/styles";
import { spacing } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";

/** Keeps the submit button below the focused field above the keyboard. */
const KEYBOARD_CLEARANCE = 140;

interface AuthLayoutProps<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  title: string;
  hasBackButton?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

export function AuthLayout<Input extends FieldValues, Output>({
  form,
  title,
  hasBackButton,
  footer,
  children,
}: AuthLayoutProps<Input, Output>): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const insets = useSafeAreaInsets();
  return (
    <View style={[layout.fill, { backgroundColor: colors.surface }]}>
      <StatusBar style="light" />
      <View style={{ height: insets.top, backgroundColor: colors.brand }} />
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
      >
        <FormProvider {...form}>
          <ErrorScroller scrollRef={scrollRef} style={styles.content}>
            <BrandPanel onBack={hasBackButton ? navigation.goBack : undefined} />
            <View style={[styles.form, layout.readableWidth]}>
              <AppText role="heading" variant="headline">
                {title}
              </AppText>
              <FocusChain>{children}</FocusChain>
              <View style={styles.footer}>{footer}</View>
            </View>
          </ErrorScroller>
        </FormProvider>
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  form: { flexGrow: 1, padding: spacing.xl, gap: 14 },
  footer: { marginTop: "auto", gap: spacing.sm },
});
