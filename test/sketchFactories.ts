import { createVector, serializeVector, type Shape } from "../domain/sketch/vector";

/** Pen strokes, lines, rectangles, dimensions and texts in turn, spread over a grid sheet. */
export function buildMixedShapes(shapeCount: number): Shape[] {
  return Array.from({ length: shapeCount }, (_, index): Shape => {
    const start = { x: 20 + (index % 20) * 47, y: 20 + Math.floor(index / 20) * 57 };
    const end = { x: start.x + 35, y: start.y + 40 };
    const fields = { id: index + 1, ink: "blue" } as const;
    switch (index % 5) {
      case 0:
        return { ...fields, type: "pen", points: [start, { x: end.x, y: start.y }, end] };
      case 1:
        return { ...fields, type: "line", start, end };
      case 2:
        return { ...fields, type: "rectangle", start, end };
      case 3:
        return { ...fields, type: "dimension", start, end, length: { value: "2.5", unit: "m" } };
      default:
        return { ...fields, type: "text", center: start, text: "Crack" };
    }
  });
}

export function buildVectorJson(shapes: Shape[]): string {
  return serializeVector({ ...createVector(), shapes });
}
