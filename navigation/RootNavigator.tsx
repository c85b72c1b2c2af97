import { createStaticNavigation } from "@react-navigation/native";
import { type ReactElement, useMemo } from "react";

import { RootStack } from "./rootStack";
import { ConfirmProvider, ToastHost } from "../components";
import { createNavigationTheme } from "../constants/libraryThemes";
import { useTheme } from "../hooks/useTheme";

const Navigation = createStaticNavigation(RootStack);

export function RootNavigator(): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <>
      <ConfirmProvider>
        <Navigation theme={navigationTheme} />
      </ConfirmProvider>
      <ToastHost />
    </>
  );
}
