import type { ReactElement } from "react";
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
  return (
    <View style={[styles.field, layout.row, { backgroundColor: colors.surfaceVariant }]}>
      <Icon name="magnify" />
      <AppTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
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
