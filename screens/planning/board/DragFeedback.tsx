/** Both follow the finger through shared values, so that moving it renders nothing. */
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";

import { BoardTile, type Tile } from "./BoardTile";
import { radii, spacing, TOUCH_TARGET_SIZE } from "../../../constants/theme";
import type { Point, Rectangle } from "../../../domain/planning/geometry";
import { useTheme } from "../../../hooks/useTheme";

/** Keeps the dragged tile visible above the finger. */
const PREVIEW_OFFSET_Y = TOUCH_TARGET_SIZE + spacing.sm;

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
  pointer: SharedValue<Point>;
}

export function DragPreview({ tile, width, pointer }: DragPreviewProps): ReactElement {
  const boxShadow = `0 6px 14px ${useTheme().colors.shadow}`;
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: pointer.get().x - width / 2 },
      { translateY: pointer.get().y - PREVIEW_OFFSET_Y },
      { rotate: "-4deg" },
    ],
  }));
  return (
    <Animated.View
      aria-hidden
      testID="drag-preview"
      style={[styles.preview, { width, boxShadow }, positionStyle]}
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
    height: TOUCH_TARGET_SIZE,
    borderRadius: radii.chip,
    pointerEvents: "none",
  },
});
