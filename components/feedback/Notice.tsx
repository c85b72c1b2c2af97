import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { layout } from "../../constants/styles";
import { radii, spacing, type Tone, tones, TOUCH_TARGET_SIZE } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { AppText } from "../basics/AppText";
import type { Action } from "../basics/Button";
import { Icon, type IconName } from "../basics/Icon";
import { Touchable } from "../basics/Touchable";

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  /** Spans the screen's width instead of being a rounded box. */
  isStrip?: boolean;
}

export function Notice({
  message,
  tone = "neutral",
  icon = tone === "error" ? "alert-circle-outline" : "information-outline",
  action,
  isStrip = false,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { color, container } = tones[tone];
  return (
    <View
      role={tone === "error" ? "alert" : "status"}
      style={[
        layout.row,
        isStrip ? styles.strip : styles.box,
        { backgroundColor: colors[container] },
      ]}
    >
      <Icon name={icon} size={18} color={color} />
      <AppText
        variant="small"
        weight={isStrip ? "semibold" : "medium"}
        color={color}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="small" weight="semibold" color="primary">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: spacing.lg },
  box: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs, borderRadius: radii.control },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: { minHeight: TOUCH_TARGET_SIZE, justifyContent: "center" },
});
