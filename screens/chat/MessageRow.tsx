import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MessageBubble } from "./MessageBubble";
import { AppText, Avatar, Icon, IconButton, StatusChip } from "../../components";
import { layout } from "../../constants/styles";
import { spacing } from "../../constants/theme";
import type { ChatEntry, OutgoingMessage } from "../../domain/chat";
import { useDayTitle } from "../../hooks/useDayTitle";
import { useCompanyRecord } from "../../hooks/useRecords";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { selectMemberId } from "../../store/selectors/sessionSelectors";
import { discardMessage, resendMessages } from "../../store/thunks/chatOutboxThunks";

const AVATAR_SIZE = 28;

function DaySeparator({ date }: { date: string }): ReactElement {
  const getDayTitle = useDayTitle();
  return (
    <View style={styles.separator}>
      <StatusChip label={getDayTitle(date)} />
    </View>
  );
}

function FailureNotice({ message }: { message: OutgoingMessage }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isConnected = useAppSelector((state) => state.connection.isSocketConnected);
  return (
    <View style={[styles.failure, styles.own]}>
      <Icon name="alert-circle-outline" size={16} color="error" />
      <AppText role="alert" variant="small" weight="medium" color="error">
        {t("chat.notSent")}
      </AppText>
      <IconButton
        icon="refresh"
        color="primary"
        label={t("chat.resend")}
        isDisabled={!isConnected}
        onPress={() => void dispatch(resendMessages(message.channelId))}
      />
      <IconButton
        icon="trash-can-outline"
        color="textSecondary"
        label={t("common.discard")}
        onPress={() => void dispatch(discardMessage(message))}
      />
    </View>
  );
}

export const MessageRow = memo(function MessageRow(entry: ChatEntry): ReactElement {
  const { message, separatorDate, isFirstUnread, isFirstOfGroup, isLastOfGroup } = entry;
  const { t } = useTranslation();
  const isOwn = useAppSelector(selectMemberId) === message.senderUid;
  const sender = useCompanyRecord("members", message.senderUid);
  return (
    <View style={isFirstOfGroup ? styles.groupStart : styles.groupContinuation}>
      {separatorDate && <DaySeparator date={separatorDate} />}
      {isFirstUnread && (
        <View style={styles.separator}>
          <StatusChip tone="primary" label={t("chat.newMessages")} />
        </View>
      )}
      <View style={[layout.row, styles.line, isOwn && styles.own]}>
        {!isOwn && (
          <View style={styles.avatar}>
            {sender && isLastOfGroup && <Avatar person={sender} size={AVATAR_SIZE} />}
          </View>
        )}
        <MessageBubble
          message={message}
          isOwn={isOwn}
          senderName={!isOwn && isFirstOfGroup ? sender?.name : undefined}
        />
      </View>
      {"deliveryState" in message && message.deliveryState === "failed" && (
        <FailureNotice message={message} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  groupStart: { paddingTop: spacing.md },
  groupContinuation: { paddingTop: spacing.xs },
  separator: { alignItems: "center", paddingBottom: spacing.md },
  line: { alignItems: "flex-end" },
  own: { justifyContent: "flex-end" },
  avatar: { width: AVATAR_SIZE },
  failure: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
