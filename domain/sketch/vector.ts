/**
 * The stored form of a sketch. Coordinates are sheet units, which are the same on every device:
 * a sheet is `SHEET_WIDTH` units wide, and its height follows from its aspect ratio.
 */
import { z } from "zod";

import type { Size } from "./geometry";
import { MAX_SKETCH_VECTOR_BYTES } from "../../constants/limits";

export const INK_NAMES = ["black", "white", "red", "blue", "amber"] as const;
export const LENGTH_UNITS = ["m", "cm", "mm"] as const;

const VECTOR_VERSION = 1;
const SHEET_WIDTH = 1000;
/** Bounds the number of grid lines. A still narrower photo is stretched. */
const MAX_SHEET_HEIGHT = 20_000;
const GRID_SHEET_SIZE = { width: SHEET_WIDTH, height: 1500 };

const pointSchema = z.object({ x: z.number(), y: z.number() });
const shapeFields = { id: z.number(), ink: z.enum(INK_NAMES) };
const segmentFields = { ...shapeFields, start: pointSchema, end: pointSchema };

const shapeSchema = z.discriminatedUnion("type", [
  z.object({ ...shapeFields, type: z.literal("pen"), points: z.array(pointSchema).min(1) }),
  z.object({ ...shapeFields, type: z.literal("text"), center: pointSchema, text: z.string() }),
  z.object({ ...segmentFields, type: z.literal("line") }),
  z.object({ ...segmentFields, type: z.literal("rectangle") }),
  z.object({
    ...segmentFields,
    type: z.literal("dimension"),
    /** As typed by the user; a sketch is not to scale. Null until then. */
    length: z
      .object({ value: z.string().regex(/^\d+(\.\d{1,3})?$/), unit: z.enum(LENGTH_UNITS) })
      .nullable(),
  }),
]);

const vectorSchema = z.object({
  version: z.literal(VECTOR_VERSION),
  sheet: z.object({
    width: z.literal(SHEET_WIDTH),
    height: z.number().min(1).max(MAX_SHEET_HEIGHT),
  }),
  /** From the bottom to the top. */
  shapes: z.array(shapeSchema).readonly(),
});

export type SketchVector = z.infer<typeof vectorSchema>;
export type Shape = z.infer<typeof shapeSchema>;
export type SegmentShape = Extract<Shape, { start: unknown }>;
export type DimensionShape = Extract<Shape, { type: "dimension" }>;
export type TextShape = Extract<Shape, { type: "text" }>;
export type LabeledShape = DimensionShape | TextShape;
export type DimensionLength = NonNullable<DimensionShape["length"]>;
export type InkName = Shape["ink"];

/** Returns an empty sketch with the aspect ratio of a photo, or on a grid. */
export function createVector({ width, height }: Size = GRID_SHEET_SIZE): SketchVector {
  const sheetHeight = Math.min(Math.ceil((SHEET_WIDTH * height) / width), MAX_SHEET_HEIGHT);
  return {
    version: VECTOR_VERSION,
    sheet: { width: SHEET_WIDTH, height: sheetHeight },
    shapes: [],
  };
}

/** Returns null for damaged data, and for a version that this app does not know. */
export function parseVector(vectorJson: string): SketchVector | null {
  try {
    return vectorSchema.parse(JSON.parse(vectorJson));
  } catch {
    return null;
  }
}

/** Rounds coordinates to a tenth of a unit, which is below a pixel at the highest zoom. */
export function serializeVector(vector: SketchVector): string {
  return JSON.stringify(vector, (_key, value: unknown) =>
    typeof value === "number" ? Math.round(value * 10) / 10 : value,
  );
}

export function exceedsSizeLimit(vector: SketchVector): boolean {
  return new TextEncoder().encode(serializeVector(vector)).length > MAX_SKETCH_VECTOR_BYTES;
}
