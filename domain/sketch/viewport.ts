/** Maps the sheet to the screen. */
import { clampNumber, clampPoint, getBounds, type Point, type Size } from "./geometry";
import { getShapeBounds } from "./shapes";
import type { SketchVector } from "./vector";

const MAX_ZOOM = 8;
const BUTTON_ZOOM = 2.5;
/** In sheet units. It leaves room for the labels of dimensions. */
const FOCUS_MARGIN = 70;

/** `x` and `y` are the screen position of the sheet's top left corner. */
export interface Viewport extends Point {
  /** Screen points per sheet unit. */
  scale: number;
  sheet: Size;
  frame: Size;
}

function getFittingScale(sheet: Size, frame: Size): number {
  return Math.min(frame.width / sheet.width, frame.height / sheet.height);
}

/** Centres content that is smaller than its frame, and keeps larger content covering it. */
function clampOffset(offset: number, contentLength: number, frameLength: number): number {
  const freeLength = frameLength - contentLength;
  return freeLength >= 0 ? freeLength / 2 : clampNumber(offset, freeLength, 0);
}

export function panViewport(viewport: Viewport, offset: Point): Viewport {
  const { x, y, scale, sheet, frame } = viewport;
  return {
    ...viewport,
    x: clampOffset(x + offset.x, sheet.width * scale, frame.width),
    y: clampOffset(y + offset.y, sheet.height * scale, frame.height),
  };
}

export function fitViewport(sheet: Size, frame: Size): Viewport {
  const origin = { x: 0, y: 0 };
  return panViewport({ ...origin, scale: getFittingScale(sheet, frame), sheet, frame }, origin);
}

export function isZoomedIn({ scale, sheet, frame }: Viewport): boolean {
  return scale > getFittingScale(sheet, frame);
}

export function toSheetPoint({ x, y, scale }: Viewport, screenPoint: Point): Point {
  return { x: (screenPoint.x - x) / scale, y: (screenPoint.y - y) / scale };
}

/** Keeps the part of the sheet that is at the screen position `focus` there. */
export function zoomViewport(viewport: Viewport, factor: number, focus: Point): Viewport {
  const minScale = getFittingScale(viewport.sheet, viewport.frame);
  const scale = clampNumber(viewport.scale * factor, minScale, minScale * MAX_ZOOM);
  const { x, y } = toSheetPoint(viewport, focus);
  const scaleChange = scale - viewport.scale;
  return panViewport({ ...viewport, scale }, { x: -x * scaleChange, y: -y * scaleChange });
}

/** Zooms in on the centre, or back out to the whole sheet. */
export function toggleZoom(viewport: Viewport): Viewport {
  const { sheet, frame } = viewport;
  return isZoomedIn(viewport)
    ? fitViewport(sheet, frame)
    : zoomViewport(viewport, BUTTON_ZOOM, { x: frame.width / 2, y: frame.height / 2 });
}

/** Crops the sheet for a preview: it covers as much of `frame` as leaves all shapes visible. */
export function focusViewport({ sheet, shapes }: SketchVector, frame: Size): Viewport {
  if (shapes.length === 0) {
    return fitViewport(sheet, frame);
  }
  const corners = shapes.flatMap((shape) => {
    const { x, y, width, height } = getShapeBounds(shape, sheet);
    return [
      { x: x - FOCUS_MARGIN, y: y - FOCUS_MARGIN },
      { x: x + width + FOCUS_MARGIN, y: y + height + FOCUS_MARGIN },
    ];
  });
  const content = getBounds(corners.map((corner) => clampPoint(corner, sheet)));
  const coveringScale = Math.max(frame.width / sheet.width, frame.height / sheet.height);
  const scale = Math.min(coveringScale, getFittingScale(content, frame));
  const centeringOffset = {
    x: frame.width / 2 - (content.x + content.width / 2) * scale,
    y: frame.height / 2 - (content.y + content.height / 2) * scale,
  };
  return panViewport({ x: 0, y: 0, scale, sheet, frame }, centeringOffset);
}

export function formatViewBox({ x, y, scale, frame }: Viewport): string {
  return [-x, -y, frame.width, frame.height].map((length) => length / scale).join(" ");
}
