import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { DraftingGrid } from "./DraftingGrid";
import { AppText, IconButton, Logo } from "../../components";
import { layout } from "../../constants/styles";
import { spacing } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";

const MIN_WINDOW_HEIGHT_FOR_FULL_PANEL = 740;

/** The app's name on drafting paper. It is compact with a back button or on a short screen. */
export function BrandPanel({ onBack }: { onBack?(): void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const isCompact = onBack !== undefined || height < MIN_WINDOW_HEIGHT_FOR_FULL_PANEL;

  return (
    <View style={{ backgroundColor: colors.brand }}>
      <DraftingGrid />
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
        <View style={isCompact && layout.fill}>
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
