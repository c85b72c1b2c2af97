import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PhotoTile } from "./PhotoTile";
import { BottomSheet, Button, RecyclingList } from "../../components";
import { spacing } from "../../constants/theme";
import { sortNewestFirst } from "../../domain/photos";
import { useProjectRecords } from "../../hooks/useRecords";
import type { ProjectProps } from "../../types/navigation";
import type { Photo } from "../../types/records";

const COLUMN_COUNT = 3;

interface PhotoPickerSheetProps extends ProjectProps {
  title: string;
  /** Makes it a multiple choice. */
  selectedIds?: readonly string[];
  onSelect(photo: Photo): void;
  onClose(): void;
}

/** Chooses among the project's photos, the newest first. */
export function PhotoPickerSheet({
  projectId,
  title,
  selectedIds,
  onSelect,
  onClose,
}: PhotoPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const photos = useProjectRecords("photos", projectId);
  const sortedPhotos = useMemo(() => sortNewestFirst(photos), [photos]);
  return (
    <BottomSheet title={title} onClose={onClose} isTall>
      <RecyclingList
        data={sortedPhotos}
        extraData={selectedIds}
        numColumns={COLUMN_COUNT}
        keyExtractor={(photo) => photo.id}
        contentContainerStyle={styles.grid}
        renderItem={({ item: photo }) => (
          <View style={styles.cell}>
            <PhotoTile
              photo={photo}
              isSelected={selectedIds?.includes(photo.id)}
              onPress={() => onSelect(photo)}
            />
          </View>
        )}
      />
      {selectedIds && <Button label={t("common.done")} onPress={onClose} style={styles.button} />}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  cell: { padding: spacing.xs },
  button: { margin: spacing.lg },
});
