import { type RefObject, useEffect, useEffectEvent, useRef, useState } from "react";
import { type SharedValue, useSharedValue } from "react-native-reanimated";

import type { RecordListRef } from "./RecordList";
import { findNearestIndex, type SiblingRange } from "../../domain/reordering";

/** The list scrolls while the dragged row is within this distance of its top or bottom. */
const SCROLL_MARGIN = 32;
const SCROLL_STEP = 8;
const SCROLL_INTERVAL_MS = 16;

interface Drag {
  range: SiblingRange;
  /** Indexes among the siblings. */
  fromIndex: number;
  toIndex: number;
  /** The row's position in the list's content. */
  rowLayout: { y: number; height: number };
  /** Converts the pointer's position in the window to the row's top in the viewport. */
  pointerOffset: number;
  viewportY: number;
}

interface RowDrag {
  /** Positions in the list's viewport. */
  rowY: SharedValue<number>;
  indicatorY: SharedValue<number>;
  draggedRowIndex: number | null;
  startDrag(rowIndex: number, range: SiblingRange, pointerY: number): void;
  moveDrag(pointerY: number): void;
  endDrag(isDropped: boolean): void;
}

/** Tracks a dragged row and its drop position without rendering the list on each move. */
export function useRowDrag<Item>(
  listRef: RefObject<RecordListRef<Item> | null>,
  onDrop: (range: SiblingRange, fromIndex: number, toIndex: number) => void,
): RowDrag {
  const dragRef = useRef<Drag | null>(null);
  const [draggedRowIndex, setDraggedRowIndex] = useState<number | null>(null);
  const rowY = useSharedValue(0);
  const indicatorY = useSharedValue(0);

  function getContentOffset(list: RecordListRef<Item>): number {
    return list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
  }

  /** Returns the positions above each sibling and below the last. */
  function listGapOffsets(list: RecordListRef<Item>, range: SiblingRange): number[] {
    const { y = 0, height = 0 } = list.getLayout(range.lastIndex) ?? {};
    return [...range.siblingIndexes.map((index) => list.getLayout(index)?.y ?? 0), y + height];
  }

  function updateDropPosition(list: RecordListRef<Item>, drag: Drag): void {
    const top = drag.viewportY + getContentOffset(list);
    const leadingEdge = top > drag.rowLayout.y ? top + drag.rowLayout.height : top;
    const gapOffsets = listGapOffsets(list, drag.range);
    const gapIndex = findNearestIndex(gapOffsets, leadingEdge);
    dragRef.current = { ...drag, toIndex: gapIndex > drag.fromIndex ? gapIndex - 1 : gapIndex };
    rowY.set(drag.viewportY);
    indicatorY.set((gapOffsets[gapIndex] ?? 0) - getContentOffset(list));
  }

  function startDrag(rowIndex: number, range: SiblingRange, pointerY: number): void {
    const list = listRef.current;
    const rowLayout = list?.getLayout(rowIndex);
    if (list && rowLayout) {
      const fromIndex = range.siblingIndexes.indexOf(rowIndex);
      const viewportY = rowLayout.y - getContentOffset(list);
      const pointerOffset = viewportY - pointerY;
      updateDropPosition(list, {
        range,
        fromIndex,
        toIndex: fromIndex,
        rowLayout,
        pointerOffset,
        viewportY,
      });
      setDraggedRowIndex(rowIndex);
    }
  }

  function moveDrag(pointerY: number): void {
    const drag = dragRef.current;
    if (listRef.current && drag) {
      updateDropPosition(listRef.current, { ...drag, viewportY: pointerY + drag.pointerOffset });
    }
  }

  function endDrag(isDropped: boolean): void {
    const drag = dragRef.current;
    dragRef.current = null;
    setDraggedRowIndex(null);
    if (drag && isDropped && drag.toIndex !== drag.fromIndex) {
      onDrop(drag.range, drag.fromIndex, drag.toIndex);
    }
  }

  const scrollAtEdge = useEffectEvent(() => {
    const [list, drag] = [listRef.current, dragRef.current];
    if (!list || !drag) {
      return;
    }
    const bottomDistance = list.getWindowSize().height - drag.viewportY - drag.rowLayout.height;
    const direction =
      Number(bottomDistance < SCROLL_MARGIN) - Number(drag.viewportY < SCROLL_MARGIN);
    if (direction !== 0) {
      const offset = Math.max(0, list.getAbsoluteLastScrollOffset() + direction * SCROLL_STEP);
      list.scrollToOffset({ offset, animated: false });
      updateDropPosition(list, drag);
    }
  });

  useEffect(() => {
    if (draggedRowIndex === null) {
      return undefined;
    }
    const timer = setInterval(() => scrollAtEdge(), SCROLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [draggedRowIndex]);

  return { rowY, indicatorY, draggedRowIndex, startDrag, moveDrag, endDrag };
}
