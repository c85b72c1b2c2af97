import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { useCallback, useEffect, useEffectEvent, useRef, useState } from "react";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import { type SharedValue, useSharedValue } from "react-native-reanimated";

import type { BoardViewport } from "./useBoardViewport";
import type { AssignmentFields } from "../../../domain/planning/assignments";
import { type DragItem, getDropPlacement } from "../../../domain/planning/board";
import {
  type BoardGeometry,
  findCellAt,
  getEdgeDirection,
  type Point,
  type Rectangle,
} from "../../../domain/planning/geometry";

const SCROLL_INTERVAL_MS = 16;
const SCROLL_STEP = 8;
/** A drag from the tray crosses the bottom edge, which must not scroll yet. */
const SCROLL_DELAY_MS = 300;
/** The release that ends a drag may also be reported as a press. */
const PRESS_SUPPRESSION_MS = 100;

interface PointerPosition {
  absoluteX: number;
  absoluteY: number;
}

interface ActiveDrag {
  item: DragItem;
  point: Point;
  /** For how long the pointer has stayed at an edge. */
  edgeDurationMs: number;
}

export interface BoardDrag {
  item: DragItem | null;
  /** Relative to the viewport. */
  pointer: SharedValue<Point>;
  targetFrame: SharedValue<Rectangle | null>;
  /** `findItem` returns what a gesture that starts at `point` drags. */
  createGesture(findItem: (point: Point) => DragItem | undefined): PanGesture;
  /** Stable across renders. */
  isPressSuppressed(): boolean;
}

export function useBoardDrag(
  geometry: BoardGeometry,
  { getViewport, scrollBy }: BoardViewport,
  onDrop: (item: DragItem, placement: AssignmentFields) => void,
): BoardDrag {
  const [item, setItem] = useState<DragItem | null>(null);
  const activeDrag = useRef<ActiveDrag | null>(null);
  const wasDragging = useRef(false);
  const pointer = useSharedValue<Point>({ x: 0, y: 0 });
  const targetFrame = useSharedValue<Rectangle | null>(null);

  function toViewportPoint({ absoluteX, absoluteY }: PointerPosition): Point {
    const { x, y } = getViewport();
    return { x: absoluteX - x, y: absoluteY - y };
  }

  function findTarget(drag: ActiveDrag): { frame: Rectangle; placement: AssignmentFields } | null {
    const hit = findCellAt(geometry, getViewport(), drag.point);
    const placement = hit && getDropPlacement(drag.item, hit.cell);
    return placement ? { frame: hit.frame, placement } : null;
  }

  function moveDrag(point: Point): void {
    if (activeDrag.current) {
      activeDrag.current.point = point;
      pointer.set(point);
      targetFrame.set(findTarget(activeDrag.current)?.frame ?? null);
    }
  }

  function startDrag(point: Point, draggedItem: DragItem | undefined): void {
    if (draggedItem && !activeDrag.current) {
      activeDrag.current = { item: draggedItem, point, edgeDurationMs: 0 };
      wasDragging.current = true;
      moveDrag(point);
      setItem(draggedItem);
      void impactAsync(ImpactFeedbackStyle.Light);
    }
  }

  function endDrag(point: Point, isReleased: boolean): void {
    const drag = activeDrag.current;
    const target = drag && isReleased && findTarget({ ...drag, point });
    activeDrag.current = null;
    setItem(null);
    setTimeout(() => (wasDragging.current = activeDrag.current !== null), PRESS_SUPPRESSION_MS);
    if (target) {
      void impactAsync(ImpactFeedbackStyle.Medium);
      onDrop(drag.item, target.placement);
    }
  }

  const scrollAtEdge = useEffectEvent(() => {
    const drag = activeDrag.current;
    if (!drag) {
      return;
    }
    const { x, y } = getEdgeDirection(geometry, getViewport(), drag.point);
    drag.edgeDurationMs = x === 0 && y === 0 ? 0 : drag.edgeDurationMs + SCROLL_INTERVAL_MS;
    if (drag.edgeDurationMs >= SCROLL_DELAY_MS) {
      scrollBy({ x: x * SCROLL_STEP, y: y * SCROLL_STEP });
      moveDrag(drag.point);
    }
  });

  useEffect(() => {
    const timer = item ? setInterval(() => scrollAtEdge(), SCROLL_INTERVAL_MS) : undefined;
    return () => clearInterval(timer);
  }, [item]);

  const createGesture: BoardDrag["createGesture"] = (findItem) =>
    Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .onStart((event) => startDrag(toViewportPoint(event), findItem(toViewportPoint(event))))
      .onUpdate((event) => moveDrag(toViewportPoint(event)))
      .onEnd((event, isReleased) => endDrag(toViewportPoint(event), isReleased));

  const isPressSuppressed = useCallback(() => wasDragging.current, []);
  return { item, pointer, targetFrame, createGesture, isPressSuppressed };
}
