import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { layout } from "../../constants/styles";
import { radii, spacing, TOUCH_TARGET_SIZE } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { AppText } from "../basics/AppText";
import type { Action } from "../basics/Button";
import { Icon } from "../basics/Icon";
import { Touchable } from "../basics/Touchable";

/** At the default text size. */
const MAX_WIDTH = 280;

interface ChipProps extends Action {
  isSelected?: boolean;
  isDisabled?: boolean;
  role?: "radio" | "checkbox" | "button";
}

export function Chip({
  label,
  icon,
  onPress,
  isSelected = false,
  isDisabled,
  role = "radio",
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const maxWidth = Math.min(MAX_WIDTH * fontScale, width - 2 * spacing.lg);
  const color = isSelected ? "primary" : "text";
  const pillColors = isSelected
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primaryContainer }
    : { backgroundColor: colors.surface, borderColor: colors.outline };
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === "button" ? undefined : isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.target, { maxWidth }]}
    >
      <View style={[styles.pill, pillColors]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText
          variant="small"
          weight={isSelected ? "semibold" : "medium"}
          color={color}
          numberOfLines={1}
          style={layout.shrink}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET_SIZE, justifyContent: "center" },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: radii.full,
    borderWidth: 1,
  },
});
