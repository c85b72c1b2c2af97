import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useWriteDescription } from "./useWriteDescription";
import { ListRow, StatusChip } from "../../components";
import { useFormatter } from "../../hooks/useFormatter";
import { useAppSelector } from "../../hooks/useStore";
import type { QueuedUpload, QueuedWrite } from "../../types/replication";

function PendingChip(): ReactElement {
  const { t } = useTranslation();
  return <StatusChip tone="warning" label={t("sync.pending")} />;
}

export function WaitingWriteRow({ write }: { write: QueuedWrite }): ReactElement {
  const { icon, title, summary } = useWriteDescription(write);
  return <ListRow icon={icon} title={title} subtitle={summary} trailing={<PendingChip />} />;
}

export function WaitingUploadRow({ upload }: { upload: QueuedUpload }): ReactElement {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatter();
  const sentBytes = useAppSelector(({ fileQueue: { progress } }) =>
    // The request is slightly larger than the file.
    progress?.fileRef === upload.fileRef ? Math.min(progress.sentBytes, upload.sizeBytes) : null,
  );
  const icon = upload.mime.startsWith("image/") ? "image-outline" : "file-upload-outline";
  const total = formatFileSize(upload.sizeBytes);

  if (sentBytes === null) {
    return <ListRow icon={icon} title={upload.name} subtitle={total} trailing={<PendingChip />} />;
  }
  return (
    <ListRow
      icon={icon}
      title={upload.name}
      subtitle={t("common.partOfTotal", { part: formatFileSize(sentBytes), total })}
      trailing={
        <StatusChip tone="primary" label={`${Math.floor((sentBytes / upload.sizeBytes) * 100)}%`} />
      }
    />
  );
}
