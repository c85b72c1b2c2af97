import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { UploadThumbnail } from "./UploadThumbnail";
import { useUploadTitle } from "./useUploadTitle";
import { useWriteDescription } from "./useWriteDescription";
import { AppText, ButtonRow, IconButton, ListRow, useConfirm } from "../../components";
import { spacing } from "../../constants/theme";
import { listBlockedWrites } from "../../domain/replication/writeQueue";
import { useAction } from "../../hooks/useAction";
import { useFormatter } from "../../hooks/useFormatter";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { describeErrorResponse } from "../../services/errorMessages";
import { selectWrites } from "../../store/selectors/queueSelectors";
import { discardFailedUpload } from "../../store/thunks/fileDeletionThunks";
import { discardRejectedWrite, retryRejectedWrite } from "../../store/thunks/rejectionThunks";
import { retryUpload } from "../../store/thunks/uploadThunks";
import type { ErrorResponse } from "../../types/records";
import type { QueuedUpload, QueuedWrite } from "../../types/replication";

interface NotAcceptedRowProps {
  title: string;
  summary: string;
  /** Replaces the error icon. */
  thumbnail?: ReactElement;
  error: ErrorResponse;
  dependentCount?: number;
  onCorrect?(): void;
  onRetry(): Promise<void>;
  onDiscard(): Promise<void>;
}

function NotAcceptedRow({
  title,
  summary,
  thumbnail,
  error,
  dependentCount = 0,
  onCorrect,
  onRetry,
  onDiscard,
}: NotAcceptedRowProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const dependentsNote =
    dependentCount > 0 ? ` ${t("sync.dependents", { count: dependentCount })}` : "";
  const [retryInput] = useAction(onRetry);
  const [discardInput] = useAction(async () => {
    const isConfirmed = await confirm({
      title: t("sync.discard.title"),
      message:
        t("sync.discard.message", { name: [title, summary].filter(Boolean).join(", ") }) +
        dependentsNote,
      confirmLabel: t("common.discard"),
      isDestructive: true,
    });
    if (isConfirmed) {
      await onDiscard();
    }
  });

  return (
    <>
      <ListRow
        icon="alert-circle-outline"
        tone="error"
        leading={thumbnail}
        title={title}
        subtitle={summary}
        accessory={
          onCorrect && (
            <IconButton
              icon="refresh"
              color="primary"
              label={t("common.retry")}
              onPress={retryInput}
            />
          )
        }
      />
      <View style={styles.details}>
        <AppText variant="small" color="error">
          {describeErrorResponse(error) + dependentsNote}
        </AppText>
        <ButtonRow
          buttons={[
            {
              variant: "tonal",
              label: t(onCorrect ? "sync.correct" : "common.retry"),
              onPress: onCorrect ?? retryInput,
            },
            { variant: "destructive", label: t("common.discard"), onPress: discardInput },
          ]}
        />
      </View>
    </>
  );
}

export function RejectedWriteRow({
  write,
  error,
}: {
  write: QueuedWrite;
  error: ErrorResponse;
}): ReactElement {
  const dispatch = useAppDispatch();
  const { title, summary, openEditor } = useWriteDescription(write);
  const dependentCount = useAppSelector(
    (state) => listBlockedWrites(selectWrites(state), write.id).length,
  );
  return (
    <NotAcceptedRow
      title={title}
      summary={summary}
      error={error}
      dependentCount={dependentCount}
      onCorrect={openEditor}
      onRetry={() => dispatch(retryRejectedWrite(write))}
      onDiscard={() => dispatch(discardRejectedWrite(write))}
    />
  );
}

export function FailedUploadRow({
  upload,
  error,
}: {
  upload: QueuedUpload;
  error: ErrorResponse;
}): ReactElement {
  const dispatch = useAppDispatch();
  const { formatFileSize } = useFormatter();
  const title = useUploadTitle(upload);
  return (
    <NotAcceptedRow
      title={title}
      summary={formatFileSize(upload.sizeBytes)}
      thumbnail={<UploadThumbnail upload={upload} />}
      error={error}
      onRetry={() => dispatch(retryUpload(upload.fileRef))}
      onDiscard={() => dispatch(discardFailedUpload(upload))}
    />
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg, gap: spacing.md },
});
