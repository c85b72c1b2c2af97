import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppText, StoredImage, Touchable } from "../../components";
import { radii, spacing } from "../../constants/theme";
import { type ChatEntry, getAttachmentRef } from "../../domain/chat";
import { useAction } from "../../hooks/useAction";
import { useFormatter } from "../../hooks/useFormatter";
import { useAppDispatch } from "../../hooks/useStore";
import { useTheme } from "../../hooks/useTheme";
import { useTints } from "../../hooks/useTints";
import type { StoredFile } from "../../store/selectors/fileSelectors";
import { loadFile } from "../../store/thunks/fileThunks";

const PHOTO_WIDTH = 232;

interface MessageBubbleProps {
  message: ChatEntry["message"];
  isOwn: boolean;
  senderName: string | undefined;
}

function MessagePhoto(file: StoredFile): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [openPhoto, isOpening] = useAction(async () => {
    const { path } = await dispatch(loadFile(file));
    const title = t("chat.photo");
    navigation.navigate("FileViewer", { title, path, name: `${title}.jpg`, mime: "image/jpeg" });
  });
  return (
    <Touchable aria-label={t("chat.openPhoto")} aria-busy={isOpening} onPress={openPhoto}>
      <StoredImage {...file} variant="thumbnail" style={styles.photo} />
      {isOpening && (
        <ActivityIndicator aria-hidden color={colors.primary} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

export function MessageBubble({ message, isOwn, senderName }: MessageBubbleProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const getTint = useTints();
  const { colors } = theme;
  const { formatTime } = useFormatter();
  const fileRef = getAttachmentRef(message);
  const isInTransit = "deliveryState" in message && message.deliveryState !== "failed";
  const bubbleStyle = isOwn
    ? [styles.own, { backgroundColor: colors.primary, borderColor: colors.primary }]
    : [styles.received, { backgroundColor: colors.surface, borderColor: colors.outline }];
  return (
    <View style={[styles.bubble, bubbleStyle]}>
      <View style={fileRef !== undefined && styles.photoContent}>
        {senderName !== undefined && (
          <AppText
            variant="caption"
            weight="semibold"
            numberOfLines={1}
            style={{ color: getTint(message.senderUid).text }}
          >
            {senderName}
          </AppText>
        )}
        {fileRef !== undefined && <MessagePhoto scopeId={message.channelId} fileRef={fileRef} />}
        {message.text !== "" && (
          <AppText selectable color={isOwn ? "onPrimary" : "text"}>
            {message.text}
          </AppText>
        )}
        <AppText
          variant="caption"
          color={isOwn ? "onPrimary" : "textSecondary"}
          align="right"
          isNumeric
        >
          {isInTransit ? t("chat.sending") : formatTime(message.sentAt)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: "80%",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: 16,
  },
  own: { borderBottomRightRadius: spacing.xs },
  received: { borderBottomLeftRadius: spacing.xs },
  photoContent: { width: PHOTO_WIDTH, maxWidth: "100%" },
  photo: {
    width: "100%",
    aspectRatio: 4 / 3,
    marginVertical: spacing.xs,
    borderRadius: radii.tile,
  },
});
