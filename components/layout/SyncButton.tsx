import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppSelector } from "../../hooks/useStore";
import { selectIsOnline } from "../../store/connectionSlice";
import { selectNotAcceptedCount, selectUnsentCount } from "../../store/selectors/queueSelectors";
import type { RootState } from "../../store/types";
import { IconButton } from "../basics/IconButton";

const APPEARANCES = {
  notAccepted: { icon: "cloud-alert-outline", color: "error" },
  offline: { icon: "cloud-off-outline", color: "warning" },
  sending: { icon: "cloud-upload-outline", color: "primary" },
  synced: { icon: "cloud-check-outline", color: "textSecondary" },
} as const;

function selectSyncState(state: RootState): keyof typeof APPEARANCES {
  if (selectNotAcceptedCount(state) > 0) {
    return "notAccepted";
  }
  if (!selectIsOnline(state)) {
    return "offline";
  }
  return selectUnsentCount(state) > 0 ? "sending" : "synced";
}

export function SyncButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const syncState = useAppSelector(selectSyncState);
  return (
    <IconButton
      {...APPEARANCES[syncState]}
      label={t(`sync.button.${syncState}`)}
      onPress={() => navigation.navigate("Sync")}
    />
  );
}
