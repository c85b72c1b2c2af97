import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { layout } from "../../constants/styles";
import { radii, spacing, type Tone, tones } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";

interface StatusChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function StatusChip({ label, tone = "neutral", icon }: StatusChipProps): ReactElement {
  const { colors } = useTheme();
  const { color, container } = tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[container] }]}>
      {icon && <Icon name={icon} size={15} color={color} />}
      <AppText
        variant="caption"
        weight="semibold"
        color={color}
        numberOfLines={1}
        style={layout.shrink}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    maxWidth: "100%",
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
  },
});
