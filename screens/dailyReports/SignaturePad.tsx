import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { SignatureImage } from "./SignatureImage";
import { AppText } from "../../components";
import { radii, spacing } from "../../constants/theme";
import { beginStroke, extendStroke } from "../../domain/signature";
import { useTheme } from "../../hooks/useTheme";

interface SignaturePadProps {
  path: string;
  /** Takes an updater, because several touch events can arrive between two renders. */
  onChange(updatePath: (path: string) => string): void;
}

export function SignaturePad({ path, onChange }: SignaturePadProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [padWidth, setPadWidth] = useState(1);
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId("signature")
        .runOnJS(true)
        .minDistance(0)
        .maxPointers(1)
        .onBegin(({ x, y }) => onChange((previous) => beginStroke(previous, { x, y }, padWidth)))
        .onUpdate(({ x, y }) => onChange((previous) => extendStroke(previous, { x, y }, padWidth))),
    [onChange, padWidth],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t("dailyReports.signature.pad")}
        onLayout={(event) => setPadWidth(event.nativeEvent.layout.width)}
        style={[styles.pad, { backgroundColor: colors.surface, borderColor: colors.fieldOutline }]}
      >
        <View style={[styles.baseline, { borderColor: colors.fieldOutline }]}>
          <AppText variant="caption" color="textSecondary" align="center">
            {t("dailyReports.signature.signHere")}
          </AppText>
        </View>
        <SignatureImage path={path} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pad: { borderWidth: 1, borderRadius: radii.card, overflow: "hidden" },
  baseline: {
    position: "absolute",
    left: spacing.xl,
    right: spacing.xl,
    bottom: spacing.lg,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
  },
});
