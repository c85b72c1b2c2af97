import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ConnectionStrip } from "./ConnectionStrip";
import { layout } from "../../constants/styles";
import { useTheme } from "../../hooks/useTheme";

interface ScreenLayoutProps {
  /** A `TopBar` or a `TitleBar`. */
  topBar: ReactNode;
  children: ReactNode;
}

/** The frame of every signed-in screen: safe area, offline strip, top bar and content. */
export function ScreenLayout({ topBar, children }: ScreenLayoutProps): ReactElement {
  const { colors } = useTheme();
  const { top, left: paddingLeft, right: paddingRight } = useSafeAreaInsets();
  return (
    <View style={[layout.fill, { backgroundColor: colors.background, paddingLeft, paddingRight }]}>
      <View style={{ height: top, backgroundColor: colors.surface }} />
      <ConnectionStrip />
      {topBar}
      <View style={layout.fill}>{children}</View>
    </View>
  );
}
