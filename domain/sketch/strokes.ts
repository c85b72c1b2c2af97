/** Freehand strokes: fewer points for storage, and smooth curves for display. */
import { getDistance, getDistanceToSegment, interpolatePoints, type Point } from "./geometry";

/** In sheet units. It limits how far smoothing may round a corner that was drawn on purpose. */
const MAX_CORNER_RADIUS = 24;

/** Removes the points within `tolerance` of the remaining line (Ramer-Douglas-Peucker). */
export function simplifyStroke(points: readonly Point[], tolerance: number): Point[] {
  const [first, last] = [points.at(0), points.at(-1)];
  if (!first || !last || points.length < 3) {
    return [...points];
  }
  const distances = points.map((point) => getDistanceToSegment(point, first, last));
  const maxDistance = Math.max(...distances);
  if (maxDistance <= tolerance) {
    return [first, last];
  }
  const splitIndex = distances.indexOf(maxDistance);
  return [
    ...simplifyStroke(points.slice(0, splitIndex + 1), tolerance),
    ...simplifyStroke(points.slice(splitIndex), tolerance).slice(1),
  ];
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

function getCurveEnd(vertex: Point, neighbor: Point): Point {
  const fraction = Math.min(0.5, MAX_CORNER_RADIUS / getDistance(vertex, neighbor));
  return interpolatePoints(vertex, neighbor, fraction);
}

/** Returns SVG path data with a quadratic curve at each inner point. */
export function buildStrokePath(points: readonly Point[]): string {
  const commands = points.map((point, index) => {
    const [previous, next] = [points[index - 1], points[index + 1]];
    if (!previous) {
      // The short line makes a stroke of one point a dot.
      return `M${formatPoint(point)}h0.1`;
    }
    if (!next) {
      return `L${formatPoint(point)}`;
    }
    const [curveStart, curveEnd] = [getCurveEnd(point, previous), getCurveEnd(point, next)];
    return `L${formatPoint(curveStart)}Q${formatPoint(point)} ${formatPoint(curveEnd)}`;
  });
  return commands.join("");
}
