import { useTranslation } from "react-i18next";

import { showToast } from "../../components";
import { resolveTakenAt } from "../../domain/photos";
import { useAction } from "../../hooks/useAction";
import { useAppDispatch } from "../../hooks/useStore";
import { describeError } from "../../services/errorMessages";
import { pickLibraryPhotos } from "../../services/imagePreparation";
import { addPhoto, type PhotoTarget } from "../../store/thunks/photoThunks";

const MAX_SELECTION_COUNT = 50;

/** Adds photos from the phone's library. One that fails does not keep the others out. */
export function useLibraryImport(
  target: PhotoTarget,
  onPhotoAdded?: (photoId: string) => void,
): [importPhotos: () => void, isImporting: boolean] {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  return useAction(async () => {
    const photos = await pickLibraryPhotos(MAX_SELECTION_COUNT);
    const errors: unknown[] = [];
    for (const { uri, exifDateTime } of photos) {
      const takenAt = resolveTakenAt(exifDateTime, new Date());
      await dispatch(addPhoto(uri, target, takenAt)).then(onPhotoAdded, (error: unknown) =>
        errors.push(error),
      );
    }
    if (errors.length > 0) {
      const reason = describeError(errors[0]);
      showToast(t("photos.notAdded", { count: errors.length, reason }), { isError: true });
    } else if (photos.length > 0) {
      showToast(t("photos.added", { count: photos.length }));
    }
  });
}
