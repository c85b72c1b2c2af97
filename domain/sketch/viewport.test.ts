import { fitViewport, focusViewport, panViewport, toSheetPoint, zoomViewport } from "./viewport";

const SHEET = { width: 1000, height: 1500 };
const FITTED = fitViewport(SHEET, { width: 500, height: 750 });
const FOCUS = { x: 100, y: 600 };

it.each([
  { width: 250, height: 600 },
  { width: 1024, height: 750 },
])("centres the sheet in a frame of %j", (frame) => {
  const frameCenter = { x: frame.width / 2, y: frame.height / 2 };

  expect(toSheetPoint(fitViewport(SHEET, frame), frameCenter)).toEqual({ x: 500, y: 750 });
});

it("keeps the point between the fingers in place while zooming", () => {
  expect(toSheetPoint(zoomViewport(FITTED, 4, FOCUS), FOCUS)).toEqual(toSheetPoint(FITTED, FOCUS));
});

it.each([
  [0.1, 0.5],
  [100, 4],
])("limits a zoom by %d to the scale %d", (factor, expectedScale) => {
  expect(zoomViewport(FITTED, factor, FOCUS).scale).toBe(expectedScale);
});

it("stops panning at the edges of the sheet", () => {
  const viewport = panViewport(zoomViewport(FITTED, 2, FOCUS), { x: 5000, y: -5000 });

  expect(viewport).toMatchObject({ x: 0, y: -750 });
});

it("centres a preview on the shapes", () => {
  const shapes = [{ type: "line", start: { x: 100, y: 1000 }, end: { x: 900, y: 1000 } }];

  const viewport = focusViewport({ sheet: SHEET, shapes }, { width: 500, height: 200 });

  expect(toSheetPoint(viewport, { x: 250, y: 100 })).toEqual({ x: 500, y: 1000 });
});
