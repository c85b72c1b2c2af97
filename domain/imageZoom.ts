/** The geometry of a zoomed picture. The functions are worklets, so gestures can call them. */

const MAX_SCALE = 6;

type Point = { x: number; y: number };
type Size = { width: number; height: number };
/** A scale around the frame's centre, followed by a translation. */
type Zoom = Point & { scale: number };

export const NO_ZOOM: Zoom = { x: 0, y: 0, scale: 1 };

function clampValue(value: number, minimum: number, maximum: number): number {
  "worklet";
  return Math.min(Math.max(value, minimum), maximum);
}

/** Moves the content, but not so far that its edge enters the frame. */
export function panZoom({ x, y, scale }: Zoom, change: Point, frame: Size): Zoom {
  "worklet";
  const maxX = (frame.width * (scale - 1)) / 2;
  const maxY = (frame.height * (scale - 1)) / 2;
  return {
    x: clampValue(x + change.x, -maxX, maxX),
    y: clampValue(y + change.y, -maxY, maxY),
    scale,
  };
}

/** Scales by `factor` so that the content under `focalPoint` stays there. */
export function scaleZoom(zoom: Zoom, factor: number, focalPoint: Point, frame: Size): Zoom {
  "worklet";
  const scale = clampValue(zoom.scale * factor, 1, MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const change = {
    x: (frame.width / 2 + zoom.x - focalPoint.x) * growth,
    y: (frame.height / 2 + zoom.y - focalPoint.y) * growth,
  };
  return panZoom({ ...zoom, scale }, change, frame);
}
