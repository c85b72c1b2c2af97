import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { SIGNATURE_CANVAS } from "../../domain/signature";
import { useTheme } from "../../hooks/useTheme";

const { width, height, strokeWidth } = SIGNATURE_CANVAS;

/** Fills the width of its parent. */
export function SignatureImage({ path }: { path: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <Path
          d={path}
          fill="none"
          stroke={colors.text}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: "100%", aspectRatio: width / height, pointerEvents: "none" },
});
