import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppTextInput } from "./AppTextInput";
import { layout } from "../../constants/styles";
import { radii, spacing, TOUCH_TARGET_SIZE } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { Icon } from "../basics/Icon";
import { IconButton } from "../basics/IconButton";

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChange(value: string): void;
}

export function SearchField({ placeholder, value, onChange }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // In a sheet, `value` arrives one render late. The native input would be reset to the previous
  // text after each key, which moves the cursor and makes Android's keyboard repeat letters.
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }

  function changeText(nextText: string): void {
    setText(nextText);
    onChange(nextText);
  }

  return (
    <View style={[styles.field, layout.row, { backgroundColor: colors.surfaceVariant }]}>
      <Icon name="magnify" />
      <AppTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={text}
        onChangeText={changeText}
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== "" && (
        <IconButton
          icon="close"
          label={t("common.clearSearch")}
          color="textSecondary"
          onPress={() => onChange("")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: spacing.md, borderRadius: radii.control },
  input: { minHeight: TOUCH_TARGET_SIZE },
});
