import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Keyboard, Pressable, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SheetPortal } from "./SheetHost";
import { layout } from "../../constants/styles";
import { radii, spacing } from "../../constants/theme";
import { ThemeContext, useTheme } from "../../hooks/useTheme";
import { AppText } from "../basics/AppText";
import { IconButton } from "../basics/IconButton";

const SLIDE_DISTANCE = 80;

interface BottomSheetProps {
  title: string;
  onClose(): void;
  /** Takes the full height, which a virtualized list inside needs. */
  isTall?: boolean;
  children: ReactNode;
}

/** A modal sheet, open while it is mounted. Its children have no access to the screen's contexts. */
export function BottomSheet({ title, onClose, isTall, children }: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
    progress.set(withTiming(1, { duration: 160 }));
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBackPress());
    return () => subscription.remove();
  }, [progress]);

  const sheetStyle = { backgroundColor: theme.colors.surface, paddingBottom: insets.bottom };
  return (
    <SheetPortal>
      <ThemeContext value={theme}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[
            StyleSheet.absoluteFill,
            styles.overlay,
            { backgroundColor: theme.colors.backdrop },
          ]}
        >
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={[!isTall && layout.fill, { minHeight: insets.top + spacing.xxl }]}
          />
          <Animated.View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onClose}
            style={[
              styles.sheet,
              layout.readableWidth,
              isTall && layout.fill,
              sheetStyle,
              slideStyle,
            ]}
          >
            <View style={[styles.header, layout.row]}>
              <AppText role="heading" variant="heading" numberOfLines={3} style={styles.title}>
                {title}
              </AppText>
              <IconButton icon="close" label={t("common.close")} onPress={onClose} />
            </View>
            {children}
          </Animated.View>
        </KeyboardAvoidingView>
      </ThemeContext>
    </SheetPortal>
  );
}

const styles = StyleSheet.create({
  overlay: { overflow: "hidden" },
  sheet: { flexShrink: 1, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.sm },
  title: { flex: 1, marginVertical: spacing.sm },
});
