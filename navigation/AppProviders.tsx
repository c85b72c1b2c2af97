import { StatusBar } from "expo-status-bar";
import { type ReactElement, type ReactNode, useLayoutEffect, useMemo } from "react";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";

import { createPaperTheme } from "../constants/libraryThemes";
import { darkTheme, lightTheme } from "../constants/theme";
import { ServicesContext, useAppSelector } from "../hooks/useStore";
import { ThemeContext } from "../hooks/useTheme";
import { applyLanguage } from "../locales";
import type { Runtime } from "../store";

interface AppProvidersProps {
  runtime: Runtime;
  children: ReactNode;
}

function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const theme = useColorScheme() === "dark" ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  const preferredLanguage = useAppSelector((state) => state.preferences.language);
  useLayoutEffect(() => applyLanguage(preferredLanguage), [preferredLanguage]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style="auto" />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}

export function AppProviders({ runtime, children }: AppProvidersProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StoreProvider store={runtime.store}>
            <ServicesContext value={runtime.services}>
              <AppearanceProvider>{children}</AppearanceProvider>
            </ServicesContext>
          </StoreProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
