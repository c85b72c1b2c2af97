import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { Composer } from "./Composer";
import { MessageList } from "./MessageList";
import { useChannelSync } from "./useChannelSync";
import { useReadPosition } from "./useReadPosition";
import { EmptyState, ErrorState, ListSkeleton, Notice, useBottomInset } from "../../components";
import { layout } from "../../constants/styles";
import { getLastSequence } from "../../domain/chat";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import type { Channel } from "../../store/chatSlice";
import { loadChannel } from "../../store/thunks/chatStorageThunks";
import type { ProjectProps } from "../../types/navigation";

function Conversation({ projectId, channel }: ProjectProps & { channel: Channel }): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const { isConnected, latestSequence, error, retryFetch } = useChannelSync(projectId);
  const lastSequence = getLastSequence(channel.history);
  const initialReadSequence = useReadPosition(projectId, lastSequence, latestSequence);
  const hasMessages = channel.history.length + channel.outbox.length > 0;
  const hasFetchFailed = error !== undefined && lastSequence < latestSequence;

  function renderMessages(): ReactElement {
    if (hasMessages) {
      return (
        <MessageList projectId={projectId} channel={channel} readSequence={initialReadSequence} />
      );
    }
    if (latestSequence > 0) {
      return hasFetchFailed ? <ErrorState error={error} onRetry={retryFetch} /> : <ListSkeleton />;
    }
    return (
      <EmptyState
        illustration="forum-outline"
        title={t("chat.emptyTitle")}
        message={t("chat.emptyMessage")}
      />
    );
  }

  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={layout.fill}
    >
      <View style={layout.fill}>{renderMessages()}</View>
      {!isConnected && <Notice isStrip icon="cloud-off-outline" message={t("chat.offline")} />}
      {isConnected && hasMessages && hasFetchFailed && (
        <Notice
          isStrip
          tone="warning"
          message={t("chat.missingMessages")}
          action={{ label: t("common.retry"), onPress: retryFetch }}
        />
      )}
      <Composer projectId={projectId} initialText={channel.draft} isConnected={isConnected} />
    </KeyboardAvoidingView>
  );
}

export function ChatTab({ projectId }: ProjectProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const channel = useAppSelector((state) => state.chat.channels[projectId]);
  const isLoaded = channel !== undefined;

  useEffect(() => {
    if (!isLoaded) {
      void dispatch(loadChannel(projectId));
    }
  }, [dispatch, isLoaded, projectId]);

  return channel ? <Conversation projectId={projectId} channel={channel} /> : null;
}
