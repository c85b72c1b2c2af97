import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText, Icon, Touchable } from "../components";
import { layout } from "../constants/styles";
import { radii, spacing } from "../constants/theme";
import { useTheme } from "../hooks/useTheme";
import { useRejectionToast } from "../screens/sync/useRejectionToast";
import { RunningTimerBar } from "../screens/time/RunningTimerBar";

const TABS = [
  { routeName: "Projects", icon: "briefcase-outline" },
  { routeName: "Today", icon: "timer-outline" },
  { routeName: "Planning", icon: "calendar-month-outline" },
  { routeName: "Contacts", icon: "account-multiple-outline" },
  { routeName: "More", icon: "dots-horizontal" },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useRejectionToast();
  const selectedRouteName = state.routeNames[state.index];
  const barStyle = { backgroundColor: colors.surface, borderColor: colors.outline };

  return (
    <View>
      <RunningTimerBar isHidden={selectedRouteName === "Today"} />
      <View style={[styles.bar, barStyle, { paddingBottom: insets.bottom }]}>
        <View role="tablist" style={[styles.tabs, layout.readableWidth]}>
          {TABS.map(({ routeName, icon }) => {
            const isSelected = routeName === selectedRouteName;
            const color = isSelected ? "primary" : "textSecondary";
            const backgroundColor = isSelected ? colors.primaryContainer : colors.surface;
            return (
              <Touchable
                key={routeName}
                role="tab"
                aria-selected={isSelected}
                onPress={() => navigation.navigate(routeName)}
                style={styles.tab}
              >
                <View style={[styles.indicator, layout.centered, { backgroundColor }]}>
                  <Icon name={icon} color={color} />
                </View>
                <AppText
                  variant="caption"
                  weight={isSelected ? "semibold" : "medium"}
                  color={color}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.15}
                >
                  {t(`common.tabs.${routeName}`)}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { flexDirection: "row" },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingVertical: spacing.sm },
  indicator: { width: 58, height: 30, borderRadius: radii.full },
});
