/** The extent of shapes, and how they move. All lengths are sheet units. */
import {
  addPoints,
  clampNumber,
  findNearest,
  getBounds,
  getDistanceToPolyline,
  getDistanceToRectangle,
  interpolatePoints,
  type Point,
  type Rectangle,
  type Size,
  subtractPoints,
} from "./geometry";
import type { DimensionLength, LabeledShape, Shape, TextShape } from "./vector";
import { measureText, wrapText } from "../../utils/textLayout";
import { toDecimal } from "../money";

export const LABEL_FONT = { size: 38, isBold: true };
export const LABEL_LINE_HEIGHT = 48;
const LABEL_PADDING = { x: 16, y: 10 };
const MAX_TEXT_WIDTH = 640;

/** Metres show at least their centimetres: "2.50 m", but "88.5 cm". */
export function getDecimalPlaces({ value, unit }: DimensionLength): number {
  return Math.max(toDecimal(value).decimalPlaces(), unit === "m" ? 2 : 0);
}

export function getLatestLengthUnit(shapes: readonly Shape[]): DimensionLength["unit"] {
  return shapes.filter((shape) => shape.type === "dimension").at(-1)?.length?.unit ?? "m";
}

export function listTextLines({ text }: TextShape): string[] {
  return wrapText(text, MAX_TEXT_WIDTH, LABEL_FONT);
}

/** Returns the box around `lines` at `center`, shifted as far as needed to lie on the sheet. */
function placeLabel(lines: readonly string[], center: Point, sheet: Size): Rectangle {
  const textWidth = Math.max(...lines.map((line) => measureText(line, LABEL_FONT)));
  const width = textWidth + 2 * LABEL_PADDING.x;
  const height = lines.length * LABEL_LINE_HEIGHT + 2 * LABEL_PADDING.y;
  return {
    x: clampNumber(center.x - width / 2, 0, sheet.width - width),
    y: clampNumber(center.y - height / 2, 0, sheet.height - height),
    width,
    height,
  };
}

export function hasLabel(shape: Shape): shape is LabeledShape {
  return shape.type === "dimension" || shape.type === "text";
}

export function getLabelBounds(shape: LabeledShape, sheet: Size): Rectangle {
  if (shape.type === "text") {
    return placeLabel(listTextLines(shape), shape.center, sheet);
  }
  const { start, end, length } = shape;
  const text = length
    ? `${toDecimal(length.value).toFixed(getDecimalPlaces(length))} ${length.unit}`
    : "";
  return placeLabel([text], interpolatePoints(start, end, 0.5), sheet);
}

/** Returns the polyline along which a shape is drawn. */
export function listOutlinePoints(shape: Shape): Point[] {
  switch (shape.type) {
    case "text":
      return [];
    case "pen":
      return shape.points;
    case "line":
    case "dimension":
      return [shape.start, shape.end];
    case "rectangle": {
      const { start, end } = shape;
      return [start, { x: end.x, y: start.y }, end, { x: start.x, y: end.y }, start];
    }
  }
}

export function getShapeBounds(shape: Shape, sheet: Size): Rectangle {
  return shape.type === "text" ? getLabelBounds(shape, sheet) : getBounds(listOutlinePoints(shape));
}

export function findShapeAt(
  { shapes, sheet }: { shapes: readonly Shape[]; sheet: Size },
  point: Point,
  maxDistance: number,
): Shape | undefined {
  return findNearest(shapes, maxDistance, (shape) =>
    Math.min(
      getDistanceToPolyline(point, listOutlinePoints(shape)),
      hasLabel(shape) ? getDistanceToRectangle(point, getLabelBounds(shape, sheet)) : Infinity,
    ),
  );
}

/** Moves the shape by `requestedOffset`, but not beyond the edges of the sheet. */
export function translateShape(shape: Shape, requestedOffset: Point, sheet: Size): Shape {
  const { x, y, width, height } = getShapeBounds(shape, sheet);
  const offset = {
    x: clampNumber(requestedOffset.x, -x, sheet.width - width - x),
    y: clampNumber(requestedOffset.y, -y, sheet.height - height - y),
  };
  switch (shape.type) {
    case "pen":
      return { ...shape, points: shape.points.map((point) => addPoints(point, offset)) };
    case "text":
      return { ...shape, center: addPoints({ x: x + width / 2, y: y + height / 2 }, offset) };
    default:
      return { ...shape, start: addPoints(shape.start, offset), end: addPoints(shape.end, offset) };
  }
}

export function centerShapeAt(shape: Shape, center: Point, sheet: Size): Shape {
  const { x, y, width, height } = getShapeBounds(shape, sheet);
  const offset = subtractPoints(center, { x: x + width / 2, y: y + height / 2 });
  return translateShape(shape, offset, sheet);
}

export function getNextShapeId(shapes: readonly Shape[]): number {
  return shapes.reduce((maxId, shape) => Math.max(maxId, shape.id), 0) + 1;
}

/** Replaces the shape that has the same id, or adds `shape` on top. */
export function upsertShape(shapes: readonly Shape[], shape: Shape): Shape[] {
  return shapes.some(({ id }) => id === shape.id)
    ? shapes.map((other) => (other.id === shape.id ? shape : other))
    : [...shapes, shape];
}
