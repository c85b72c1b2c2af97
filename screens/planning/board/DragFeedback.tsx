/** Both follow the finger through shared values, so that moving it renders nothing. */
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";

import { BoardTile, type Tile } from "./BoardTile";
import { radii, spacing } from "../../../constants/theme";
import type { Point, Rectangle } from "../../../domain/planning/geometry";
import { useTheme } from "../../../hooks/useTheme";

/** Keeps the dragged tile visible above the finger. */
const FINGER_CLEARANCE = spacing.sm;

export function DropHighlight({ frame }: { frame: SharedValue<Rectangle | null> }): ReactElement {
  const { colors } = useTheme();
  const frameStyle = useAnimatedStyle(() => {
    const { x, y, width, height } = frame.get() ?? { x: 0, y: 0, width: 0, height: 0 };
    return { left: x, top: y, width, height, opacity: width > 0 ? 1 : 0 };
  });
  return <Animated.View style={[styles.highlight, { borderColor: colors.primary }, frameStyle]} />;
}

interface DragPreviewProps {
  tile: Tile;
  width: number;
  height: number;
  pointer: SharedValue<Point>;
}

export function DragPreview({ tile, width, height, pointer }: DragPreviewProps): ReactElement {
  const boxShadow = `0 6px 14px ${useTheme().colors.shadow}`;
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: pointer.get().x - width / 2 },
      { translateY: pointer.get().y - height - FINGER_CLEARANCE },
      { rotate: "-4deg" },
    ],
  }));
  return (
    <Animated.View
      aria-hidden
      testID="drag-preview"
      style={[styles.preview, { width, height, boxShadow }, positionStyle]}
    >
      <BoardTile tile={tile} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  highlight: {
    position: "absolute",
    borderWidth: 2,
    borderRadius: radii.tile,
    pointerEvents: "none",
  },
  preview: {
    position: "absolute",
    top: 0,
    left: 0,
    borderRadius: radii.chip,
    pointerEvents: "none",
  },
});
