import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { SingleChoiceProps } from "./ChipRow";
import { layout } from "../../constants/styles";
import { radii, spacing, TOUCH_TARGET_SIZE } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { AppText } from "../basics/AppText";
import { Touchable } from "../basics/Touchable";
import { useIsNarrowLayout } from "../layout/useTextSize";

const MAX_NARROW_COLUMN_COUNT = 3;

/** Options side by side. They wrap to keep their labels whole, four of them into two columns. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  const { colors, isDark } = useTheme();
  const hasTwoColumns = useIsNarrowLayout() && options.length > MAX_NARROW_COLUMN_COUNT;
  const selectedStyle = { backgroundColor: isDark ? colors.primaryContainer : colors.surface };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, hasTwoColumns && styles.halfWidth]}
          >
            <View style={[styles.segment, layout.centered, isSelected && selectedStyle]}>
              <AppText
                variant="small"
                weight={isSelected ? "semibold" : "medium"}
                color={isSelected ? "text" : "textSecondary"}
                align="center"
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", flexWrap: "wrap", borderRadius: radii.control },
  target: { flexGrow: 1, flexShrink: 1, minHeight: TOUCH_TARGET_SIZE, padding: 3 },
  // Grows to a half. Two bases of 50% could exceed the row after rounding.
  halfWidth: { flexBasis: "40%" },
  segment: { flexGrow: 1, paddingHorizontal: spacing.sm, borderRadius: radii.tile },
});
