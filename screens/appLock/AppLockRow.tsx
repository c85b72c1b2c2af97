import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useDeviceAuthentication } from "./useDeviceAuthentication";
import { SwitchRow, useConfirm } from "../../components";
import { useAction } from "../../hooks/useAction";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { savePreferences } from "../../store/thunks/preferenceThunks";

export function AppLockRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const authenticateUser = useDeviceAuthentication();
  const isEnabled = useAppSelector((state) => state.preferences.isAppLockEnabled);

  const [switchLock] = useAction(async (isAppLockEnabled: boolean) => {
    const result = await authenticateUser();
    if (result === "unavailable" && isAppLockEnabled) {
      await confirm({
        title: t("appLock.noPasscode.title"),
        message: t("appLock.noPasscode.message"),
        confirmLabel: t("common.ok"),
        cancelLabel: null,
      });
    } else if (result !== "refused") {
      await dispatch(savePreferences({ isAppLockEnabled }));
    }
  });

  return (
    <SwitchRow
      icon="fingerprint"
      label={t("appLock.title")}
      hint={t("appLock.hint")}
      value={isEnabled}
      onChange={switchLock}
    />
  );
}
