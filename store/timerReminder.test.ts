import { signOut } from "./thunks/sessionThunks";
import { enqueueWrite } from "./thunks/writeThunks";
import { watchTimerReminder } from "./timerReminder";
import { buildTimerResumption, buildTimerStart, buildTimerStop } from "../domain/time/writes";
import { buildProject } from "../test/factories";
import { startTestPhone } from "../test/testPhone";
import { buildTimeEntry, getInstant, getTimeMs, installFakeClock } from "../test/timeFactories";

installFakeClock("12:30");

const project = buildProject();
const timer = buildTimeEntry("07:00", null, { projectId: project.id });

async function startWatchedTimer(startedTimer = timer) {
  const phone = await startTestPhone({ records: { projects: [project] } });
  const datesById = new Map();
  const { scheduleNotification, cancelNotification } = phone.device.notifications;
  scheduleNotification.mockImplementation(async ({ id, date }) => datesById.set(id, date));
  cancelNotification.mockImplementation(async (id) => datesById.delete(id));
  watchTimerReminder(phone.runtime);
  await phone.store.dispatch(enqueueWrite(buildTimerStart(startedTimer, project, undefined)));

  async function listScheduledInstants() {
    await new Promise(setImmediate);
    return Array.from(datesById.values(), (date) => date.toISOString());
  }
  return { store: phone.store, listScheduledInstants };
}

it("schedules the reminder 10 hours after the start", async () => {
  const { listScheduledInstants } = await startWatchedTimer();

  expect(await listScheduledInstants()).toEqual([getInstant("17:00")]);
});

it("postpones the reminder by a break", async () => {
  const { store, listScheduledInstants } = await startWatchedTimer();
  const pausedTimer = { ...timer, breakStartedAt: getInstant("12:00") };

  await store.dispatch(enqueueWrite(buildTimerResumption(pausedTimer, getTimeMs("12:30"))));

  expect(await listScheduledInstants()).toEqual([getInstant("17:30")]);
});

it("schedules nothing in the past, which iOS refuses", async () => {
  const { listScheduledInstants } = await startWatchedTimer({
    ...timer,
    start: getInstant("01:00"),
  });

  expect(await listScheduledInstants()).toEqual([]);
});

it("cancels the reminder when the timer stops", async () => {
  const { store, listScheduledInstants } = await startWatchedTimer();

  await store.dispatch(enqueueWrite(buildTimerStop(timer, Date.now())));

  expect(await listScheduledInstants()).toEqual([]);
});

it("cancels the reminder on sign-out", async () => {
  const { store, listScheduledInstants } = await startWatchedTimer();

  await store.dispatch(signOut());

  expect(await listScheduledInstants()).toEqual([]);
});
