import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText, Button, Card, StoredImage, TextPromptSheet, Touchable } from "../../components";
import { layout } from "../../constants/styles";
import { radii, spacing, TOUCH_TARGET_SIZE } from "../../constants/theme";
import { useProjectRecord } from "../../hooks/useRecords";
import { useAppDispatch } from "../../hooks/useStore";
import { updateRecord } from "../../store/thunks/writeThunks";

interface LastShotCardProps {
  projectId: string;
  /** The photos added since the camera opened, the newest first. */
  photoIds: string[];
}

/** Confirms the latest shot and takes its note, without leaving the camera. */
export function LastShotCard({ projectId, photoIds }: LastShotCardProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const photo = useProjectRecord("photos", projectId, photoIds[0]);
  const [isEditingNote, setIsEditingNote] = useState(false);

  if (!photo) {
    return null;
  }
  return (
    <Card style={[layout.row, styles.card]}>
      <Touchable
        onPress={() =>
          navigation.navigate("PhotoViewer", { projectId, photoId: photo.id, photoIds })
        }
        style={[layout.fill, layout.row]}
      >
        <StoredImage
          scopeId={projectId}
          fileRef={photo.fileRef}
          variant="thumbnail"
          style={styles.thumbnail}
        />
        <View aria-live="polite" style={layout.fill}>
          <AppText variant="small" weight="semibold">
            {t("photos.camera.saved", { count: photoIds.length })}
          </AppText>
          {photo.note !== "" && (
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {photo.note}
            </AppText>
          )}
        </View>
      </Touchable>
      <Button
        variant="text"
        icon="pencil-outline"
        label={t("common.note")}
        onPress={() => setIsEditingNote(true)}
      />
      {isEditingNote && (
        <TextPromptSheet
          isNote
          title={t("photos.camera.noteTitle")}
          label={t("common.note")}
          initialText={photo.note}
          onSave={(note) => dispatch(updateRecord("photos", photo, { note }))}
          onClose={() => setIsEditingNote(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { position: "absolute", top: spacing.md, left: spacing.md, right: spacing.md, padding: 6 },
  thumbnail: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, borderRadius: radii.tile },
});
