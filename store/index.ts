import { configureStore } from "@reduxjs/toolkit";

import { createServices, type Services } from "../services";
import { reachabilityChanged, socketConnectionChanged } from "./connectionSlice";
import { rootReducer } from "./rootReducer";
import { receiveMessage } from "./thunks/chatHistoryThunks";
import { pullAnnouncedChange } from "./thunks/pullThunks";
import { expireSession } from "./thunks/sessionThunks";
import { synchronizeAll } from "./thunks/syncThunks";
import type { AppStore } from "./types";
import type { ChatMessage } from "../domain/chat";
import type { ApiClientOptions } from "../services/apiClient";
import type { KeyValueStore } from "../services/storage/jsonStorage";
import type { DeviceServices } from "../types/device";
import type { Schemas } from "../types/records";

export interface RuntimeOptions {
  apiUrl: string;
  device: DeviceServices;
  keyValueStore: KeyValueStore;
  httpAdapter?: ApiClientOptions["adapter"];
}

/** The store and its services. It needs no view, so a background task can use it too. */
export interface Runtime {
  store: AppStore;
  services: Services;
}

export function createRuntime(options: RuntimeOptions): Runtime {
  const services = createServices(options.device, options.keyValueStore, {
    baseUrl: options.apiUrl,
    adapter: options.httpAdapter,
    onReachabilityChange: (isReachable) => store.dispatch(reachabilityChanged(isReachable)),
    onSessionEnd: () => void store.dispatch(expireSession()),
  });
  const store: AppStore = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      // Both checks would walk tens of thousands of records on every action.
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  const { socket } = services.realtime;
  socket.on("changed", (event: Schemas["ChangedEvent"]) =>
    store.dispatch(pullAnnouncedChange(event)),
  );
  socket.on("message", (message: ChatMessage) => void store.dispatch(receiveMessage(message)));
  socket.on("disconnect", () => store.dispatch(socketConnectionChanged(false)));
  socket.on("connect", () => {
    store.dispatch(socketConnectionChanged(true));
    void store.dispatch(synchronizeAll());
  });
  return { store, services };
}
