import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppState, type AppStateStatus } from "react-native";

import { useDeviceAuthentication } from "./useDeviceAuthentication";
import { showErrorToast, showToast } from "../../components";
import { useAction } from "../../hooks/useAction";
import { useAppDispatch, useAppSelector, useServices } from "../../hooks/useStore";
import { isExternalActivityOpen } from "../../services/externalActivity";
import { savePreferences } from "../../store/thunks/preferenceThunks";

/** A picker or the share sheet defers the lock only this long, in case the user left from there. */
const EXTERNAL_ACTIVITY_TIMEOUT_MS = 3 * 60_000;

interface AppLock {
  isLocked: boolean;
  /** Also true in iOS's app switcher, which shows the app before it reaches the background. */
  isContentHidden: boolean;
  unlockApp(): void;
}

/** Locks at the start and in the background, and prompts once each time the app comes forward. */
export function useAppLock(): AppLock {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { appSwitcher } = useServices().device;
  const authenticateUser = useDeviceAuthentication();
  const isEnabled = useAppSelector(
    (state) => state.preferences.isAppLockEnabled && state.session.account !== null,
  );
  const [isLocked, setIsLocked] = useState(isEnabled);
  const [isInactive, setIsInactive] = useState(false);
  const isPromptDue = useRef(isEnabled);
  const lockDeadlineMs = useRef(Infinity);
  if (isLocked && !isEnabled) {
    setIsLocked(false);
  }

  const [unlockApp] = useAction(async () => {
    const result = await authenticateUser();
    setIsLocked(result === "refused");
    if (result === "unavailable") {
      await dispatch(savePreferences({ isAppLockEnabled: false }));
      showToast(t("appLock.turnedOff"), { isError: true });
    }
  });

  const promptIfDue = useEffectEvent(() => {
    if (isPromptDue.current && isEnabled) {
      unlockApp();
    }
    isPromptDue.current = false;
  });

  function lockApp(): void {
    setIsLocked(true);
    isPromptDue.current = true;
  }

  const handleAppState = useEffectEvent((appState: AppStateStatus) => {
    const hasUserLeft = appState !== "active" && isEnabled && !isExternalActivityOpen();
    setIsInactive(hasUserLeft);
    if (hasUserLeft && appState === "background") {
      lockApp();
    } else if (appState === "background") {
      lockDeadlineMs.current = Date.now() + EXTERNAL_ACTIVITY_TIMEOUT_MS;
    } else if (appState === "active") {
      if (isEnabled && Date.now() > lockDeadlineMs.current) {
        lockApp();
      }
      lockDeadlineMs.current = Infinity;
      promptIfDue();
    }
  });

  useEffect(() => {
    // The system may start the app in the background, where no prompt can appear.
    if (AppState.currentState === "active") {
      promptIfDue();
    }
    const subscription = AppState.addEventListener("change", (state) => handleAppState(state));
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    appSwitcher.setThumbnailHidden(true).catch(showErrorToast);
    // This rejects when Android has destroyed the window, and with it the setting.
    return () => void appSwitcher.setThumbnailHidden(false).catch(() => undefined);
  }, [appSwitcher, isEnabled]);

  return { isLocked, isContentHidden: isLocked || isInactive, unlockApp };
}
