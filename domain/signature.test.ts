import { beginStroke, extendStroke } from "./signature";
import { MAX_SKETCH_VECTOR_BYTES } from "../constants/limits";

const PAD_WIDTH = 300;

it("draws a tap as a dot in canvas coordinates", () => {
  expect(beginStroke("", { x: 10.1, y: 20 }, PAD_WIDTH)).toBe("M40 80L40 80");
});

it("clamps a stroke that leaves the pad", () => {
  expect(extendStroke("M1 1", { x: -30, y: 900 }, PAD_WIDTH)).toBe("M1 1L0 800");
});

it("starts a new stroke after the path was cleared during a stroke", () => {
  expect(extendStroke("", { x: 10, y: 20 }, PAD_WIDTH)).toBe("M40 80L40 80");
});

it("stops growing at the server's limit", () => {
  const path = "M1 1".repeat(MAX_SKETCH_VECTOR_BYTES / 4);

  expect(extendStroke(path, { x: 1, y: 1 }, PAD_WIDTH)).toHaveLength(MAX_SKETCH_VECTOR_BYTES);
});
