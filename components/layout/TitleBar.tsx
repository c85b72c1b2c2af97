import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { BarSurface } from "./BarSurface";
import { SyncButton } from "./SyncButton";
import type { TopBarProps } from "./TopBar";
import { layout } from "../../constants/styles";
import { spacing } from "../../constants/theme";
import { AppText } from "../basics/AppText";

/** The bar of a bottom tab's screen. */
export function TitleBar({
  title,
  actions,
  children,
}: Omit<TopBarProps, "subtitle" | "status">): ReactElement {
  return (
    <BarSurface>
      <View style={[styles.row, layout.readableWidth]}>
        <AppText role="heading" variant="title" numberOfLines={1} style={layout.fill}>
          {title}
        </AppText>
        {actions}
        <SyncButton />
      </View>
      {children}
    </BarSurface>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 56,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
});
