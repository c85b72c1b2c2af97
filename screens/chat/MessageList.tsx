import { type ReactElement, useEffect, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { MessageRow } from "./MessageRow";
import { Button, IconButton } from "../../components";
import { layout } from "../../constants/styles";
import { radii, spacing } from "../../constants/theme";
import { buildChatEntries, type ChatEntry, hasOlderMessages } from "../../domain/chat";
import { useAction } from "../../hooks/useAction";
import { useCompany } from "../../hooks/useSession";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { useTheme } from "../../hooks/useTheme";
import type { Channel } from "../../store/chatSlice";
import { selectIsOnline } from "../../store/connectionSlice";
import { fetchOlderMessages } from "../../store/thunks/chatHistoryThunks";
import type { ProjectProps } from "../../types/navigation";

/** Within this distance of the latest message, the list follows new ones. */
const FOLLOW_DISTANCE = 120;

interface MessageListProps extends ProjectProps {
  channel: Channel;
  /** The marker for new messages follows this message. */
  readSequence: number | null;
}

/** Inverted, so that it stays at the latest message when the keyboard or an older page arrives. */
export function MessageList({
  projectId,
  channel: { history, outbox },
  readSequence,
}: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { timeZone } = useCompany();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const listRef = useRef<FlatList<ChatEntry>>(null);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const [loadOlderPage, isLoadingOlderPage] = useAction(() =>
    dispatch(fetchOlderMessages(projectId)),
  );
  const entries = useMemo(
    () => buildChatEntries([...history, ...outbox], readSequence, timeZone).reverse(),
    [history, outbox, readSequence, timeZone],
  );
  const lastOutgoingId = outbox.at(-1)?.id;

  useEffect(() => {
    if (lastOutgoingId) {
      listRef.current?.scrollToOffset({ offset: 0 });
    }
  }, [lastOutgoingId]);

  const olderPageButton = (
    <Button
      variant="text"
      label={t("chat.loadOlder")}
      isBusy={isLoadingOlderPage}
      onPress={loadOlderPage}
    />
  );
  return (
    <>
      <FlatList
        ref={listRef}
        inverted
        data={entries}
        renderItem={({ item }) => <MessageRow {...item} />}
        keyExtractor={({ message }) => message.id}
        initialNumToRender={20}
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: FOLLOW_DISTANCE,
        }}
        onScroll={({ nativeEvent }) =>
          setIsScrolledBack(nativeEvent.contentOffset.y > FOLLOW_DISTANCE)
        }
        onEndReached={() => isOnline && loadOlderPage()}
        ListFooterComponent={hasOlderMessages(history) ? olderPageButton : null}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.content, layout.readableWidth]}
      />
      {isScrolledBack && (
        <View
          style={[
            styles.latestButton,
            { backgroundColor: colors.surface, borderColor: colors.outline },
          ]}
        >
          <IconButton
            icon="chevron-double-down"
            color="primary"
            label={t("chat.showLatest")}
            onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.md },
  latestButton: {
    position: "absolute",
    right: spacing.md,
    bottom: spacing.md,
    borderWidth: 1,
    borderRadius: radii.full,
  },
});
