import { NO_ZOOM, panZoom, scaleZoom } from "./imageZoom";

const FRAME = { width: 400, height: 600 };

it("keeps the top left corner in place when zooming into it", () => {
  expect(scaleZoom(NO_ZOOM, 2, { x: 0, y: 0 }, FRAME)).toEqual({ x: 200, y: 300, scale: 2 });
});

it.each([
  [0.5, 1],
  [100, 6],
])("limits a factor of %d to a scale of %d", (factor, expectedScale) => {
  expect(scaleZoom(NO_ZOOM, factor, { x: 200, y: 300 }, FRAME).scale).toBe(expectedScale);
});

it("stops panning at the edge of the picture", () => {
  const zoom = { x: 0, y: 0, scale: 2 };

  expect(panZoom(zoom, { x: -999, y: 50 }, FRAME)).toEqual({ x: -200, y: 50, scale: 2 });
});
