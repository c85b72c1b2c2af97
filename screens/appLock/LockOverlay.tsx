import { StatusBar } from "expo-status-bar";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Keyboard, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { AppText, Button, Logo } from "../../components";
import { layout } from "../../constants/styles";
import { spacing } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { DraftingGrid } from "../auth/DraftingGrid";

interface LockOverlayProps {
  /** Otherwise the overlay only hides the content, and shows nothing but the logo. */
  isLocked: boolean;
  onUnlock(): void;
}

export function LockOverlay({ isLocked, onUnlock }: LockOverlayProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  // Neither the keyboard nor Android's back button may reach the hidden screens.
  useEffect(() => {
    if (!isLocked) {
      return undefined;
    }
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, [isLocked]);

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.brand }]}>
      <StatusBar style="light" />
      <DraftingGrid />
      <SafeAreaView style={[styles.content, layout.readableWidth]}>
        <View style={[layout.fill, layout.centered, layout.stack]}>
          <Logo size={88} />
          {isLocked && (
            <>
              <AppText role="heading" variant="headline" color="onBrand" style={styles.title}>
                {t("appLock.locked")}
              </AppText>
              <AppText color="onBrandSecondary" align="center">
                {t("appLock.instruction")}
              </AppText>
            </>
          )}
        </View>
        {isLocked && (
          <Button
            variant="accent"
            icon="lock-open-outline"
            label={t("appLock.unlock")}
            onPress={onUnlock}
          />
        )}
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, padding: spacing.xl },
  title: { marginTop: spacing.md, textAlign: "center" },
});
