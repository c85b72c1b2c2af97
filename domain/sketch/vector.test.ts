import { createVector, exceedsSizeLimit, parseVector } from "./vector";
import { buildMixedShapes, buildVectorJson } from "../../test/sketchFactories";

it("reads back every kind of shape", () => {
  const shapes = buildMixedShapes(5);

  expect(parseVector(buildVectorJson(shapes)).shapes).toEqual(shapes);
});

it("gives a photo the same sheet at every resolution", () => {
  const sheets = [2048, 640].map((width) => createVector({ width, height: width * 0.75 }).sheet);

  expect(sheets).toEqual([
    { width: 1000, height: 750 },
    { width: 1000, height: 750 },
  ]);
});

it.each([
  ["a newer version", JSON.stringify({ ...createVector(), version: 2 })],
  ["an unknown shape", buildVectorJson([{ id: 1, type: "arc", ink: "red" }])],
  ["truncated JSON", '{"version":1,'],
])("does not read %s", (_name, vectorJson) => {
  expect(parseVector(vectorJson)).toBeNull();
});

it("counts the size limit in bytes, not characters", () => {
  const shapes = [{ id: 1, type: "text", center: { x: 0, y: 0 }, text: "ä".repeat(250_000) }];

  expect(exceedsSizeLimit({ ...createVector(), shapes })).toBe(true);
});
