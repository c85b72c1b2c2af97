import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import ToastManager, { Toast } from "toastify-react-native";

import type { ToastContent } from "./toast";
import { layout } from "../../constants/styles";
import { radii, spacing, TOUCH_TARGET_SIZE } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { AppText } from "../basics/AppText";
import { Icon } from "../basics/Icon";
import { Touchable } from "../basics/Touchable";

/** Clears the tab bar and a floating button above it. */
const BOTTOM_OFFSET = 148;

function ToastCard({ message, isError, action }: ToastContent): ReactElement {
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
            Toast.hide();
            action.onPress();
          }}
        >
          <AppText variant="small" weight="semibold" color="inversePrimary">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const TOAST_CONFIG = {
  default: ({ props }: { props: ToastContent }): ReactElement => <ToastCard {...props} />,
};

export function ToastHost(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  return (
    <ToastManager
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={Math.max(bottom, keyboardHeight) + BOTTOM_OFFSET}
      useModal={false}
      showProgressBar={false}
    />
  );
}

const styles = StyleSheet.create({
  card: { width: "92%", maxWidth: 480, paddingHorizontal: spacing.lg, borderRadius: radii.control },
  message: { flex: 1, paddingVertical: 14 },
  action: { minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE, justifyContent: "center" },
});
