import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BarSurface } from "./BarSurface";
import { useIsNarrowLayout } from "./useTextSize";
import { layout } from "../../constants/styles";
import { spacing } from "../../constants/theme";
import { AppText } from "../basics/AppText";
import { IconButton } from "../basics/IconButton";

export interface TopBarProps {
  title: string;
  subtitle?: string;
  /** A chip. In a narrow layout it moves below the title, which needs the width. */
  status?: ReactNode;
  /** Icon buttons at the right edge. */
  actions?: ReactNode;
  /** Tabs or `BarControls` below the title. */
  children?: ReactNode;
}

/** The bar of a screen that was opened from another. */
export function TopBar({ title, subtitle, status, actions, children }: TopBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  return (
    <BarSurface>
      <View style={styles.row}>
        <IconButton
          icon="arrow-left"
          label={t("common.back")}
          onPress={() => navigation.goBack()}
        />
        <View style={styles.titles}>
          <AppText role="heading" variant="heading" numberOfLines={subtitle ? 1 : 2}>
            {title}
          </AppText>
          <View style={layout.row}>
            {isNarrow && status}
            {Boolean(subtitle) && (
              <AppText
                variant="caption"
                color="textSecondary"
                numberOfLines={1}
                style={layout.fill}
              >
                {subtitle}
              </AppText>
            )}
          </View>
        </View>
        {!isNarrow && status && <View style={!actions && styles.trailingStatus}>{status}</View>}
        {actions}
      </View>
      {children}
    </BarSurface>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", minHeight: 56, paddingHorizontal: spacing.xs },
  titles: { flex: 1, paddingRight: spacing.sm, paddingVertical: spacing.xs },
  trailingStatus: { marginRight: spacing.md },
});
