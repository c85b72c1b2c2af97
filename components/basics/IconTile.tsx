import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { layout } from "../../constants/styles";
import { radii, type Tone, tones } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
}

export function IconTile({ icon, tone = "primary" }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { color, container } = tones[tone];
  return (
    <View style={[styles.tile, layout.centered, { backgroundColor: colors[container] }]}>
      <Icon name={icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 40, height: 40, borderRadius: radii.tile },
});
