import { useEffect, useState } from "react";

import { useAppDispatch, useAppSelector } from "./useStore";
import type { StoredFile } from "../store/selectors/fileSelectors";
import { findLocalFile, loadFile, type LocatedFile } from "../store/thunks/fileThunks";

export interface StoredFileSource extends StoredFile {
  /** The owning record's state. While it is "pending", the server is not asked for the file. */
  uploadState?: "pending" | "uploaded";
}

interface LoadResult {
  /** Undefined while the file loads, and null while it is unavailable. */
  file?: LocatedFile | null;
  /** Not set for a file that merely has not been uploaded yet. */
  error?: unknown;
}

/** Loads a file. An unavailable one is requested again after each synchronization. */
export function useStoredFile({
  scopeId,
  fileRef,
  variant,
  uploadState,
}: StoredFileSource): LoadResult & { reload(): void } {
  const dispatch = useAppDispatch();
  const [reloadCount, setReloadCount] = useState(0);
  const requestKey = `${fileRef}/${variant}/${reloadCount}`;
  const [latestResult, setLatestResult] = useState<LoadResult & { requestKey?: string }>({});
  const { file, error }: LoadResult = latestResult.requestKey === requestKey ? latestResult : {};
  const isLoaded = Boolean(file);
  const lastSyncedAt = useAppSelector((state) => (isLoaded ? null : state.connection.lastSyncedAt));

  useEffect(() => {
    if (isLoaded) {
      return undefined;
    }
    let isCurrent = true;
    const locateFile = uploadState === "pending" ? findLocalFile : loadFile;
    void dispatch(locateFile({ scopeId, fileRef, variant }))
      .then((locatedFile): LoadResult => ({ file: locatedFile }))
      .catch((cause: unknown): LoadResult => ({ file: null, error: cause }))
      .then((result) => isCurrent && setLatestResult({ ...result, requestKey }));
    return () => {
      isCurrent = false;
    };
  }, [dispatch, scopeId, fileRef, variant, uploadState, requestKey, isLoaded, lastSyncedAt]);

  return { file, error, reload: () => setReloadCount((count) => count + 1) };
}
