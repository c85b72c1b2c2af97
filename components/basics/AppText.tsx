import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import {
  type ColorName,
  fontFamilies,
  MAX_FONT_SCALE,
  MAX_LARGE_FONT_SCALE,
  typography,
} from "../../constants/theme";
import { hasLongWord, insertWordBreaks } from "../../domain/wordBreaks";
import { useTheme } from "../../hooks/useTheme";

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  weight?: keyof typeof fontFamilies;
  color?: ColorName;
  align?: "center" | "right";
  /** Uses tabular figures, for amounts and clocks. */
  isNumeric?: boolean;
}

/** Returns the props with which a long word breaks between its parts, if the text has one. */
function getWordBreakProps(textProps: TextProps): TextProps {
  const { children, numberOfLines, selectable } = textProps;
  if (typeof children !== "string" || numberOfLines === 1 || !hasLongWord(children)) {
    return {};
  }
  // Android ignores soft hyphens while this is "none", the default.
  const props: TextProps = { android_hyphenationFrequency: "normal" };
  const text = insertWordBreaks(children);
  // The inserted characters must reach neither the clipboard nor a screen reader.
  return selectable || text === children
    ? props
    : { ...props, children: text, "aria-label": textProps["aria-label"] ?? children };
}

export function AppText({
  variant = "body",
  weight,
  color = "text",
  align,
  isNumeric = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const isLarge = typography[variant].fontSize > typography.heading.fontSize;
  return (
    <Text
      maxFontSizeMultiplier={isLarge ? MAX_LARGE_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        styles.text,
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        isNumeric && styles.numeric,
        style,
      ]}
      {...textProps}
      {...getWordBreakProps(textProps)}
    />
  );
}

const styles = StyleSheet.create({
  // Lets a long word wrap inside a row instead of pushing its neighbours out.
  text: { minWidth: 0 },
  numeric: { fontVariant: ["tabular-nums"] },
});
