import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { layout } from "../../constants/styles";
import { radii, spacing, type Tone, tones, TOUCH_TARGET_SIZE } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { AppText } from "../basics/AppText";
import type { Action } from "../basics/Button";
import { Icon, type IconName } from "../basics/Icon";
import { Touchable } from "../basics/Touchable";
import { AsideRow } from "../layout/AsideRow";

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
  const link = action && (
    <Touchable onPress={action.onPress} style={styles.action}>
      <AppText variant="small" weight="semibold" color="primary">
        {action.label}
      </AppText>
    </Touchable>
  );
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
      <AsideRow aside={link} style={styles.content}>
        <AppText
          variant="small"
          weight={isStrip ? "semibold" : "medium"}
          color={color}
          style={styles.message}
        >
          {message}
        </AppText>
      </AsideRow>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: spacing.lg },
  box: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs, borderRadius: radii.control },
  content: { flex: 1, rowGap: 0 },
  message: { paddingVertical: spacing.sm },
  action: { minHeight: TOUCH_TARGET_SIZE, justifyContent: "center" },
});
