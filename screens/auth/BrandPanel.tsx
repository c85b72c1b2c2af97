import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { AppText, IconButton, Logo } from "../../components";
import { layout } from "../../constants/styles";
import { spacing } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";

const GRID_CELL_SIZE = 26;
const GRID_LINE_COUNT = 60;
const GRID_SIZE = GRID_CELL_SIZE * GRID_LINE_COUNT;
const GRID_PATH = Array.from({ length: GRID_LINE_COUNT }, (_, index) => index * GRID_CELL_SIZE)
  .map((offset) => `M${offset} 0v${GRID_SIZE}M0 ${offset}h${GRID_SIZE}`)
  .join("");
const MIN_WINDOW_HEIGHT_FOR_FULL_PANEL = 740;

/** The app's name on drafting paper. It is compact with a back button or on a short screen. */
export function BrandPanel({ onBack }: { onBack?(): void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const isCompact = onBack !== undefined || height < MIN_WINDOW_HEIGHT_FOR_FULL_PANEL;

  return (
    <View style={{ backgroundColor: colors.brand }}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill} aria-hidden>
        <Path d={GRID_PATH} stroke={colors.onBrand} strokeOpacity={0.06} />
      </Svg>
      <View style={[layout.readableWidth, isCompact ? styles.compact : styles.full]}>
        {onBack && (
          <View style={styles.backButton}>
            <IconButton
              icon="arrow-left"
              label={t("common.back")}
              color="onBrand"
              onPress={onBack}
            />
          </View>
        )}
        <Logo size={isCompact ? 40 : 64} />
        <View style={layout.shrink}>
          <AppText variant={isCompact ? "headline" : "display"} color="onBrand">
            Lotwerk
          </AppText>
          {!onBack && (
            <AppText variant={isCompact ? "small" : "body"} color="onBrandSecondary">
              {t("auth.tagline")}
            </AppText>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  full: { gap: 20, paddingHorizontal: spacing.xl, paddingVertical: 42 },
  compact: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.xl },
  backButton: { marginHorizontal: -spacing.md },
});
