import { Image } from "expo-image";
import { useEffect, useState } from "react";

import type { Size } from "../../domain/sketch/geometry";
import { useAppDispatch } from "../../hooks/useStore";
import { findLocalFile, loadFile } from "../../store/thunks/fileThunks";
import type { AppThunk } from "../../store/types";

export type SketchPhoto =
  | { status: "none" | "loading" | "unavailable"; uri?: undefined; size?: undefined }
  | { status: "loaded"; uri: string; size: Size };

/** Falls back to the thumbnail, which is often all that a phone without signal has. */
function findPhotoUri(scopeId: string, fileRef: string): AppThunk<Promise<string | undefined>> {
  return async (dispatch) => {
    const file = await dispatch(loadFile({ scopeId, fileRef })).catch(() =>
      dispatch(findLocalFile({ scopeId, fileRef, variant: "thumbnail" })),
    );
    return file?.uri;
  };
}

async function measurePhoto(uri: string | undefined): Promise<SketchPhoto> {
  const image = uri && (await Image.loadAsync({ uri }).catch(() => undefined));
  if (!uri || !image) {
    return { status: "unavailable" };
  }
  const size = { width: image.width, height: image.height };
  image.release();
  return { status: "loaded", uri, size };
}

/** Loads the photo under a sketch: a stored file, or a temporary one from the photo library. */
export function useSketchPhoto(
  projectId: string,
  fileRef: string | null,
  importedUri: string | undefined,
): SketchPhoto {
  const dispatch = useAppDispatch();
  const [photo, setPhoto] = useState<SketchPhoto>({
    status: fileRef || importedUri ? "loading" : "none",
  });

  useEffect(() => {
    if (fileRef) {
      void dispatch(findPhotoUri(projectId, fileRef)).then(measurePhoto).then(setPhoto);
    } else if (importedUri) {
      void measurePhoto(importedUri).then(setPhoto);
    }
  }, [dispatch, projectId, fileRef, importedUri]);

  return photo;
}
