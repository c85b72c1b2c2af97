import { buildEntryCreation, buildTimerStart, buildTimerStop } from "./writes";
import { buildProject } from "../../test/factories";
import { buildTimeEntry, getInstant, getTimeMs } from "../../test/timeFactories";

it("ends the running timer and its break where the next timer starts", () => {
  const runningTimer = buildTimeEntry("07:00", null, { breakStartedAt: getInstant("08:45") });

  const { changes } = buildTimerStart(buildTimeEntry("09:00", null), buildProject(), runningTimer);

  expect(changes[1]).toMatchObject({
    recordId: runningTimer.id,
    fields: { end: getInstant("09:00"), breakMin: 15, breakStartedAt: null },
  });
});

it("keeps a start independent of the previous timer in the queue", () => {
  const runningTimer = buildTimeEntry("07:00", null);

  const { request } = buildTimerStart(buildTimeEntry("09:00", null), buildProject(), runningTimer);

  expect(JSON.stringify(request)).not.toContain(runningTimer.id);
});

it.each(["draft", "planned"])("shows a %s project as active after its first entry", (status) => {
  const { changes } = buildEntryCreation(
    buildTimeEntry("07:00", "08:00"),
    buildProject({ status }),
  );

  expect(changes[1]).toMatchObject({ collection: "projects", fields: { status: "active" } });
});

it("stops after the start when this phone's clock is behind", () => {
  const { request } = buildTimerStop(buildTimeEntry("07:05", null), getTimeMs("07:00"));

  expect(request.body.end).toBe(getInstant("07:05:01"));
});
