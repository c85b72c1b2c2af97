/** One random history of three devices, with concurrent changes by the owner through the API. */
import { SeededRandom } from "./random";
import { SimulatedDevice } from "./simulatedDevice";
import { drawUserWrite } from "./userWrites";
import type { ApiUser } from "../../dev/seed/apiUser";
import { selectRejectedWrites } from "../../store/selectors/queueSelectors";
import { retryRejectedWrite } from "../../store/thunks/rejectionThunks";
import { synchronizeRecords } from "../../store/thunks/syncThunks";
import type { Project } from "../../types/records";
import { addColleague, createProject, signUpOwner } from "../support/factories";

const STEP_COUNT = 40;
const FAULT_PROBABILITY = 0.2;
const DAY_MS = 86_400_000;
const CLOCK_OFFSETS_MS = [0, -400 * DAY_MS, 400 * DAY_MS];

interface Step {
  device: SimulatedDevice;
  owner: ApiUser;
  colleagueIds: string[];
  random: SeededRandom;
}

async function saveUserWrite({ device, random }: Step) {
  const write = drawUserWrite(device.state, random);
  if (write) {
    await device.saveWrite(write);
  }
}

async function retryWrite({ device, random }: Step) {
  const write = random.drawItem(selectRejectedWrites(device.state));
  if (write) {
    await device.runThunk(retryRejectedWrite(write));
  }
}

async function changeProject({ owner, colleagueIds, random }: Step) {
  const project = random.drawItem(await owner.listRecords<Project>("/projects"));
  const [method, body] = random.drawItem<[string, object?]>([
    ["PATCH", { memberIds: colleagueIds.filter(() => random.drawBoolean()) }],
    ["PATCH", { memberIds: colleagueIds }],
    ["PATCH", { status: "done" }],
    ["PATCH", { status: "active" }],
    ["DELETE"],
  ]);
  if (project) {
    await owner.sendRequest(method, `/projects/${project.id}`, body);
  }
}

function changeRole({ owner, colleagueIds, random }: Step) {
  return owner.patch(`/members/${random.drawItem(colleagueIds)}`, {
    role: random.drawItem(["office", "worker"]),
  });
}

function toggleNetwork({ device }: Step) {
  device.network.isOffline = !device.network.isOffline;
}

const WEIGHTED_ACTIONS: [weight: number, action: (step: Step) => unknown][] = [
  [20, saveUserWrite],
  [7, ({ device }) => device.runThunk(synchronizeRecords())],
  [4, ({ device, random }) => device.scheduleCrash(random.drawInteger(10))],
  [3, toggleNetwork],
  [3, changeProject],
  [2, retryWrite],
  [1, changeRole],
];
const ACTIONS = WEIGHTED_ACTIONS.flatMap(([weight, action]) =>
  Array.from({ length: weight }, () => action),
);

async function runWithClockOffset(offsetMs: number, action: () => unknown) {
  const getRealTime = Date.now;
  Date.now = () => getRealTime() + offsetMs;
  try {
    await action();
  } finally {
    Date.now = getRealTime;
  }
}

/** The seed fixes every choice. The interleaving of concurrent requests still varies by run. */
export async function runHistory(seed: number): Promise<SimulatedDevice[]> {
  const random = new SeededRandom(String(seed));
  const owner = await signUpOwner();
  const colleagues = [await addColleague(owner, "office"), await addColleague(owner, "worker")];
  const colleagueIds = colleagues.map((colleague) => colleague.memberId);
  await createProject(owner, { memberIds: colleagueIds });
  await createProject(owner, { memberIds: colleagueIds });

  const devices = [owner, ...colleagues].map(
    (user, index) => new SimulatedDevice(user, new SeededRandom(`${seed}/network-${index}`)),
  );
  for (const device of devices) {
    await device.restartApp();
    await device.runThunk(synchronizeRecords());
    device.network.faultProbability = FAULT_PROBABILITY;
  }
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    const step = { device: random.drawItem(devices), owner, colleagueIds, random };
    await runWithClockOffset(random.drawItem(CLOCK_OFFSETS_MS), () =>
      random.drawItem(ACTIONS)(step),
    );
  }
  return devices;
}
