import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useSyncSummary } from "./useSyncSummary";
import { ListRow, ProgressTrack, RowGroup } from "../../components";
import { spacing } from "../../constants/theme";
import { type SendingProgress, updateSendingProgress } from "../../domain/sendingProgress";
import { useAppSelector } from "../../hooks/useStore";
import { selectUploadPercentage } from "../../store/selectors/fileSelectors";
import { selectUnsentCount } from "../../store/selectors/queueSelectors";
import type { RootState } from "../../store/types";

function useSendingProgress(): SendingProgress {
  const unsentCount = useAppSelector(selectUnsentCount);
  const [progress, setProgress] = useState({ sentCount: 0, unsentCount });
  if (progress.unsentCount !== unsentCount) {
    setProgress(updateSendingProgress(progress, unsentCount));
  }
  return progress;
}

function selectRunningUploadFraction(state: RootState): number {
  const { progress } = state.fileQueue;
  return progress ? selectUploadPercentage(state, progress.fileRef) / 100 : 0;
}

export function SyncSummaryCard(): ReactElement {
  const { t } = useTranslation();
  const { isSending, ...summary } = useSyncSummary();
  const { sentCount, unsentCount } = useSendingProgress();
  const uploadFraction = useAppSelector(selectRunningUploadFraction);
  const totalCount = sentCount + unsentCount;
  const progressTitle = t("sync.progress", { position: sentCount + 1, totalCount });

  return (
    <RowGroup>
      <View>
        <ListRow {...summary} title={isSending && totalCount > 1 ? progressTitle : summary.title} />
        {isSending && (
          <View style={styles.progress}>
            <ProgressTrack
              label={progressTitle}
              value={sentCount + uploadFraction}
              total={totalCount}
            />
          </View>
        )}
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
