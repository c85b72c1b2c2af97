import { createStaticNavigation, useNavigationContainerRef } from "@react-navigation/native";
import { type ReactElement, useMemo, useState } from "react";

import { RootStack } from "./rootStack";
import { ConfirmProvider, ToastHost } from "../components";
import { createNavigationTheme } from "../constants/libraryThemes";
import { useTheme } from "../hooks/useTheme";

const Navigation = createStaticNavigation(RootStack);

export function RootNavigator(): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const navigationRef = useNavigationContainerRef();
  // Today has neither a floating button nor the running timer's bar.
  const [isTodayFocused, setIsTodayFocused] = useState(false);
  return (
    <>
      <ConfirmProvider>
        <Navigation
          ref={navigationRef}
          theme={navigationTheme}
          onStateChange={() => setIsTodayFocused(navigationRef.getCurrentRoute()?.name === "Today")}
        />
      </ConfirmProvider>
      <ToastHost isAtTabBar={isTodayFocused} />
    </>
  );
}
