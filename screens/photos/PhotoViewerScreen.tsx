import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { PhotoCaption } from "./PhotoCaption";
import { PhotoPager } from "./PhotoPager";
import { useDeletePhotos } from "./useDeletePhotos";
import {
  DarkAppearance,
  IconButton,
  MissingRecordScreen,
  ScreenLayout,
  TopBar,
  UploadFailureNotice,
} from "../../components";
import { toLocalDate } from "../../domain/calendar";
import { sortNewestFirst } from "../../domain/photos";
import { useAction } from "../../hooks/useAction";
import { useFormatter } from "../../hooks/useFormatter";
import { useIsProjectWritable, useProjectTable } from "../../hooks/useRecords";
import { useAppDispatch } from "../../hooks/useStore";
import { sharePhoto } from "../../store/thunks/photoThunks";
import type { Photo } from "../../types/records";

type PhotoViewerParams = {
  projectId: string;
  photoId: string;
  /** The photos to page through. The default is all of the project's, the newest first. */
  photoIds?: string[];
};

function useViewedPhotos({ projectId, photoIds }: PhotoViewerParams): Photo[] {
  const photosById = useProjectTable("photos", projectId);
  return useMemo(
    () =>
      photoIds?.flatMap((id) => photosById[id] ?? []) ?? sortNewestFirst(Object.values(photosById)),
    [photoIds, photosById],
  );
}

export function PhotoViewerScreen({ route }: StaticScreenProps<PhotoViewerParams>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { formatDate, formatTime, timeZone } = useFormatter();
  const isWritable = useIsProjectWritable(route.params.projectId);
  const photos = useViewedPhotos(route.params);
  const [photoId, setPhotoId] = useState(route.params.photoId);
  const index = photos.findIndex(({ id }) => id === photoId);
  const photo = photos[index];

  const [openShareSheet, isSharing] = useAction((shared: Photo) => dispatch(sharePhoto(shared)));
  const deletePhotos = useDeletePhotos(() => {
    const adjacentPhoto = photos[index + 1] ?? photos[index - 1];
    if (adjacentPhoto) {
      setPhotoId(adjacentPhoto.id);
    } else {
      navigation.goBack();
    }
  });

  if (!photo) {
    return <MissingRecordScreen title={t("photos.photo")} />;
  }
  const actions = (
    <>
      <IconButton
        icon="share-variant-outline"
        label={t("common.share")}
        isDisabled={isSharing}
        onPress={() => openShareSheet(photo)}
      />
      {isWritable && (
        <IconButton
          icon="trash-can-outline"
          label={t("common.delete")}
          onPress={() => deletePhotos([photo])}
        />
      )}
    </>
  );
  const topBar = (
    <TopBar
      title={t("photos.position", { part: index + 1, total: photos.length })}
      subtitle={`${formatDate(toLocalDate(photo.takenAt, timeZone))}, ${formatTime(photo.takenAt)}`}
      actions={actions}
    />
  );
  return (
    <DarkAppearance>
      <ScreenLayout topBar={topBar}>
        <UploadFailureNotice isStrip owners={[photo]} />
        <PhotoPager photos={photos} index={index} onSelect={({ id }) => setPhotoId(id)} />
        <PhotoCaption photo={photo} isWritable={isWritable} />
      </ScreenLayout>
    </DarkAppearance>
  );
}
