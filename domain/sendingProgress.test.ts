import { updateSendingProgress } from "./sendingProgress";

const PROGRESS = { sentCount: 1, unsentCount: 3 };

it("counts a change that left the queue as sent", () => {
  expect(updateSendingProgress(PROGRESS, 2)).toEqual({ sentCount: 2, unsentCount: 2 });
});

it("keeps the sent count when a change is queued", () => {
  expect(updateSendingProgress(PROGRESS, 4)).toEqual({ sentCount: 1, unsentCount: 4 });
});

it("resets once the queue is empty", () => {
  expect(updateSendingProgress(PROGRESS, 0)).toEqual({ sentCount: 0, unsentCount: 0 });
});
