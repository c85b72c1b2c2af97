import { useEffect, useState } from "react";

import { useAppDispatch, useAppSelector } from "./useStore";
import { findLocalFile, loadFile, type StoredFile } from "../store/thunks/fileThunks";

export interface StoredImageSource extends StoredFile {
  /** The owning record's state. While it is "pending", the server is not asked for the file. */
  uploadState?: "pending" | "uploaded";
}

/**
 * Returns undefined while the image loads, and null while it is unavailable. An unavailable image
 * is requested again after each synchronization.
 */
export function useStoredImageUri({
  scopeId,
  fileRef,
  variant,
  uploadState,
}: StoredImageSource): string | null | undefined {
  const dispatch = useAppDispatch();
  const imageKey = `${fileRef}/${variant}`;
  const [result, setResult] = useState<{ imageKey: string; uri: string | null }>();
  const uri = result?.imageKey === imageKey ? result.uri : undefined;
  const isLoaded = Boolean(uri);
  const lastSyncedAt = useAppSelector((state) =>
    uri === null ? state.connection.lastSyncedAt : null,
  );

  useEffect(() => {
    if (isLoaded) {
      return undefined;
    }
    let isCurrent = true;
    const locateFile = uploadState === "pending" ? findLocalFile : loadFile;
    void dispatch(locateFile({ scopeId, fileRef, variant }))
      .catch(() => null)
      .then((file) => isCurrent && setResult({ imageKey, uri: file?.uri ?? null }));
    return () => {
      isCurrent = false;
    };
  }, [dispatch, scopeId, fileRef, variant, imageKey, uploadState, isLoaded, lastSyncedAt]);

  return uri;
}
