import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";

import { darkTheme } from "../../constants/theme";
import { ThemeContext } from "../../hooks/useTheme";

/** Makes a screen dark whatever the system's setting, so that a picture on it stands out. */
export function DarkAppearance({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  return (
    <ThemeContext value={darkTheme}>
      {isFocused && <StatusBar style="light" />}
      {children}
    </ThemeContext>
  );
}
