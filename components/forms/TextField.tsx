import { type ReactElement, type Ref, useImperativeHandle, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, type TextInput, type TextInputProps, View } from "react-native";

import { FieldContent, FieldFrame, type FieldProps } from "./FieldFrame";
import { useFocusChain } from "./FocusChain";
import { layout } from "../../constants/styles";
import { typography } from "../../constants/theme";
import { AppText } from "../basics/AppText";
import { IconButton } from "../basics/IconButton";
import { AppTextInput } from "../controls/AppTextInput";
import { useFontScale } from "../layout/useTextSize";

const VERBATIM = { autoCapitalize: "none", autoCorrect: false } as const;

const KEYBOARDS = {
  text: {},
  name: { autoCapitalize: "words", autoCorrect: false },
  code: { autoCapitalize: "characters", autoCorrect: false },
  verbatim: VERBATIM,
  email: { ...VERBATIM, inputMode: "email" },
  password: VERBATIM,
  phone: { inputMode: "tel" },
  integer: { inputMode: "numeric", selectTextOnFocus: true },
  decimal: { inputMode: "decimal", selectTextOnFocus: true },
} as const satisfies Record<string, TextInputProps>;

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, "style"> {
  /** Chooses the keyboard and its corrections. */
  kind?: keyof typeof KEYBOARDS;
  /** A unit after the value. */
  suffix?: string;
  ref?: Ref<{ focus(): void }>;
}

export function TextField({
  label,
  error,
  hint,
  style,
  kind = "text",
  suffix,
  ref,
  onFocus,
  onBlur,
  onSubmitEditing,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  // Matches the height of a picker field in the same row.
  const lineHeight = typography.body.lineHeight * useFontScale();
  const inputRef = useRef<TextInput>(null);
  const focusNextField = useFocusChain(inputRef);
  const [isFocused, setIsFocused] = useState(false);
  const [isMasked, setIsMasked] = useState(kind === "password");
  const focusInput = (): void => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }));

  const singleLineProps: TextInputProps = {
    enterKeyHint: onSubmitEditing ? "done" : "next",
    // iOS's number pads have no return key. The button that replaces it is English by default.
    inputAccessoryViewButtonLabel: t(onSubmitEditing ? "common.done" : "common.next"),
    submitBehavior: "submit",
    onSubmitEditing: onSubmitEditing ?? focusNextField,
  };

  return (
    <FieldFrame error={error} hint={hint} style={style} isFocused={isFocused} inputRef={inputRef}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={focusInput}
        style={[layout.fill, layout.row]}
      >
        <FieldContent label={label}>
          <View style={styles.valueRow}>
            <AppTextInput
              ref={inputRef}
              aria-label={label}
              secureTextEntry={isMasked}
              style={inputProps.multiline ? styles.multiline : { minHeight: lineHeight }}
              onFocus={(event) => {
                setIsFocused(true);
                onFocus?.(event);
              }}
              onBlur={(event) => {
                setIsFocused(false);
                onBlur?.(event);
              }}
              {...KEYBOARDS[kind]}
              {...(!inputProps.multiline && singleLineProps)}
              {...inputProps}
            />
            {suffix !== undefined && <AppText color="textSecondary">{suffix}</AppText>}
          </View>
        </FieldContent>
      </Pressable>
      {kind === "password" && (
        <IconButton
          icon={isMasked ? "eye-outline" : "eye-off-outline"}
          label={t(isMasked ? "common.showPassword" : "common.hidePassword")}
          color="textSecondary"
          onPress={() => setIsMasked(!isMasked)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  valueRow: { flexDirection: "row", alignItems: "center", gap: 2 },
  multiline: { minHeight: 72, textAlignVertical: "top" },
});
