import { createContext, use } from "react";

import { lightTheme, type Theme, type Tint } from "../constants/theme";

/** A screen that is always dark, such as the camera, provides `darkTheme` itself. */
export const ThemeContext = createContext<Theme>(lightTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns the same tint for a person's or a project's id on every screen and device. */
export function getTint({ tints }: Theme, id: string): Tint {
  return tints[Number.parseInt(id.slice(0, 8), 16) % tints.length] ?? tints[0];
}
