import { useTranslation } from "react-i18next";

import { useServices } from "../../hooks/useStore";
import { runExternalActivity } from "../../services/externalActivity";

/** "unavailable" means that the device has neither biometrics nor a passcode. */
type AuthenticationResult = "confirmed" | "refused" | "unavailable";

export function useDeviceAuthentication(): () => Promise<AuthenticationResult> {
  const { t } = useTranslation();
  const { biometrics } = useServices().device;
  return async () => {
    if (!(await biometrics.checkAvailability())) {
      return "unavailable";
    }
    // Android's passcode screen moves the app to the background.
    const isConfirmed = await runExternalActivity(() =>
      biometrics.authenticateUser(t("appLock.prompt")),
    );
    return isConfirmed ? "confirmed" : "refused";
  };
}
