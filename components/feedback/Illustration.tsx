import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { useTheme } from "../../hooks/useTheme";
import { Icon, type IconName } from "../basics/Icon";

const SIZE = 144;
const HOUSE_PATH = "M28 109V63l44-32 44 32v46zM62 109V81h20v28M40 69h12v12H40zM92 69h12v12H92z";

export type IllustrationName = IconName | "house";

/** A drawing above a dimension line, on a tinted disc. */
export function Illustration({ name }: { name: IllustrationName }): ReactElement {
  const { colors } = useTheme();
  const dimensionPath =
    name === "house" ? "M28 123h88M28 117v12M116 117v12" : "M42 110h60M42 104v12M102 104v12";
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE} fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Circle cx={SIZE / 2} cy={SIZE / 2} r={SIZE / 2} fill={colors.primaryContainer} />
        {name === "house" && (
          <Path d={HOUSE_PATH} fill={colors.surface} stroke={colors.primary} strokeWidth={3} />
        )}
        <Path d={dimensionPath} stroke={colors.accent} strokeWidth={3.5} />
      </Svg>
      {name !== "house" && (
        <View style={styles.icon}>
          <Icon name={name} size={64} color="primary" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { position: "absolute", top: 32, left: 40 },
});
