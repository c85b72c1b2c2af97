import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppSelector } from "../../hooks/useStore";
import { selectUnsentCount } from "../../store/selectors/queueSelectors";
import type { RootState } from "../../store/types";
import { Notice } from "../feedback/Notice";

function selectProblem({ connection }: RootState): "storage" | "offline" | "unreachable" | null {
  if (connection.hasStorageFailure) {
    return "storage";
  }
  if (!connection.hasNetwork) {
    return "offline";
  }
  return connection.isServerReachable ? null : "unreachable";
}

export function ConnectionStrip(): ReactElement | null {
  const { t } = useTranslation();
  const problem = useAppSelector(selectProblem);
  const unsentCount = useAppSelector(selectUnsentCount);

  if (problem === null) {
    return null;
  }
  if (problem === "storage") {
    return <Notice isStrip tone="error" message={t("errors.storage")} />;
  }
  const status = t(problem === "offline" ? "common.offline" : "errors.unreachable");
  const savedNote = unsentCount > 0 ? ` · ${t("sync.savedOnPhone", { count: unsentCount })}` : "";
  return <Notice isStrip tone="warning" icon="cloud-off-outline" message={status + savedNote} />;
}
