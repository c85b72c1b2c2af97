import { findTouchedShape, finishShape, startShapeDrag } from "./tools";
import { createVector } from "./vector";

const WALL = {
  id: 1,
  type: "line",
  ink: "black",
  start: { x: 100, y: 100 },
  end: { x: 500, y: 100 },
};

function buildContext(tool, { shapes = [], ...fields } = {}) {
  return { vector: { ...createVector(), shapes }, tool, ink: "red", scale: 1, ...fields };
}

function dragPointer(context, [x, y], ...path) {
  const dragShape = startShapeDrag(context, { x, y });
  return path.map(([pathX, pathY]) => dragShape({ x: pathX, y: pathY })).at(-1);
}

describe("snapping", () => {
  it.each([
    ["makes a nearly horizontal line horizontal", [600, 320], { x: 600, y: 300 }],
    ["makes a nearly vertical line vertical", [280, 700], { x: 300, y: 700 }],
    ["leaves a diagonal line as drawn", [600, 400], { x: 600, y: 400 }],
  ])("%s", (_name, target, expectedEnd) => {
    expect(dragPointer(buildContext("line"), [300, 300], target).end).toEqual(expectedEnd);
  });

  it("does not flatten a narrow rectangle", () => {
    const rectangle = dragPointer(buildContext("rectangle"), [300, 300], [600, 320]);

    expect(rectangle.end).toEqual({ x: 600, y: 320 });
  });

  it("joins both ends of a dimension to nearby end points", () => {
    const dimension = dragPointer(
      buildContext("dimension", { shapes: [WALL] }),
      [92, 108],
      [509, 95],
    );

    expect(dimension).toMatchObject({ start: WALL.start, end: WALL.end });
  });

  it("joins a line to any corner of a rectangle", () => {
    const room = { ...WALL, type: "rectangle", end: { x: 500, y: 400 } };

    const line = dragPointer(buildContext("line", { shapes: [room] }), [800, 800], [105, 395]);

    expect(line.end).toEqual({ x: 100, y: 400 });
  });

  it("has a smaller reach on the sheet when zoomed in", () => {
    const context = buildContext("line", { shapes: [WALL], scale: 4 });

    expect(dragPointer(context, [92, 108], [300, 300]).start).toEqual({ x: 92, y: 108 });
  });
});

describe("drawing", () => {
  it("gives a new shape an unused id", () => {
    expect(dragPointer(buildContext("pen", { shapes: [WALL] }), [0, 0], [9, 9]).id).toBe(2);
  });

  it("stops at the edge of the sheet", () => {
    expect(dragPointer(buildContext("line"), [300, 300], [1200, -50]).end).toEqual({
      x: 1000,
      y: 0,
    });
  });

  it("keeps the corners of a stroke and drops the points between them", () => {
    const stroke = dragPointer(
      buildContext("pen"),
      [0, 0],
      [50, 0],
      [100, 0],
      [100, 50],
      [100, 90],
    );

    expect(finishShape(stroke, 1).points).toEqual([
      { x: 0, y: 0 },
      { x: 100, y: 0 },
      { x: 100, y: 90 },
    ]);
  });

  it("does not finish a segment without a length", () => {
    expect(finishShape(dragPointer(buildContext("line"), [300, 300], [303, 300]), 1)).toBeNull();
  });
});

describe("selecting", () => {
  const context = buildContext("select", { shapes: [WALL] });

  it("moves the touched shape", () => {
    const expectedEnds = { start: { x: 120, y: 200 }, end: { x: 520, y: 200 } };

    expect(dragPointer(context, [300, 110], [320, 210])).toEqual({ ...WALL, ...expectedEnds });
  });

  it("keeps a moved shape on the sheet", () => {
    expect(dragPointer(context, [300, 100], [0, 100]).start).toEqual({ x: 0, y: 100 });
  });

  it("moves only the touched end of the selected shape", () => {
    const wall = dragPointer({ ...context, selectedShape: WALL }, [495, 105], [700, 400]);

    expect(wall).toEqual({ ...WALL, end: { x: 700, y: 400 } });
  });

  it("drags nothing on an empty area", () => {
    expect(startShapeDrag(context, { x: 300, y: 600 })).toBeUndefined();
  });

  it("finds the topmost of two shapes", () => {
    const label = { id: 2, type: "text", ink: "red", center: { x: 300, y: 100 }, text: "Damp" };
    const layeredContext = buildContext("select", { shapes: [WALL, label] });

    expect(findTouchedShape(layeredContext, { x: 300, y: 100 })).toBe(label);
  });
});
