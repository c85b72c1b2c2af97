import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { PhotoGrid } from "./PhotoGrid";
import { PhotoSelectionBar } from "./PhotoSelectionBar";
import { PhotoTile } from "./PhotoTile";
import { useLibraryImport } from "./useLibraryImport";
import { useRoomFilter } from "./useRoomFilter";
import {
  type Action,
  ChipRow,
  EmptyState,
  FloatingButton,
  UploadFailureNotice,
} from "../../components";
import { useIsProjectWritable } from "../../hooks/useRecords";
import type { ProjectProps } from "../../types/navigation";
import type { Photo } from "../../types/records";
import { toggleItem } from "../../utils/collections";

export function PhotosTab({ projectId }: ProjectProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWritable = useIsProjectWritable(projectId);
  const { photos, nodeId, choice } = useRoomFilter(projectId);
  const [importPhotos] = useLibraryImport({ projectId, nodeId: null });
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const isSelecting = isWritable && selectedIds !== null && photos.length > 0;
  const endSelection = (): void => setSelectedIds(null);
  usePreventRemove(isSelecting, endSelection);

  const cameraAction: Action = {
    label: t("photos.take"),
    icon: "camera-outline",
    onPress: () => navigation.navigate("Camera", { projectId, nodeId }),
  };
  if (photos.length === 0) {
    return (
      <EmptyState
        illustration="camera-outline"
        title={t("photos.empty.title")}
        message={t(isWritable ? "photos.empty.message" : "photos.empty.closedMessage")}
        action={isWritable && cameraAction}
        secondaryAction={
          isWritable && { label: t("photos.chooseFromLibrary"), onPress: importPhotos }
        }
      />
    );
  }

  function renderTile(photo: Photo): ReactElement {
    const toggleSelection = (): void => setSelectedIds(toggleItem(selectedIds ?? [], photo.id));
    const openViewer = (): void => {
      const photoIds = photos.map(({ id }) => id);
      navigation.navigate("PhotoViewer", { projectId, photoId: photo.id, photoIds });
    };
    return (
      <PhotoTile
        photo={photo}
        isSelected={isSelecting ? selectedIds.includes(photo.id) : undefined}
        onPress={isSelecting ? toggleSelection : openViewer}
        onLongPress={isWritable ? toggleSelection : undefined}
      />
    );
  }

  const selectionAction = isSelecting
    ? { label: t("common.cancel"), onPress: endSelection }
    : { label: t("photos.select"), onPress: () => setSelectedIds([]) };
  return (
    <>
      <UploadFailureNotice isStrip owners={photos} />
      <PhotoGrid
        photos={photos}
        header={choice.options.length > 1 && <ChipRow {...choice} />}
        action={isWritable ? selectionAction : undefined}
        renderTile={renderTile}
      />
      {isSelecting && (
        <PhotoSelectionBar
          projectId={projectId}
          photos={photos.filter(({ id }) => selectedIds.includes(id))}
          onClose={endSelection}
        />
      )}
      {isWritable && !isSelecting && <FloatingButton {...cameraAction} />}
    </>
  );
}
