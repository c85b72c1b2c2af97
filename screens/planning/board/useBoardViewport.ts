import { type RefObject, useRef } from "react";
import { useWindowDimensions, type View } from "react-native";
import type Animated from "react-native-reanimated";
import {
  type AnimatedRef,
  type SharedValue,
  useAnimatedRef,
  useScrollOffset,
} from "react-native-reanimated";

import type { Point, Rectangle, Viewport } from "../../../domain/planning/geometry";

export interface BoardViewport {
  frameRef: RefObject<View | null>;
  /** The vertical scroll view, and the horizontal one inside it. */
  rowsRef: AnimatedRef<Animated.ScrollView>;
  daysRef: AnimatedRef<Animated.ScrollView>;
  scrollX: SharedValue<number>;
  measureFrame(): void;
  /** `x` and `y` are the viewport's position on the screen. */
  getViewport(): Viewport & Point;
  scrollBy(distance: Point): void;
}

/** Tracks where the board is on the screen, and how far it is scrolled. */
export function useBoardViewport(): BoardViewport {
  const { width, height } = useWindowDimensions();
  const frame = useRef<Rectangle>({ x: 0, y: 0, width, height });
  const frameRef = useRef<View>(null);
  const rowsRef = useAnimatedRef<Animated.ScrollView>();
  const daysRef = useAnimatedRef<Animated.ScrollView>();
  const scrollX = useScrollOffset(daysRef);
  const scrollY = useScrollOffset(rowsRef);

  return {
    frameRef,
    rowsRef,
    daysRef,
    scrollX,
    getViewport: () => ({ ...frame.current, scrollOffset: { x: scrollX.get(), y: scrollY.get() } }),
    measureFrame() {
      frameRef.current?.measure((_x, _y, frameWidth, frameHeight, pageX, pageY) => {
        frame.current = { x: pageX, y: pageY, width: frameWidth, height: frameHeight };
      });
    },
    scrollBy({ x, y }) {
      daysRef.current?.scrollTo({ x: Math.max(0, scrollX.get() + x), animated: false });
      rowsRef.current?.scrollTo({ y: Math.max(0, scrollY.get() + y), animated: false });
    },
  };
}
