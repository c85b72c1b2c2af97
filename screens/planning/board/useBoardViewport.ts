import { type RefObject, useRef } from "react";
import { type ScrollView, useWindowDimensions, type View } from "react-native";
import {
  type ScrollHandlerProcessed,
  type SharedValue,
  useAnimatedScrollHandler,
  useSharedValue,
} from "react-native-reanimated";

import type { Point, Rectangle, Viewport } from "../../../domain/planning/geometry";

export interface BoardViewport {
  frameRef: RefObject<View | null>;
  /** The vertical scroll view, and the horizontal one inside it. */
  rowsRef: RefObject<ScrollView | null>;
  daysRef: RefObject<ScrollView | null>;
  scrollX: SharedValue<number>;
  trackDaysScroll: ScrollHandlerProcessed;
  trackRowsScroll(offset: number): void;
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
  const rowsRef = useRef<ScrollView>(null);
  const daysRef = useRef<ScrollView>(null);
  const scrollX = useSharedValue(0);
  const scrollY = useRef(0);
  const trackDaysScroll = useAnimatedScrollHandler((event) => scrollX.set(event.contentOffset.x));

  return {
    frameRef,
    rowsRef,
    daysRef,
    scrollX,
    trackDaysScroll,
    trackRowsScroll(offset) {
      scrollY.current = offset;
    },
    getViewport: () => ({
      ...frame.current,
      scrollOffset: { x: scrollX.get(), y: scrollY.current },
    }),
    measureFrame() {
      frameRef.current?.measure((_x, _y, frameWidth, frameHeight, pageX, pageY) => {
        frame.current = { x: pageX, y: pageY, width: frameWidth, height: frameHeight };
      });
    },
    scrollBy({ x, y }) {
      daysRef.current?.scrollTo({ x: Math.max(0, scrollX.get() + x), animated: false });
      rowsRef.current?.scrollTo({ y: Math.max(0, scrollY.current + y), animated: false });
    },
  };
}
