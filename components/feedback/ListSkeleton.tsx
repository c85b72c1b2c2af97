import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useSharedValue, withRepeat, withTiming } from "react-native-reanimated";

import { layout } from "../../constants/styles";
import { radii, spacing } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { Card } from "../basics/Card";

const CARD_COUNT = 4;
const LINE_WIDTHS = ["60%", "40%", "80%"] as const;

/** Stands in for a list while nothing of it is stored on the phone. */
export function ListSkeleton(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const opacity = useSharedValue(1);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={[styles.list, layout.readableWidth, { opacity }]}
    >
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index}>
          {LINE_WIDTHS.map((width) => (
            <View
              key={width}
              style={[styles.line, { width, backgroundColor: colors.surfaceVariant }]}
            />
          ))}
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, padding: spacing.lg, gap: spacing.md, overflow: "hidden" },
  line: { height: 14, borderRadius: radii.chip },
});
