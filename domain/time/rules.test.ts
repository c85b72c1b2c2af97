import { calculateWorkedMinutes } from "./duration";
import { listWorkingTimeHints } from "./hints";
import { alignStart, calculateBreakMinutes, findEntryProblem, needsConfirmation } from "./rules";
import { buildTimeEntry, getInstant, getTimeMs, TIME_ZONE } from "../../test/timeFactories";
import timeDurations from "../../test/vectors/timeDurations.json";
import timeIntervals from "../../test/vectors/timeIntervals.json";
import timerBreaks from "../../test/vectors/timerBreaks.json";
import workingTimeHints from "../../test/vectors/workingTimeHints.json";

const NOW_MS = getTimeMs("18:00");

describe("findEntryProblem", () => {
  it.each(timeIntervals)("reports $error for $name", ({ start, end, breakMin, error }) => {
    const problem = findEntryProblem(buildTimeEntry(start, end, { breakMin }), [], NOW_MS);

    expect(problem?.code ?? null).toBe(error);
  });

  it("names the earliest overlapped entry", () => {
    const others = [buildTimeEntry("15:00", "17:00"), buildTimeEntry("12:00", "14:00")];

    const problem = findEntryProblem(buildTimeEntry("13:00", "16:30"), others, NOW_MS);

    expect(problem).toEqual({ code: "time_entry_overlap", entry: others[1] });
  });

  it("accepts entries that touch", () => {
    const others = [buildTimeEntry("07:00", "12:00"), buildTimeEntry("14:00", null)];

    expect(findEntryProblem(buildTimeEntry("12:00", "14:00"), others, NOW_MS)).toBeUndefined();
  });

  it("counts a running timer up to now", () => {
    const timer = buildTimeEntry("07:00", null);

    const problem = findEntryProblem(buildTimeEntry("17:00", "19:00"), [timer], NOW_MS);

    expect(problem).toEqual({ code: "time_entry_overlap", entry: timer });
  });

  it("refuses a timer that starts in the future", () => {
    expect(findEntryProblem(buildTimeEntry("19:00", null), [], NOW_MS)?.code).toBe(
      "start_in_future",
    );
  });
});

it.each(timeDurations)("asks to confirm $start to $end: $needsConfirmation", (vector) => {
  expect(needsConfirmation(buildTimeEntry(vector.start, vector.end))).toBe(
    vector.needsConfirmation,
  );
});

it.each(timerBreaks)("counts $name", ({ start, breakMin, breakStartedAt, until, expected }) => {
  const timer = buildTimeEntry(start, null, {
    breakMin,
    breakStartedAt: getInstant(breakStartedAt),
  });

  expect(calculateBreakMinutes(timer, getTimeMs(until))).toBe(expected);
});

it.each([
  ["12:00:40", "12:00:40"],
  ["12:01:00", "12:00:00"],
])("aligns a start of 12:00 after an end at %s to %s", (otherEnd, expected) => {
  const others = [buildTimeEntry("07:00", otherEnd)];

  expect(alignStart(getInstant("12:00"), others)).toBe(getInstant(expected));
});

it("counts elapsed time across the daylight-saving change", () => {
  const entry = buildTimeEntry("01:49", "03:15", { date: "2027-03-28" });

  expect(calculateWorkedMinutes(entry, NOW_MS)).toBe(26);
});

it.each(workingTimeHints)("gives the hints $expected for $name", ({ entries, expected }) => {
  const dayEntries = entries.map(([start, end, breakMin]) =>
    buildTimeEntry(start, end, { breakMin }),
  );

  expect(listWorkingTimeHints(dayEntries, TIME_ZONE).map(({ kind }) => kind)).toEqual(expected);
});
