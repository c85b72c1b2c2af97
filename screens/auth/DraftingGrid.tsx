import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useTheme } from "../../hooks/useTheme";

const CELL_SIZE = 26;
const LINE_COUNT = 60;
const GRID_SIZE = CELL_SIZE * LINE_COUNT;
const GRID_PATH = Array.from({ length: LINE_COUNT }, (_, index) => index * CELL_SIZE)
  .map((offset) => `M${offset} 0v${GRID_SIZE}M0 ${offset}h${GRID_SIZE}`)
  .join("");

/** Fills a parent in the brand colour with the lines of drafting paper. */
export function DraftingGrid(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill} aria-hidden>
      <Path d={GRID_PATH} stroke={colors.onBrand} strokeOpacity={0.06} />
    </Svg>
  );
}
