import { Picker } from "@react-native-picker/picker";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";

import { FieldContent, FieldFrame, type FieldProps } from "./FieldFrame";
import { PickerField } from "./PickerField";
import { spacing } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { AppText } from "../basics/AppText";
import { Button } from "../basics/Button";
import { Icon } from "../basics/Icon";
import type { SingleChoiceProps } from "../controls/ChipRow";
import { BottomSheet } from "../sheets/BottomSheet";
import { SheetBody } from "../sheets/SheetBody";

export type EnumFieldProps<Value> = FieldProps & SingleChoiceProps<Value>;

/** Chooses one of a few fixed values with the platform's own picker. */
export function EnumField<Value extends string>({
  options,
  value,
  onChange,
  label,
  ...frameProps
}: EnumFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const text = options.find((option) => option.value === value)?.label ?? "";
  const pickerProps = {
    // The native pickers ignore `aria-label`.
    accessibilityLabel: label,
    selectedValue: value,
    onValueChange: (nextValue: Value): void => onChange(nextValue),
    children: options.map((option) => (
      <Picker.Item key={option.value} label={option.label} value={option.value} />
    )),
  };

  // On iOS the picker is a wheel, which needs a sheet. Elsewhere it opens its own menu, and lies
  // invisibly over the field to receive the tap.
  if (Platform.OS === "ios") {
    return (
      <>
        <PickerField {...frameProps} label={label} text={text} onPress={() => setIsOpen(true)} />
        {isOpen && (
          <BottomSheet title={label} onClose={() => setIsOpen(false)}>
            <Picker {...pickerProps} itemStyle={{ color: colors.text }} />
            <SheetBody>
              <Button label={t("common.done")} onPress={() => setIsOpen(false)} />
            </SheetBody>
          </BottomSheet>
        )}
      </>
    );
  }
  return (
    <FieldFrame {...frameProps}>
      <FieldContent label={label}>
        <AppText numberOfLines={1}>{text}</AppText>
      </FieldContent>
      <View style={styles.icon}>
        <Icon name="chevron-down" />
      </View>
      <Picker {...pickerProps} prompt={label} style={[StyleSheet.absoluteFill, styles.overlay]} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  icon: { paddingRight: spacing.md },
  // TalkBack skips a view that is fully transparent.
  overlay: { width: "100%", height: "100%", opacity: Platform.OS === "android" ? 0.01 : 0 },
});
