import { expect, test } from "@playwright/test";

import { runHistory } from "./history";
import type { SimulatedDevice } from "./simulatedDevice";
import { COLLECTION_PATHS } from "../../constants/collections";
import { isNotAccepted } from "../../domain/replication/writeQueue";
import { selectCompanyRecords } from "../../store/selectors/recordSelectors";
import { requestProject } from "../../store/thunks/pullThunks";
import { synchronizeRecords } from "../../store/thunks/syncThunks";
import type { AnyRecord } from "../../types/records";

const HISTORY_COUNT = Number(process.env.HISTORY_COUNT ?? 8);
const COMPARED_COLLECTIONS = [
  "members",
  "contacts",
  "catalogItems",
  "projects",
  "tasks",
  "timeEntries",
] as const;

/** Restarting first shows that everything which matters was on disk. */
async function recoverFromFaults(device: SimulatedDevice) {
  device.network.isOffline = false;
  device.network.faultProbability = 0;
  await device.restartApp();
  expect(await device.runThunk(synchronizeRecords())).toBe(true);
}

async function openEveryProject(device: SimulatedDevice) {
  await device.runThunk(synchronizeRecords());
  const projects = selectCompanyRecords(device.state, "projects");
  for (const { id } of projects.filter((project) => !(project.id in device.state.records.scopes))) {
    await device.runThunk(requestProject(id));
  }
}

async function expectReplicaToEqualServer({ state, user }: SimulatedDevice) {
  for (const collection of COMPARED_COLLECTIONS) {
    const tables = Object.values(state.records.scopes).map((scope) => scope.tables[collection]);
    const serverRecords = await user.listRecords<AnyRecord>(COLLECTION_PATHS[collection]);
    expect(Object.assign({}, ...tables), collection).toEqual(
      Object.fromEntries(serverRecords.map((record) => [record.id, record])),
    );
  }
}

function expectWritesAppliedOnceOrKept({ state, network, savedWriteIds }: SimulatedDevice) {
  const { writes } = state.writeQueue;
  const keptIds = writes.filter(isNotAccepted).map((write) => write.id);
  const { revisionsByWriteId } = network;

  expect({
    stuckWrites: writes.filter((write) => !isNotAccepted(write)),
    lostIds: savedWriteIds.filter((id) => !revisionsByWriteId.has(id) && !keptIds.includes(id)),
    repeatedIds: savedWriteIds.filter((id) => revisionsByWriteId.get(id)?.size > 1),
    appliedButKeptIds: keptIds.filter((id) => revisionsByWriteId.get(id)?.size > 0),
    serverErrors: network.serverErrors,
  }).toEqual({
    stuckWrites: [],
    lostIds: [],
    repeatedIds: [],
    appliedButKeptIds: [],
    serverErrors: [],
  });
}

for (let seed = 1; seed <= HISTORY_COUNT; seed += 1) {
  test(`devices converge and lose nothing in history ${seed}`, async () => {
    const devices = await runHistory(seed);

    for (const device of devices) {
      await recoverFromFaults(device);
    }

    for (const device of devices) {
      await openEveryProject(device);
      await device.stopApp();
      await expectReplicaToEqualServer(device);
      expectWritesAppliedOnceOrKept(device);
    }
  });
}
