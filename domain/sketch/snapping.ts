import { findNearest, getDistance, type Point } from "./geometry";
import { listOutlinePoints } from "./shapes";
import type { Shape } from "./vector";
import { groupBy } from "../../utils/collections";

/** A line within 6° of an axis becomes exactly horizontal or vertical. */
const MAX_AXIS_SLOPE = Math.tan((6 * Math.PI) / 180);
const NEIGHBOR_OFFSETS = [-1, 0, 1];

/** Returns the nearest end point within the snap radius. */
export type EndPointFinder = (point: Point) => Point | undefined;

function listEndPoints(shape: Shape): Point[] {
  const points = listOutlinePoints(shape);
  return shape.type === "pen" ? [...points.slice(0, 1), ...points.slice(-1)] : points;
}

/** Indexes the end points in cells of `radius`, so that a lookup reads nine cells, not all shapes. */
export function createEndPointFinder(shapes: readonly Shape[], radius: number): EndPointFinder {
  const getCellKey = ({ x, y }: Point, columnOffset = 0, rowOffset = 0): string =>
    `${Math.floor(x / radius) + columnOffset},${Math.floor(y / radius) + rowOffset}`;
  const cells = groupBy(shapes.flatMap(listEndPoints), (point) => getCellKey(point));

  return (point) => {
    const candidates = NEIGHBOR_OFFSETS.flatMap((columnOffset) =>
      NEIGHBOR_OFFSETS.flatMap(
        (rowOffset) => cells.get(getCellKey(point, columnOffset, rowOffset)) ?? [],
      ),
    );
    return findNearest(candidates, radius, (candidate) => getDistance(candidate, point));
  };
}

export function snapToRightAngle(anchor: Point, point: Point): Point {
  const width = Math.abs(point.x - anchor.x);
  const height = Math.abs(point.y - anchor.y);
  if (height <= width * MAX_AXIS_SLOPE) {
    return { x: point.x, y: anchor.y };
  }
  return width <= height * MAX_AXIS_SLOPE ? { x: anchor.x, y: point.y } : point;
}
