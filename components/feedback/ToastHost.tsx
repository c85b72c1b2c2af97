import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { type Toast, useToast } from "./useToast";
import { layout } from "../../constants/styles";
import { radii, spacing, TOUCH_TARGET_SIZE } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { AppText } from "../basics/AppText";
import { Icon } from "../basics/Icon";
import { IconButton } from "../basics/IconButton";
import { Touchable } from "../basics/Touchable";

const TAB_BAR_CLEARANCE = 80;
/** Clears the tab bar and a floating button above it. */
const DEFAULT_CLEARANCE = 148;

function ToastCard({ toast, onClose }: { toast: Toast; onClose(): void }): ReactElement {
  const { message, isError, action, isClosable } = toast;
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.card, layout.row, { backgroundColor: colors.inverseSurface }]}>
      <Icon name={isError ? "alert-circle-outline" : "check"} color="onInverseSurface" />
      <AppText variant="small" weight="medium" color="onInverseSurface" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            onClose();
            action.onPress();
          }}
        >
          <AppText variant="small" weight="semibold" color="inversePrimary">
            {action.label}
          </AppText>
        </Touchable>
      )}
      {isClosable && (
        <IconButton
          icon="close"
          color="onInverseSurface"
          label={t("common.close")}
          onPress={onClose}
        />
      )}
    </View>
  );
}

interface ToastHostProps {
  /** For a screen whose only fixed control at the bottom is the tab bar. */
  isAtTabBar?: boolean;
}

export function ToastHost({ isAtTabBar = false }: ToastHostProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const [toast, hideToast] = useToast();
  const clearance = isAtTabBar ? TAB_BAR_CLEARANCE : DEFAULT_CLEARANCE;
  const bottom = Math.max(insets.bottom, keyboardHeight) + clearance;
  return (
    toast && (
      <View style={[styles.host, { bottom }]}>
        <ToastCard toast={toast} onClose={hideToast} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  host: {
    position: "absolute",
    left: 0,
    right: 0,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  card: { width: "92%", maxWidth: 480, paddingHorizontal: spacing.lg, borderRadius: radii.control },
  message: { flex: 1, paddingVertical: 14 },
  action: { minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE, justifyContent: "center" },
});
