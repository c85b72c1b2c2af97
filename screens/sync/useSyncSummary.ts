import { useTranslation } from "react-i18next";

import type { IconName } from "../../components";
import type { Tone } from "../../constants/theme";
import { useAppSelector } from "../../hooks/useStore";
import { selectIsOnline } from "../../store/connectionSlice";
import { selectNotAcceptedCount, selectUnsentCount } from "../../store/selectors/queueSelectors";

interface SyncSummary {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  isSending?: boolean;
}

export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const unsentCount = useAppSelector(selectUnsentCount);
  const notAcceptedCount = useAppSelector(selectNotAcceptedCount);

  if (isOnline && unsentCount > 0) {
    const title = t("sync.summary.sending", { count: unsentCount });
    return {
      icon: "cloud-upload-outline",
      tone: "primary",
      title,
      subtitle: t("sync.summary.sendingHint"),
      isSending: true,
    };
  }
  if (notAcceptedCount > 0) {
    const title = t("sync.summary.notAccepted", { count: notAcceptedCount });
    return {
      icon: "cloud-alert-outline",
      tone: "error",
      title,
      subtitle: t("sync.summary.notAcceptedHint"),
    };
  }
  if (!isOnline) {
    const title =
      unsentCount > 0
        ? t("sync.summary.waiting", { count: unsentCount })
        : t("sync.summary.nothingWaiting");
    return {
      icon: "cloud-off-outline",
      tone: "warning",
      title,
      subtitle: t("sync.summary.offlineHint"),
    };
  }
  const title = t("sync.summary.synced");
  return {
    icon: "cloud-check-outline",
    tone: "success",
    title,
    subtitle: t("sync.summary.syncedHint"),
  };
}
