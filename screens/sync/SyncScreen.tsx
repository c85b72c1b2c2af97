import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FailedUploadRow, RejectedWriteRow } from "./NotAcceptedRows";
import { PullProgressStrip } from "./PullProgressStrip";
import {
  type QueueEntry,
  selectNotAcceptedEntries,
  selectWaitingEntries,
} from "./queueEntrySelectors";
import { SyncSummaryCard } from "./SyncSummaryCard";
import { WaitingUploadRow, WaitingWriteRow } from "./WaitingRows";
import {
  BottomBar,
  Button,
  EmptyState,
  Notice,
  RecordList,
  ScreenLayout,
  TopBar,
} from "../../components";
import { useAction } from "../../hooks/useAction";
import { useFormatter } from "../../hooks/useFormatter";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { selectIsOnline } from "../../store/connectionSlice";
import { synchronizeAll } from "../../store/thunks/syncThunks";

function renderEntry(entry: QueueEntry): ReactElement {
  if ("fileRef" in entry) {
    return entry.error ? (
      <FailedUploadRow upload={entry} error={entry.error} />
    ) : (
      <WaitingUploadRow upload={entry} />
    );
  }
  return entry.status.name === "rejected" ? (
    <RejectedWriteRow write={entry} error={entry.status.error} />
  ) : (
    <WaitingWriteRow write={entry} />
  );
}

export function SyncScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatTime } = useFormatter();
  const lastSyncedAt = useAppSelector((state) => state.connection.lastSyncedAt);
  const unreadableCount = useAppSelector((state) => state.writeQueue.unreadableCount);
  const isOnline = useAppSelector(selectIsOnline);
  const notAccepted = useAppSelector(selectNotAcceptedEntries);
  const waiting = useAppSelector(selectWaitingEntries);
  const [synchronizeNow, isSynchronizing] = useAction(() => dispatch(synchronizeAll()));

  const isUpToDate = isOnline && notAccepted.length + waiting.length + unreadableCount === 0;
  const subtitle = lastSyncedAt
    ? t("sync.lastSynced", { time: formatTime(lastSyncedAt) })
    : undefined;
  return (
    <ScreenLayout topBar={<TopBar title={t("sync.title")} subtitle={subtitle} />}>
      <PullProgressStrip />
      {isUpToDate ? (
        <EmptyState
          illustration="cloud-check-outline"
          title={t("sync.summary.synced")}
          message={t("sync.summary.syncedHint")}
        />
      ) : (
        <RecordList<QueueEntry>
          header={
            <>
              <SyncSummaryCard />
              {unreadableCount > 0 && (
                <Notice tone="error" message={t("sync.unreadable", { count: unreadableCount })} />
              )}
            </>
          }
          sections={[
            { key: "notAccepted", header: { title: t("sync.notAccepted") }, items: notAccepted },
            { key: "waiting", header: { title: t("sync.waiting") }, items: waiting },
          ]}
          renderItem={renderEntry}
        />
      )}
      <BottomBar>
        <Button
          variant="tonal"
          icon="sync"
          label={t("sync.now")}
          isBusy={isSynchronizing}
          onPress={synchronizeNow}
        />
      </BottomBar>
    </ScreenLayout>
  );
}
