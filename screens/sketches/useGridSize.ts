import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Size } from "../../domain/sketch/geometry";

/** The editor's top bar and toolbar at the default text size. */
const BARS_HEIGHT = 173;

/** Returns the proportions with which a new grid fills the editor on this device. */
export function useGridSize(): Size {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return { width, height: Math.max(height - top - bottom - BARS_HEIGHT, width / 2) };
}
