/** What a finger does with each tool. Work that depends on the shape count is done at its start. */
import { clampPoint, findNearest, getDistance, type Point, subtractPoints } from "./geometry";
import { findShapeAt, getNextShapeId, translateShape } from "./shapes";
import { createEndPointFinder, type EndPointFinder, snapToRightAngle } from "./snapping";
import { simplifyStroke } from "./strokes";
import type { InkName, SegmentShape, Shape, SketchVector } from "./vector";

export const TOOL_NAMES = ["select", "pen", "line", "rectangle", "dimension", "text"] as const;
export type ToolName = (typeof TOOL_NAMES)[number];

// These lengths are screen points, so zooming in makes every tool more precise.
const TOUCH_RADIUS = 24;
const SNAP_RADIUS = 14;
const MIN_SEGMENT_LENGTH = 8;
const STROKE_TOLERANCE = 0.5;

const SEGMENT_ENDS = ["start", "end"] as const;

interface ToolContext {
  vector: SketchVector;
  tool: ToolName;
  ink: InkName;
  selectedShape: Shape | undefined;
  /** Screen points per sheet unit. */
  scale: number;
}

/** Returns the dragged shape as it is with the pointer at `point`. */
export type ShapeDrag = (point: Point) => Shape;

function indexEndPoints({ vector, selectedShape, scale }: ToolContext): EndPointFinder {
  const otherShapes = vector.shapes.filter((shape) => shape !== selectedShape);
  return createEndPointFinder(otherShapes, SNAP_RADIUS / scale);
}

function dragSegmentEnd(
  shape: SegmentShape,
  endName: (typeof SEGMENT_ENDS)[number],
  findEndPoint: EndPointFinder,
): ShapeDrag {
  const anchor = endName === "end" ? shape.start : shape.end;
  return (point) => {
    const alignedPoint = shape.type === "rectangle" ? point : snapToRightAngle(anchor, point);
    return { ...shape, [endName]: findEndPoint(point) ?? alignedPoint };
  };
}

export function findTouchedShape({ vector, scale }: ToolContext, point: Point): Shape | undefined {
  return findShapeAt(vector, point, TOUCH_RADIUS / scale);
}

/** Drags a handle of the selected shape, or else the whole shape at `origin`. */
function dragExistingShape(context: ToolContext, origin: Point): ShapeDrag | undefined {
  const { selectedShape, vector, scale } = context;
  if (selectedShape && "start" in selectedShape) {
    const endName = findNearest(SEGMENT_ENDS, TOUCH_RADIUS / scale, (name) =>
      getDistance(selectedShape[name], origin),
    );
    if (endName) {
      return dragSegmentEnd(selectedShape, endName, indexEndPoints(context));
    }
  }
  const shape = findTouchedShape(context, origin);
  return shape && ((point) => translateShape(shape, subtractPoints(point, origin), vector.sheet));
}

function dragWithTool(context: ToolContext, origin: Point): ShapeDrag | undefined {
  const { tool: type, ink, vector } = context;
  const id = getNextShapeId(vector.shapes);
  switch (type) {
    case "select":
      return dragExistingShape(context, origin);
    case "text":
      return (center) => ({ id, type, ink, center, text: "" });
    case "pen": {
      const points = [origin];
      return (point) => {
        points.push(point);
        return { id, type, ink, points: [...points] };
      };
    }
    default: {
      const findEndPoint = indexEndPoints(context);
      const start = findEndPoint(origin) ?? origin;
      const fields = { id, ink, start, end: start };
      const shape = type === "dimension" ? { ...fields, type, length: null } : { ...fields, type };
      return dragSegmentEnd(shape, "end", findEndPoint);
    }
  }
}

/** Returns undefined when the select tool touches no shape. */
export function startShapeDrag(context: ToolContext, origin: Point): ShapeDrag | undefined {
  const { sheet } = context.vector;
  const dragShape = dragWithTool(context, clampPoint(origin, sheet));
  return dragShape && ((point) => dragShape(clampPoint(point, sheet)));
}

/** Returns the shape to store, or null for a segment whose second point is still missing. */
export function finishShape(shape: Shape, scale: number): Shape | null {
  if (shape.type === "pen") {
    return { ...shape, points: simplifyStroke(shape.points, STROKE_TOLERANCE / scale) };
  }
  const isTooShort =
    "start" in shape && getDistance(shape.start, shape.end) < MIN_SEGMENT_LENGTH / scale;
  return isTooShort ? null : shape;
}
