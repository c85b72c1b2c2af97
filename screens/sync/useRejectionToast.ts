import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "../../components";
import { useAppSelector } from "../../hooks/useStore";
import { describeErrorResponse } from "../../services/errorMessages";
import { selectRejectedWrites } from "../../store/selectors/queueSelectors";

/** Tells the user, on any screen but Sync, that the server has just rejected a write. */
export function useRejectionToast(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rejectedWrites = useAppSelector(selectRejectedWrites);
  const announcedWrites = useRef(rejectedWrites);

  useEffect(() => {
    const status = rejectedWrites.find((write) => !announcedWrites.current.includes(write))?.status;
    announcedWrites.current = rejectedWrites;
    const isSyncScreenOpen = navigation.getState()?.routes.at(-1)?.name === "Sync";
    if (status?.name === "rejected" && !isSyncScreenOpen) {
      showToast(t("sync.rejectionToast", { reason: describeErrorResponse(status.error) }), {
        isError: true,
        action: { label: t("sync.review"), onPress: () => navigation.navigate("Sync") },
      });
    }
  }, [rejectedWrites, navigation, t]);
}
