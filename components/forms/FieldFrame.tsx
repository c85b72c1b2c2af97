import type { ReactElement, ReactNode, RefObject } from "react";
import { type StyleProp, StyleSheet, type TextInput, View, type ViewStyle } from "react-native";

import { useErrorScrollTarget } from "./ErrorScroller";
import { type ColorName, radii, spacing } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { AppText } from "../basics/AppText";

export interface FieldProps {
  label: string;
  error?: string;
  /** Shown below the field while it has no error. */
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

interface FieldFrameProps extends Omit<FieldProps, "label"> {
  isFocused?: boolean;
  /** Gets the focus when this field has the first error of a submitted form. */
  inputRef?: RefObject<TextInput | null>;
  children: ReactNode;
}

function getBorderColor(hasError: boolean, isFocused: boolean): ColorName {
  if (hasError) {
    return "error";
  }
  return isFocused ? "primary" : "fieldOutline";
}

/** The outline of a form field, with its error or hint below. */
export function FieldFrame({
  error,
  hint,
  style,
  isFocused = false,
  inputRef,
  children,
}: FieldFrameProps): ReactElement {
  const { colors } = useTheme();
  const viewRef = useErrorScrollTarget(Boolean(error), inputRef);
  const borderColor = colors[getBorderColor(Boolean(error), isFocused)];
  const message = error ?? hint;
  return (
    <View ref={viewRef} style={style}>
      <View
        style={[
          styles.frame,
          { backgroundColor: colors.surface, borderColor },
          isFocused && styles.focused,
        ]}
      >
        {children}
      </View>
      {Boolean(message) && (
        <AppText
          role={error ? "alert" : undefined}
          variant="caption"
          color={error ? "error" : "textSecondary"}
          style={styles.message}
        >
          {message}
        </AppText>
      )}
    </View>
  );
}

/** The label and the value inside a `FieldFrame`. */
export function FieldContent({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.content}>
      <AppText variant="caption" color="textSecondary" numberOfLines={1}>
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 56,
    padding: 1,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  focused: { padding: 0, borderWidth: 2 },
  content: { flex: 1, gap: 1, paddingHorizontal: spacing.md, paddingVertical: 6 },
  message: { paddingTop: spacing.xs, paddingHorizontal: spacing.xs },
});
