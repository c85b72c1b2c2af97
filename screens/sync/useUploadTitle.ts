import { useTranslation } from "react-i18next";

import { useCompanyRecord, useProjectRecords } from "../../hooks/useRecords";
import type { QueuedUpload } from "../../types/replication";

/** "Photo · Bathroom renovation". Any other file has a name that the user knows. */
export function useUploadTitle({ scopeId, fileRef, name }: QueuedUpload): string {
  const { t } = useTranslation();
  const project = useCompanyRecord("projects", scopeId);
  const isPhoto = useProjectRecords("photos", scopeId).some((photo) => photo.fileRef === fileRef);
  return [isPhoto ? t("sync.collections.photos") : name, project?.name].filter(Boolean).join(" · ");
}
