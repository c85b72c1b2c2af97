/** A signature is SVG path data with integer coordinates, on a canvas of a fixed size. */
import { MAX_SKETCH_VECTOR_BYTES } from "../constants/limits";

export const SIGNATURE_CANVAS = { width: 1200, height: 800, strokeWidth: 9 };

interface Point {
  x: number;
  y: number;
}

/** Scales a point on a pad of `padWidth` to the canvas, and clamps it to the canvas's edges. */
function formatPoint({ x, y }: Point, padWidth: number): string {
  const { width, height } = SIGNATURE_CANVAS;
  const scaleCoordinate = (coordinate: number, maximum: number): number =>
    Math.round(Math.min(Math.max((coordinate * width) / padWidth, 0), maximum));
  return `${scaleCoordinate(x, width)} ${scaleCoordinate(y, height)}`;
}

function appendCommands(path: string, commands: string): string {
  return path.length + commands.length > MAX_SKETCH_VECTOR_BYTES ? path : path + commands;
}

/** A stroke starts with a line of zero length, which makes a single tap visible as a dot. */
export function beginStroke(path: string, point: Point, padWidth: number): string {
  const coordinates = formatPoint(point, padWidth);
  return appendCommands(path, `M${coordinates}L${coordinates}`);
}

/** Starts a stroke if the path was cleared while the finger was down. */
export function extendStroke(path: string, point: Point, padWidth: number): string {
  return path === ""
    ? beginStroke(path, point, padWidth)
    : appendCommands(path, `L${formatPoint(point, padWidth)}`);
}
