import { createHistory, pushState, redoStep, undoStep } from "./history";

const HISTORY = pushState(createHistory("first"), "second");

it("returns to the previous state on undo", () => {
  expect(undoStep(HISTORY).present).toBe("first");
});

it("restores an undone state on redo", () => {
  expect(redoStep(undoStep(HISTORY))).toEqual(HISTORY);
});

it("has nothing to redo after a new change", () => {
  expect(redoStep(pushState(undoStep(HISTORY), "third")).present).toBe("third");
});
