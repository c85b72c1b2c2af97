import type { ReactElement } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";
import { layout } from "../../constants/styles";
import { type ColorName, radii, spacing } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";

const VARIANT_COLORS = {
  primary: { container: "primary", label: "onPrimary" },
  tonal: { container: "primaryContainer", label: "primary" },
  text: { container: "transparent", label: "primary" },
  destructive: { container: "transparent", label: "error" },
  destructiveFilled: { container: "error", label: "onPrimary" },
  accent: { container: "accent", label: "onAccent" },
  onBrand: { container: "brandOverlay", label: "onBrand" },
} as const satisfies Record<string, { container: ColorName; label: ColorName }>;

/** Something that the user can do, as buttons, menus and empty states show it. */
export interface Action {
  label: string;
  icon?: IconName;
  onPress(): void;
}

interface ButtonProps extends Action {
  variant?: keyof typeof VARIANT_COLORS;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  icon,
  onPress,
  variant = "primary",
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { container, label: labelColor } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, layout.row, { backgroundColor: colors[container] }, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {icon && !isBusy && <Icon name={icon} color={labelColor} />}
      <AppText weight="semibold" color={labelColor} align="center" style={layout.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
});
