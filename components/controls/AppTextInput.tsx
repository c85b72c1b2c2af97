import type { ReactElement, Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { fontFamilies, MAX_FONT_SCALE, typography } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";

interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed input without a frame. It fills the row that contains it. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? "dark" : "light"}
      style={[styles.input, { color: colors.text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    padding: 0,
    fontFamily: fontFamilies.regular,
    fontSize: typography.body.fontSize,
    // The frame around the input shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
