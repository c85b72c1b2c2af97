import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { EntryFormValues } from "./entrySchema";
import { AppText, Icon, type IconName, Touchable, useErrorScrollTarget } from "../../components";
import { type Condition, CONDITION_TONES, CONDITIONS } from "../../constants/conditions";
import { layout } from "../../constants/styles";
import { radii, spacing, tones } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";

const CONDITION_ICONS: Record<Condition, IconName> = {
  good: "check-circle-outline",
  worn: "circle-half-full",
  damaged: "alert-outline",
};

export function ConditionField(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { field, fieldState } = useController<EntryFormValues, "condition">({ name: "condition" });
  const viewRef = useErrorScrollTarget(fieldState.invalid);

  function renderOption(condition: Condition): ReactElement {
    const isSelected = condition === field.value;
    const { color, container } = tones[CONDITION_TONES[condition]];
    const stateStyle = isSelected
      ? { backgroundColor: colors[container], borderColor: colors[color], borderWidth: 2 }
      : { backgroundColor: colors.surface, borderColor: colors.fieldOutline, borderWidth: 1 };
    return (
      <Touchable
        key={condition}
        role="radio"
        aria-checked={isSelected}
        onPress={() => field.onChange(condition)}
        style={[styles.option, layout.centered, stateStyle]}
      >
        <Icon name={CONDITION_ICONS[condition]} size={26} color={color} />
        <AppText
          variant="small"
          weight="semibold"
          color={isSelected ? color : "text"}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {t(`survey.conditions.${condition}`)}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View ref={viewRef} style={styles.field}>
      <View role="radiogroup" aria-label={t("survey.condition")} style={layout.row}>
        {CONDITIONS.map(renderOption)}
      </View>
      {fieldState.error && (
        <AppText role="alert" variant="caption" color="error">
          {fieldState.error.message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  option: { flex: 1, minHeight: 76, gap: spacing.xs, borderRadius: radii.control },
});
