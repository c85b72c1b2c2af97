import { findMovableIndexes, findNearestIndex, findSiblingRange, moveItem } from "./reordering";

// A building with two floors: the first has two rooms, the second has one.
const DEPTHS = [0, 1, 2, 2, 1, 2];

it("limits the siblings of a room to its floor", () => {
  expect(findSiblingRange(DEPTHS, 3)).toEqual({ siblingIndexes: [2, 3], lastIndex: 3 });
});

it("ends the range of floors after the last floor's rooms", () => {
  expect(findSiblingRange(DEPTHS, 1)).toEqual({ siblingIndexes: [1, 4], lastIndex: 5 });
});

it("treats a row without siblings as not movable", () => {
  expect(findMovableIndexes(DEPTHS)).toEqual(new Set([1, 2, 3, 4]));
});

it("finds the nearest offset", () => {
  expect(findNearestIndex([0, 50, 100], 70)).toBe(1);
});

it.each([
  [0, 2, "bca"],
  [2, 0, "cab"],
])("moves an item from index %i to %i", (fromIndex, toIndex, expected) => {
  expect(moveItem([..."abc"], fromIndex, toIndex).join("")).toBe(expected);
});
