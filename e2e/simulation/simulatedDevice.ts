import { FaultyNetwork } from "./faultyNetwork";
import type { SeededRandom } from "./random";
import type { ApiUser } from "../../dev/seed/apiUser";
import { createRuntime, type Runtime } from "../../store";
import { restoreSession, stopSynchronization } from "../../store/thunks/sessionThunks";
import { enqueueWrite } from "../../store/thunks/writeThunks";
import type { AppThunk, RootState } from "../../store/types";
import { FakeKeyValueStore } from "../../test/fakes/keyValueStore";
import type { DeviceServices } from "../../types/device";
import type { WriteDraft } from "../../types/replication";

/** One run of the app's process. After its crash, none of its I/O starts or completes. */
class AppProcess {
  remainingStorageWriteCount = Infinity;
  hasCrashed = false;
  private reportCrash: () => void;
  readonly crash = new Promise<undefined>((resolve) => {
    this.reportCrash = () => resolve(undefined);
  });

  async runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    await this.haltIfCrashed();
    return operation().finally(() => this.haltIfCrashed());
  }

  runStorageWrite(operation: () => Promise<void>): Promise<void> {
    this.remainingStorageWriteCount -= 1;
    if (this.remainingStorageWriteCount < 0) {
      this.crashNow();
    }
    return this.runOperation(operation);
  }

  crashNow(): void {
    this.hasCrashed = true;
    this.reportCrash();
  }

  private haltIfCrashed(): Promise<void> {
    return this.hasCrashed ? new Promise(() => {}) : Promise.resolve();
  }
}

/** The app's real store, queues and sync code, on a disk that outlives its crashes. */
export class SimulatedDevice {
  readonly network: FaultyNetwork;
  /** The writes that the app reported to the user as saved. */
  readonly savedWriteIds: string[] = [];
  private readonly disk = new FakeKeyValueStore();
  private process = new AppProcess();
  private runtime: Runtime;

  constructor(
    readonly user: ApiUser,
    random: SeededRandom,
  ) {
    this.network = new FaultyNetwork(random);
  }

  get state(): RootState {
    return this.runtime.store.getState();
  }

  scheduleCrash(storageWriteCount: number): void {
    this.process.remainingStorageWriteCount = storageWriteCount;
  }

  async restartApp(): Promise<void> {
    this.process.crashNow();
    this.process = new AppProcess();
    this.runtime = this.createProcessRuntime(this.process);
    await this.runtime.store.dispatch(restoreSession());
    // Without events, the history decides when a device synchronizes.
    await this.runtime.services.realtime.closeConnection();
  }

  /** Resolves to undefined if the app crashes first, and then restarts it. */
  async runThunk<Result>(thunk: AppThunk<Promise<Result>>): Promise<Result | undefined> {
    const result = await Promise.race([this.runtime.store.dispatch(thunk), this.process.crash]);
    if (this.process.hasCrashed) {
      await this.restartApp();
    }
    return result;
  }

  async saveWrite(draft: WriteDraft): Promise<void> {
    await this.runThunk(async (dispatch, getState) => {
      const saving = dispatch(enqueueWrite(draft));
      const { id } = getState().writeQueue.writes.at(-1);
      await saving;
      this.savedWriteIds.push(id);
    });
  }

  async stopApp(): Promise<void> {
    await this.runThunk(stopSynchronization());
  }

  private createProcessRuntime(process: AppProcess): Runtime {
    const { member, ...tokens } = this.user.session;
    const session = {
      ...tokens,
      memberId: member.id,
      companyId: member.companyId,
      email: member.email,
    };
    const device: Record<string, object> = {
      secretStorage: { readSecret: async () => JSON.stringify(session) },
      fileStorage: { listFiles: async () => [] },
    };
    return createRuntime({
      apiUrl: this.user.apiUrl,
      device: device as DeviceServices,
      httpAdapter: (config) => process.runOperation(() => this.network.sendRequest(config)),
      keyValueStore: {
        getAllKeys: () => process.runOperation(() => this.disk.getAllKeys()),
        getItem: (key) => process.runOperation(() => this.disk.getItem(key)),
        setItem: (key, value) => process.runStorageWrite(() => this.disk.setItem(key, value)),
        // Not atomic, as on iOS.
        multiRemove: async (keys) => {
          for (const key of keys) {
            await process.runStorageWrite(() => this.disk.multiRemove([key]));
          }
        },
      },
    });
  }
}
