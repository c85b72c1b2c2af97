import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SafeAreaView } from "react-native-safe-area-context";

import { EmptyState } from "../../components";
import { layout } from "../../constants/styles";
import { useTheme } from "../../hooks/useTheme";

export function CrashScreen({ onRestart }: { onRestart(): void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <SafeAreaView style={[layout.fill, { backgroundColor: colors.background }]}>
      <EmptyState
        illustration="wrench-outline"
        title={t("crash.title")}
        message={t("crash.message")}
        action={{ label: t("crash.restart"), icon: "restart", onPress: onRestart }}
      />
    </SafeAreaView>
  );
}
