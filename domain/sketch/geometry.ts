export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rectangle = Point & Size;

export function addPoints(first: Point, second: Point): Point {
  return { x: first.x + second.x, y: first.y + second.y };
}

export function subtractPoints(first: Point, second: Point): Point {
  return { x: first.x - second.x, y: first.y - second.y };
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** `fraction` 0 is `start`, and 1 is `end`. */
export function interpolatePoints(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

export function getBounds(points: readonly Point[]): Rectangle {
  const xValues = points.map((point) => point.x);
  const yValues = points.map((point) => point.y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

export function getDistanceToSegment(point: Point, start: Point, end: Point): number {
  const direction = subtractPoints(end, start);
  const offset = subtractPoints(point, start);
  const squaredLength = direction.x ** 2 + direction.y ** 2;
  const fraction =
    squaredLength === 0 ? 0 : (offset.x * direction.x + offset.y * direction.y) / squaredLength;
  return getDistance(point, interpolatePoints(start, end, clampNumber(fraction, 0, 1)));
}

export function getDistanceToPolyline(point: Point, vertices: readonly Point[]): number {
  return Math.min(
    ...vertices.map((vertex, index) =>
      getDistanceToSegment(point, vertex, vertices[index + 1] ?? vertex),
    ),
  );
}

/** Returns 0 for a point inside. */
export function getDistanceToRectangle(point: Point, { x, y, width, height }: Rectangle): number {
  return getDistance(point, {
    x: clampNumber(point.x, x, x + width),
    y: clampNumber(point.y, y, y + height),
  });
}

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function clampPoint({ x, y }: Point, { width, height }: Size): Point {
  return { x: clampNumber(x, 0, width), y: clampNumber(y, 0, height) };
}

/** Returns the item with the least distance up to `maxDistance`; of equal ones, the last. */
export function findNearest<Item>(
  items: readonly Item[],
  maxDistance: number,
  measureDistance: (item: Item) => number,
): Item | undefined {
  let nearestItem: Item | undefined;
  let nearestDistance = maxDistance;
  for (const item of items) {
    const distance = measureDistance(item);
    if (distance <= nearestDistance) {
      nearestItem = item;
      nearestDistance = distance;
    }
  }
  return nearestItem;
}
