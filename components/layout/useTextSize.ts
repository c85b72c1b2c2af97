import { useWindowDimensions } from "react-native";

import { MAX_FONT_SCALE } from "../../constants/theme";

/** Of the window, in dp divided by the font scale. */
const MIN_REGULAR_WIDTH = 320;
const MIN_REGULAR_HEIGHT = 660;

/** Returns the factor by which the system's setting enlarges body text. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/** Returns whether the text is so large for the window that columns must be stacked. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.min(fontScale, MAX_FONT_SCALE) < MIN_REGULAR_WIDTH;
}

/** Returns whether so few lines fit the window that fixed bars must be kept low. */
export function useIsShortLayout(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / Math.min(fontScale, MAX_FONT_SCALE) < MIN_REGULAR_HEIGHT;
}
