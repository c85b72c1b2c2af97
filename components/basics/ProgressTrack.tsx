import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radii } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";

interface ProgressTrackProps {
  label: string;
  value: number;
  total: number;
}

export function ProgressTrack({ label, value, total }: ProgressTrackProps): ReactElement {
  const { colors } = useTheme();
  const percentage = total > 0 ? Math.min(100, Math.round((value / total) * 100)) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
    >
      <View style={[styles.track, { width: `${percentage}%`, backgroundColor: colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.full },
});
