import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "../../components";
import { useAppSelector } from "../../hooks/useStore";

/** Fewer projects load so quickly that the strip would only flicker. */
const MIN_PROJECT_COUNT = 20;

export function PullProgressStrip(): ReactElement | null {
  const { t } = useTranslation();
  const progress = useAppSelector((state) => state.connection.pullProgress);
  if (!progress || progress.totalCount < MIN_PROJECT_COUNT) {
    return null;
  }
  return (
    <Notice
      isStrip
      tone="primary"
      icon="cloud-download-outline"
      message={t("sync.loadingProjects", { ...progress })}
    />
  );
}
