import { Camera, type PermissionResponse } from "expo-camera";
import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { runExternalActivity } from "../../services/externalActivity";

type CameraAccess = "unknown" | "granted" | "denied";

/** Asks for the camera, and checks again when the user returns from the system's settings. */
export function useCameraAccess(): CameraAccess {
  const [access, setAccess] = useState<CameraAccess>("unknown");

  useEffect(() => {
    function applyPermission(permission: Promise<PermissionResponse>): void {
      permission
        .then(({ granted }) => setAccess(granted ? "granted" : "denied"))
        .catch(() => setAccess("denied"));
    }

    applyPermission(runExternalActivity(Camera.requestCameraPermissionsAsync));
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") {
        applyPermission(Camera.getCameraPermissionsAsync());
      }
    });
    return () => subscription.remove();
  }, []);

  return access;
}
