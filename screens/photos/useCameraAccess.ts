import { useCameraPermissions } from "expo-camera";
import { useEffect } from "react";
import { AppState } from "react-native";

import { showErrorToast } from "../../components";
import { runExternalActivity } from "../../services/externalActivity";

/** Asks for the camera, and checks again when the user returns from the system's settings. */
export function useCameraAccess(): "unknown" | "granted" | "denied" {
  const [permission, requestPermission, checkPermission] = useCameraPermissions({ get: false });

  useEffect(() => {
    runExternalActivity(requestPermission).catch(showErrorToast);
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") {
        checkPermission().catch(showErrorToast);
      }
    });
    return () => subscription.remove();
  }, [requestPermission, checkPermission]);

  if (!permission) {
    return "unknown";
  }
  return permission.granted ? "granted" : "denied";
}
