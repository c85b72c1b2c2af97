/** Times of day are in Berlin on Tuesday, 2027-01-12. */
import { buildRecord, MEMBER_ID } from "./factories";
import { toInstant } from "../domain/calendar";

export const TIME_ZONE = "Europe/Berlin";
export const TEST_DATE = "2027-01-12";

export function getInstant(time, date = TEST_DATE) {
  return time && toInstant(date, time, TIME_ZONE);
}

export function getTimeMs(time, date) {
  return Date.parse(getInstant(time, date));
}

/** An `endTime` of null makes a running timer. */
export function buildTimeEntry(startTime, endTime, { date, ...fields } = {}) {
  return buildRecord({
    projectId: "project-id",
    memberId: MEMBER_ID,
    start: getInstant(startTime, date),
    end: getInstant(endTime, date),
    breakMin: 0,
    breakStartedAt: null,
    source: "timer",
    kind: "work",
    note: "",
    longDurationConfirmed: false,
    ...fields,
  });
}

/** Fixes the date and the timers for each test of a file. Storage and requests still resolve. */
export function installFakeClock(time, date) {
  beforeEach(() => {
    jest.useFakeTimers({
      now: getTimeMs(time, date),
      doNotFake: ["nextTick", "queueMicrotask", "setImmediate"],
    });
  });
  afterAll(() => jest.useRealTimers());
}
