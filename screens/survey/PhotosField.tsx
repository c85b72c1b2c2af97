import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { EntryFormValues } from "./entrySchema";
import { AppText, Icon, SectionHeader, Touchable } from "../../components";
import { layout } from "../../constants/styles";
import { radii, spacing } from "../../constants/theme";
import { resolvePhotoChoices } from "../../domain/survey";
import { useProjectRecords } from "../../hooks/useRecords";
import { useTheme } from "../../hooks/useTheme";
import type { ProjectProps } from "../../types/navigation";
import type { Photo } from "../../types/records";
import { PhotoPickerSheet } from "../photos/PhotoPickerSheet";
import { PhotoTile } from "../photos/PhotoTile";

/** Chooses the entry's photos. A photo that is taken from here is chosen without a further tap. */
export function PhotosField({
  projectId,
  nodeId,
}: ProjectProps & { nodeId: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { field } = useController<EntryFormValues, "photoChoices">({ name: "photoChoices" });
  const photos = useProjectRecords("photos", projectId);
  const { offeredPhotos, photoIds } = resolvePhotoChoices(photos, nodeId, field.value);

  function togglePhoto({ id }: Photo): void {
    field.onChange({ ...field.value, [id]: !photoIds.includes(id) });
  }

  const pickerAction = { label: t("survey.projectPhotos"), onPress: () => setIsPickerOpen(true) };
  return (
    <>
      <SectionHeader
        title={t("survey.photos")}
        action={photos.length > offeredPhotos.length ? pickerAction : undefined}
      />
      <View style={styles.grid}>
        <View style={styles.cell}>
          <Touchable
            onPress={() => navigation.navigate("Camera", { projectId, nodeId })}
            style={[styles.camera, layout.centered, { backgroundColor: colors.primaryContainer }]}
          >
            <Icon name="camera-outline" size={26} color="primary" />
            <AppText variant="caption" weight="semibold" color="primary" align="center">
              {t("survey.takePhoto")}
            </AppText>
          </Touchable>
        </View>
        {offeredPhotos.map((photo) => (
          <View key={photo.id} style={styles.cell}>
            <PhotoTile
              photo={photo}
              isSelected={photoIds.includes(photo.id)}
              onPress={() => togglePhoto(photo)}
            />
          </View>
        ))}
      </View>
      {isPickerOpen && (
        <PhotoPickerSheet
          projectId={projectId}
          title={t("survey.projectPhotos")}
          selectedIds={photoIds}
          onSelect={togglePhoto}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  cell: { width: "33.33%", maxWidth: 140, padding: spacing.xs },
  camera: {
    width: "100%",
    aspectRatio: 1,
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.tile,
  },
});
