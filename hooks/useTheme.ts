import { createContext, use } from "react";

import { lightTheme, type Theme } from "../constants/theme";

/** A screen that is always dark, such as the camera, provides `darkTheme` itself. */
export const ThemeContext = createContext<Theme>(lightTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}
