import { ApiClient, type ApiClientOptions } from "./apiClient";
import { RealtimeSocket } from "./realtimeSocket";
import type { DeviceServices } from "../types/device";
import { RetryingTask } from "../utils/RetryingTask";
import { JsonStorage, type KeyValueStore } from "./storage/jsonStorage";
import { QueueStorage } from "./storage/queueStorage";
import { RecordStorage } from "./storage/recordStorage";

/** All I/O of one running app. Thunks receive it as their third argument. */
export interface Services {
  device: DeviceServices;
  api: ApiClient;
  realtime: RealtimeSocket;
  jsonStorage: JsonStorage;
  recordStorage: RecordStorage;
  queueStorage: QueueStorage;
  /** Independent of each other, so that a photo or a first sync never delays a time entry. */
  tasks: Record<"push" | "pull" | "upload" | "prefetch", RetryingTask>;
}

export function createServices(
  device: DeviceServices,
  keyValueStore: KeyValueStore,
  apiOptions: ApiClientOptions,
): Services {
  const api = new ApiClient(apiOptions);
  const jsonStorage = new JsonStorage(keyValueStore);
  return {
    device,
    api,
    realtime: new RealtimeSocket(api),
    jsonStorage,
    recordStorage: new RecordStorage(jsonStorage),
    queueStorage: new QueueStorage(jsonStorage),
    tasks: {
      push: new RetryingTask(),
      pull: new RetryingTask(),
      upload: new RetryingTask(),
      prefetch: new RetryingTask(),
    },
  };
}
