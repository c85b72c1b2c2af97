import { useTranslation } from "react-i18next";

import { useFormatter } from "../../hooks/useFormatter";
import type { Photo } from "../../types/records";

/** Returns a function that names a photo for screen readers: "Photo, 09:30, Crack in the wall". */
export function usePhotoLabel(): (photo: Pick<Photo, "takenAt" | "note">) => string {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  return ({ takenAt, note }) =>
    [t("photos.photo"), formatTime(takenAt), note].filter(Boolean).join(", ");
}
