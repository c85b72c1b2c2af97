import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { UploadThumbnail } from "./UploadThumbnail";
import { useUploadTitle } from "./useUploadTitle";
import { useWriteDescription } from "./useWriteDescription";
import { ListRow, StatusChip } from "../../components";
import { useFormatter } from "../../hooks/useFormatter";
import { useAppSelector } from "../../hooks/useStore";
import { selectUploadPercentage } from "../../store/selectors/fileSelectors";
import type { QueuedUpload, QueuedWrite } from "../../types/replication";

function PendingChip(): ReactElement {
  const { t } = useTranslation();
  return <StatusChip tone="warning" label={t("sync.pending")} />;
}

export function WaitingWriteRow({ write }: { write: QueuedWrite }): ReactElement {
  const { icon, title, summary } = useWriteDescription(write);
  return <ListRow icon={icon} title={title} subtitle={summary} aside={<PendingChip />} />;
}

export function WaitingUploadRow({ upload }: { upload: QueuedUpload }): ReactElement {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatter();
  const title = useUploadTitle(upload);
  const percentage = useAppSelector((state) => selectUploadPercentage(state, upload.fileRef));
  const thumbnail = <UploadThumbnail upload={upload} />;
  const total = formatFileSize(upload.sizeBytes);

  if (percentage === 0) {
    return <ListRow leading={thumbnail} title={title} subtitle={total} aside={<PendingChip />} />;
  }
  const part = formatFileSize((upload.sizeBytes * percentage) / 100);
  return (
    <ListRow
      leading={thumbnail}
      title={title}
      subtitle={t("common.partOfTotal", { part, total })}
      aside={
        <StatusChip tone="primary" label={t("documents.uploadStatus.uploading", { percentage })} />
      }
    />
  );
}
