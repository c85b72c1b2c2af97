import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Tone } from "../../constants/theme";
import { useAppSelector } from "../../hooks/useStore";
import {
  type FileOwner,
  selectUploadPercentage,
  selectUploadStatus,
  type UploadStatus,
} from "../../store/selectors/fileSelectors";
import type { IconName } from "../basics/Icon";
import { StatusChip } from "../basics/StatusChip";

const APPEARANCES: Record<UploadStatus, { icon: IconName; tone: Tone }> = {
  pending: { icon: "clock-outline", tone: "warning" },
  uploading: { icon: "cloud-upload-outline", tone: "primary" },
  uploaded: { icon: "cloud-check-outline", tone: "success" },
  failed: { icon: "alert-circle-outline", tone: "error" },
};

export function UploadStatusChip({ owner }: { owner: FileOwner }): ReactElement {
  const { t } = useTranslation();
  const status = useAppSelector((state) => selectUploadStatus(state, owner));
  const percentage = useAppSelector((state) => selectUploadPercentage(state, owner.fileRef));
  const label = t(`documents.uploadStatus.${status}`, { percentage });
  return <StatusChip label={label} {...APPEARANCES[status]} />;
}
