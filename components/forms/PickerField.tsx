import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { FieldContent, FieldFrame, type FieldProps } from "./FieldFrame";
import { spacing } from "../../constants/theme";
import { AppText } from "../basics/AppText";
import { Icon, type IconName } from "../basics/Icon";
import { IconButton } from "../basics/IconButton";
import { Touchable } from "../basics/Touchable";

interface PickerFieldProps extends FieldProps {
  text: string;
  placeholder?: string;
  icon?: IconName;
  onPress(): void;
  /** Makes the value removable. */
  onClear?(): void;
}

/** A field whose value is chosen somewhere else: in a sheet, a date picker or another screen. */
export function PickerField({
  label,
  text,
  placeholder,
  icon = "chevron-down",
  onPress,
  onClear,
  ...frameProps
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const isClearable = onClear !== undefined && text !== "";
  const shownText = text || (placeholder ?? t("common.choose"));
  return (
    <FieldFrame {...frameProps}>
      <Touchable aria-label={`${label}: ${shownText}`} onPress={onPress} style={styles.target}>
        <FieldContent label={label}>
          <AppText color={text ? "text" : "textSecondary"} numberOfLines={2}>
            {shownText}
          </AppText>
        </FieldContent>
        {!isClearable && (
          <View style={styles.icon}>
            <Icon name={icon} />
          </View>
        )}
      </Touchable>
      {isClearable && (
        <View style={styles.clearButton}>
          <IconButton
            icon="close"
            label={t("common.clearField", { label })}
            color="textSecondary"
            onPress={onClear}
          />
        </View>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, flexDirection: "row", alignItems: "center" },
  icon: { marginLeft: -spacing.sm, paddingRight: spacing.md },
  clearButton: { marginLeft: -spacing.lg },
});
