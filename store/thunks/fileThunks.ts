/** Reads stored files: from the phone if they are there, otherwise from the server. */
import { buildImageDataUri } from "../../domain/files";
import { ConnectionError, StorageError } from "../../services/apiErrors";
import { downloadToLocalFile } from "../../services/fileTransferService";
import { createThumbnailBase64 } from "../../services/imagePreparation";
import { selectFilePath, type StoredFile } from "../selectors/fileSelectors";
import type { AppThunk } from "../types";

export interface LocatedFile {
  /** For `FileStorage` and for sharing. */
  path: string;
  /** For display. */
  uri: string;
}

/** By local path. Screens and the prefetch often ask for the same file at the same time. */
const runningDownloads = new Map<string, Promise<void>>();

/** Looks only on the phone. An original also serves as its own thumbnail. */
export function findLocalFile(file: StoredFile): AppThunk<Promise<LocatedFile | null>> {
  return async (_dispatch, getState, { device }) => {
    for (const variant of new Set([file.variant ?? "full", "full"] as const)) {
      const path = selectFilePath(getState(), { ...file, variant });
      const uri = await device.fileStorage.findUri(path);
      if (uri) {
        return { path, uri };
      }
    }
    return null;
  };
}

function downloadFile(file: StoredFile): AppThunk<Promise<LocatedFile>> {
  return async (dispatch, getState, services) => {
    if (!getState().connection.hasNetwork) {
      throw new ConnectionError(`fileRef=${file.fileRef} is not on the phone`);
    }
    const apiPath = `/files/${file.fileRef}${file.variant === "thumbnail" ? "/thumbnail" : ""}`;
    const path = selectFilePath(getState(), file);
    if (!runningDownloads.has(path)) {
      const download = downloadToLocalFile(services, apiPath, path).finally(() =>
        runningDownloads.delete(path),
      );
      runningDownloads.set(path, download);
    }
    await runningDownloads.get(path);

    const downloadedFile = await dispatch(findLocalFile(file));
    if (!downloadedFile) {
      throw new StorageError(`fileRef=${file.fileRef} is missing after its download`);
    }
    return downloadedFile;
  };
}

/** Rejects with a `ConnectionError` if the file is not on the phone and cannot be downloaded. */
export function loadFile(file: StoredFile): AppThunk<Promise<LocatedFile>> {
  return async (dispatch) => (await dispatch(findLocalFile(file))) ?? dispatch(downloadFile(file));
}

/** Returns an image as a data URI, because iOS prints no image from a local URL. */
export function loadImageDataUri(file: StoredFile): AppThunk<Promise<string>> {
  return async (dispatch, getState, { device }) => {
    const { path, uri } = await dispatch(loadFile(file));
    // Of a photo that was taken on this phone, there is only the much larger original.
    const isRequestedVariant = path === selectFilePath(getState(), file);
    const base64 = isRequestedVariant
      ? device.fileStorage.readBase64(path)
      : createThumbnailBase64(uri);
    return buildImageDataUri(await base64);
  };
}
