import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AttachPhotoButton } from "./AttachPhotoButton";
import { MessageInput } from "./MessageInput";
import { useDraftText } from "./useDraftText";
import { AppText, BottomBar, Icon, IconButton, Touchable } from "../../components";
import { MAX_CHAT_MESSAGE_LENGTH } from "../../constants/limits";
import { layout } from "../../constants/styles";
import { radii, spacing, TOUCH_TARGET_SIZE } from "../../constants/theme";
import { useAction } from "../../hooks/useAction";
import { useAppDispatch } from "../../hooks/useStore";
import { useTheme } from "../../hooks/useTheme";
import { type ChatPhoto, sendMessage } from "../../store/thunks/chatOutboxThunks";
import type { ProjectProps } from "../../types/navigation";

interface ComposerProps extends ProjectProps {
  initialText: string;
  isConnected: boolean;
}

export function Composer({ projectId, initialText, isConnected }: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const [text, setText] = useDraftText(projectId, initialText);
  const [photo, setPhoto] = useState<ChatPhoto | null>(null);
  const isTooLong = text.trim().length > MAX_CHAT_MESSAGE_LENGTH;
  const hasContent = text.trim() !== "" || photo !== null;

  const [submitMessage] = useAction(async () => {
    // Cleared first, so that what the user types next is not lost.
    setText("");
    try {
      await dispatch(sendMessage(projectId, text.trim(), photo));
    } catch (error) {
      setText(text);
      throw error;
    }
    setPhoto(null);
  });

  return (
    <BottomBar>
      {photo && (
        <View style={layout.row}>
          <Image
            source={{ uri: photo.uri }}
            accessibilityLabel={photo.name}
            cachePolicy="none"
            style={styles.preview}
          />
          <AppText variant="small" color="textSecondary" style={layout.fill}>
            {t("chat.photoAttached")}
          </AppText>
          <IconButton icon="close" label={t("chat.removePhoto")} onPress={() => setPhoto(null)} />
        </View>
      )}
      {isTooLong && (
        <AppText role="alert" variant="caption" color="error" align="center">
          {t("validation.tooLong", { limit: MAX_CHAT_MESSAGE_LENGTH })}
        </AppText>
      )}
      <View style={styles.controls}>
        <AttachPhotoButton isDisabled={!isConnected} onAttach={setPhoto} />
        <MessageInput text={text} onChange={setText} />
        <Touchable
          aria-label={t("chat.send")}
          disabled={!isConnected || !hasContent || isTooLong}
          onPress={submitMessage}
          style={[styles.send, layout.centered, { backgroundColor: colors.primary }]}
        >
          <Icon name="send" color="onPrimary" />
        </Touchable>
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  preview: { width: 56, height: 56, borderRadius: radii.tile },
  controls: {
    flexDirection: "row",
    alignItems: "flex-end",
    marginLeft: -spacing.md,
    marginRight: -spacing.xs,
  },
  send: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    marginLeft: spacing.sm,
    borderRadius: radii.full,
  },
});
