import { assignTintIndexes } from "./tints";

it("moves an id to the next free tint when its preferred one is taken", () => {
  expect(assignTintIndexes(["02", "05", "08"], 3)).toEqual({ "02": 2, "05": 0, "08": 1 });
});

it("repeats a tint once all are in use", () => {
  expect(assignTintIndexes(["00", "02", "04"], 2)).toEqual({ "00": 0, "02": 1, "04": 0 });
});
