import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { type ReactElement, useEffect } from "react";

import { useAppSelector } from "./hooks/useStore";
import { AppProviders } from "./navigation/AppProviders";
import { RootNavigator } from "./navigation/RootNavigator";
import { AppLockGate } from "./screens/appLock/AppLockGate";
import { CrashBoundary } from "./screens/crash/CrashBoundary";
import type { Runtime } from "./store";

void SplashScreen.preventAutoHideAsync();

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...MaterialCommunityIcons.font,
};

/** Keeps the splash screen until the fonts and the stored session have loaded. */
function AppContent(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isSessionRestored = useAppSelector((state) => state.session.isRestored);
  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  return isReady ? (
    <AppLockGate>
      <CrashBoundary>
        <RootNavigator />
      </CrashBoundary>
    </AppLockGate>
  ) : null;
}

export function App({ runtime }: { runtime: Runtime }): ReactElement {
  return (
    <AppProviders runtime={runtime}>
      <AppContent />
    </AppProviders>
  );
}
