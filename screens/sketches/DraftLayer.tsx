import { type ReactElement, useSyncExternalStore } from "react";
import { Circle, G, Rect } from "react-native-svg";

import { ShapeView } from "./ShapeView";
import { SheetLayer } from "./SheetLayer";
import { sheetColors } from "../../constants/sketch";
import type { ShapeDraft } from "../../domain/sketch/ShapeDraft";
import { getShapeBounds } from "../../domain/sketch/shapes";
import type { Shape } from "../../domain/sketch/vector";
import type { Viewport } from "../../domain/sketch/viewport";

// These lengths are screen points.
const HANDLE_RADIUS = 8;
const MARKER_STROKE_WIDTH = 2.5;
const FRAME_MARGIN = 7;

/** Handles at the ends of a segment, or a dashed frame around any other shape. */
function SelectionMarker({ shape, viewport }: { shape: Shape; viewport: Viewport }): ReactElement {
  const { scale, sheet } = viewport;
  const strokeProps = { stroke: sheetColors.selection, strokeWidth: MARKER_STROKE_WIDTH / scale };
  if ("start" in shape) {
    return (
      <G {...strokeProps} fill={sheetColors.paper}>
        <Circle cx={shape.start.x} cy={shape.start.y} r={HANDLE_RADIUS / scale} />
        <Circle cx={shape.end.x} cy={shape.end.y} r={HANDLE_RADIUS / scale} />
      </G>
    );
  }
  const { x, y, width, height } = getShapeBounds(shape, sheet);
  const margin = FRAME_MARGIN / scale;
  return (
    <Rect
      {...strokeProps}
      x={x - margin}
      y={y - margin}
      width={width + 2 * margin}
      height={height + 2 * margin}
      rx={margin}
      fill="none"
      strokeDasharray={[margin, margin / 2]}
    />
  );
}

interface DraftLayerProps {
  draft: ShapeDraft;
  selectedShape: Shape | undefined;
  viewport: Viewport;
}

/** The only component that renders when the pointer moves. */
export function DraftLayer({ draft, selectedShape, viewport }: DraftLayerProps): ReactElement {
  const draftShape = useSyncExternalStore(draft.subscribe, draft.getShape);
  const isSegmentDraft = draftShape !== undefined && "start" in draftShape;
  return (
    <SheetLayer viewport={viewport}>
      {draftShape && <ShapeView shape={draftShape} sheet={viewport.sheet} />}
      {isSegmentDraft && <SelectionMarker shape={draftShape} viewport={viewport} />}
      {selectedShape && !draftShape && (
        <SelectionMarker shape={selectedShape} viewport={viewport} />
      )}
    </SheetLayer>
  );
}
