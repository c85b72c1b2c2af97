import { type ComposedGesture, Gesture } from "react-native-gesture-handler";

import type { Drawing } from "./useDrawing";
import type { ViewportControl } from "./useViewport";
import type { Point } from "../../domain/sketch/geometry";
import type { ShapeDraft } from "../../domain/sketch/ShapeDraft";
import { hasLabel } from "../../domain/sketch/shapes";
import { findTouchedShape, finishShape, startShapeDrag } from "../../domain/sketch/tools";
import {
  panViewport,
  toSheetPoint,
  type Viewport,
  zoomViewport,
} from "../../domain/sketch/viewport";

/** In screen points. A finger that moves less is tapping, except with the pen. */
const TAP_TOLERANCE = 8;

export interface CanvasProps extends Pick<ViewportControl, "updateViewport"> {
  drawing: Drawing;
  viewport: Viewport;
  isReadOnly: boolean;
}

/** One finger uses the tool; two fingers, or one that holds no shape, move and zoom the sheet. */
export function useCanvasGesture(
  draft: ShapeDraft,
  { drawing, viewport, updateViewport, isReadOnly }: CanvasProps,
): ComposedGesture {
  const toolContext = { ...drawing, scale: viewport.scale };

  function startDraft(screenPoint: Point): void {
    const point = toSheetPoint(viewport, screenPoint);
    draft.startDrag(startShapeDrag(toolContext, point), point);
  }

  function finishDraft(): void {
    const draftShape = draft.getShape();
    const shape = draftShape && finishShape(draftShape, viewport.scale);
    const isNewShape = drawing.tool !== "select";
    if (shape && isNewShape && hasLabel(shape)) {
      drawing.editLabel(shape);
    } else if (shape) {
      drawing.commitShape(shape);
      drawing.selectShape(isNewShape ? undefined : shape);
    }
    // A new segment without a length stays open, so that a second tap can set its end.
    if (shape || !isNewShape) {
      draft.clearShape();
    }
  }

  function selectShapeAt(screenPoint: Point): void {
    const shape = findTouchedShape(toolContext, toSheetPoint(viewport, screenPoint));
    if (shape && shape === drawing.selectedShape && hasLabel(shape)) {
      drawing.editLabel(shape);
    }
    drawing.selectShape(shape);
  }

  function placePoint(screenPoint: Point): void {
    if (draft.getShape()) {
      draft.movePointer(toSheetPoint(viewport, screenPoint));
    } else {
      startDraft(screenPoint);
    }
    finishDraft();
  }

  function handleTap(screenPoint: Point): void {
    if (drawing.isMovePending) {
      drawing.finishMove(toSheetPoint(viewport, screenPoint));
    } else if (drawing.tool === "select") {
      selectShapeAt(screenPoint);
    } else {
      placePoint(screenPoint);
    }
  }

  const tap = Gesture.Tap()
    .withTestId("sketch-tap")
    .runOnJS(true)
    .enabled(!isReadOnly)
    .maxDistance(TAP_TOLERANCE)
    .onStart(handleTap);

  const pan = Gesture.Pan()
    .withTestId("sketch-pan")
    .runOnJS(true)
    .averageTouches(true)
    .minDistance(drawing.tool === "pen" ? 1 : TAP_TOLERANCE)
    .onBegin(({ x, y }) => draft.setTouchOrigin({ x, y }))
    .onStart(({ numberOfPointers }) => {
      if (numberOfPointers === 1 && !isReadOnly) {
        startDraft(draft.getTouchOrigin());
      }
    })
    .onChange(({ x, y, changeX, changeY, numberOfPointers }) => {
      if (numberOfPointers === 1 && draft.getShape()) {
        draft.movePointer(toSheetPoint(viewport, { x, y }));
      } else {
        draft.clearShape();
        updateViewport((current) => panViewport(current, { x: changeX, y: changeY }));
      }
    })
    .onEnd((_event, isCompleted) => (isCompleted ? finishDraft() : draft.clearShape()));

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      updateViewport((current) => zoomViewport(current, scaleChange, { x: focalX, y: focalY })),
    );

  return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
}
