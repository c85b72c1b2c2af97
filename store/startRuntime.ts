import AsyncStorage from "@react-native-async-storage/async-storage";
import { AppState } from "react-native";

import { createRuntime, type Runtime } from ".";
import { networkChanged } from "./connectionSlice";
import { prefetchAfterPulls } from "./prefetchAfterPulls";
import { subscribeToNetwork } from "../services/networkService";
import type { DeviceServices } from "../types/device";
import { restorePreferences } from "./thunks/preferenceThunks";
import { restoreSession } from "./thunks/sessionThunks";
import { synchronizeAll } from "./thunks/syncThunks";
import { watchTimerReminder } from "./timerReminder";

/** Creates the runtime, restores the stored session, and synchronizes on the system's events. */
export function startRuntime(apiUrl: string, device: DeviceServices): Runtime {
  const runtime = createRuntime({ apiUrl, device, keyValueStore: AsyncStorage });
  watchTimerReminder(runtime);
  const { store, services } = runtime;
  prefetchAfterPulls(store);
  const restoration = store
    .dispatch(restorePreferences())
    .then(() => store.dispatch(restoreSession()));

  function resumeSynchronization(): void {
    if (services.api.getTokens()) {
      services.realtime.openConnection();
      void store.dispatch(synchronizeAll());
    }
  }

  subscribeToNetwork((hasNetwork) => {
    if (hasNetwork === store.getState().connection.hasNetwork) {
      return;
    }
    store.dispatch(networkChanged(hasNetwork));
    if (hasNetwork) {
      resumeSynchronization();
    } else {
      void services.realtime.closeConnection();
    }
  });
  AppState.addEventListener("change", (appState) => {
    if (appState === "active") {
      resumeSynchronization();
    }
  });
  void device.backgroundTasks.registerPeriodicTask(async () => {
    await restoration;
    await store.dispatch(synchronizeAll());
  });
  return runtime;
}
