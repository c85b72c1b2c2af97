import { useTranslation } from "react-i18next";

import { useConfirm } from "../../components";
import { useAction } from "../../hooks/useAction";
import { useAppDispatch } from "../../hooks/useStore";
import { deletePhoto } from "../../store/thunks/fileDeletionThunks";
import type { Photo } from "../../types/records";

/** Returns a function that asks, calls `onConfirm`, and then deletes the photos. */
export function useDeletePhotos(onConfirm: () => void): (photos: readonly Photo[]) => void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();

  const [deletePhotos] = useAction(async (photos: readonly Photo[]) => {
    const isConfirmed = await confirm({
      title: t("photos.deletion.title", { count: photos.length }),
      message: t("photos.deletion.message", { count: photos.length }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) {
      onConfirm();
      for (const photo of photos) {
        await dispatch(deletePhoto(photo));
      }
    }
  });
  return deletePhotos;
}
