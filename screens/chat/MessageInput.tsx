import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppTextInput, useFontScale } from "../../components";
import { spacing, TOUCH_TARGET_SIZE, typography } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";

interface MessageInputProps {
  text: string;
  onChange(text: string): void;
}

/** Grows with its text up to about five lines, and returns to one line when it is cleared. */
export function MessageInput({ text, onChange }: MessageInputProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const addedLineHeight = typography.body.lineHeight * (useFontScale() - 1);
  return (
    <AppTextInput
      multiline
      aria-label={t("chat.message")}
      placeholder={t("chat.message")}
      value={text}
      onChangeText={onChange}
      style={[
        styles.input,
        text === "" && { height: TOUCH_TARGET_SIZE + addedLineHeight },
        { backgroundColor: colors.surfaceVariant },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: TOUCH_TARGET_SIZE,
    maxHeight: 128,
    paddingHorizontal: spacing.lg,
    paddingTop: 14,
    paddingBottom: spacing.sm,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    textAlignVertical: "top",
  },
});
