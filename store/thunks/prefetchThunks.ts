/** Keeps the files of open projects on the phone, within a size limit. */
import { listEvictedFiles, listPrefetchFiles, type RecordFile } from "../../domain/fileCache";
import { StorageError } from "../../services/apiErrors";
import { getMemberDirectory, getResponseCachePrefix } from "../../services/storage/keys";
import type { LocalFile } from "../../types/device";
import { processConcurrently } from "../../utils/concurrency";
import { selectIsOnline } from "../connectionSlice";
import { selectFilePath, selectRecordFiles, type StoredFile } from "../selectors/fileSelectors";
import { selectMemberId } from "../selectors/sessionSelectors";
import type { AppThunk } from "../types";
import { deleteCachedFile } from "./fileDeletionThunks";
import { loadFile } from "./fileThunks";
import { listUnsentFilePaths } from "./scopeThunks";
import { requestTask } from "./taskThunks";

const MAX_CONCURRENT_DOWNLOADS = 2;

function listLocalFiles(): AppThunk<Promise<LocalFile[]>> {
  return (_dispatch, getState, { device }) =>
    device.fileStorage.listFiles(getMemberDirectory(selectMemberId(getState())));
}

/**
 * Deletes the files that records owned in the previous run and own no longer. Other unowned files
 * stay, because chat photos have no record in the replica.
 */
function deleteFilesOfDeletedRecords(files: readonly RecordFile[]): AppThunk {
  return async (dispatch, getState, { jsonStorage }) => {
    const key = `${getResponseCachePrefix(selectMemberId(getState()))}recordFiles`;
    const previousFiles = await jsonStorage.readValue<StoredFile[]>(key).catch(() => null);
    const ownedRefs = new Set(files.map((file) => file.fileRef));
    const unsentPaths = await dispatch(listUnsentFilePaths());
    for (const file of previousFiles ?? []) {
      if (!ownedRefs.has(file.fileRef) && !unsentPaths.has(selectFilePath(getState(), file))) {
        await dispatch(deleteCachedFile(file));
      }
    }
    await jsonStorage.writeValue(
      key,
      files.map(({ scopeId, fileRef }) => ({ scopeId, fileRef })),
    );
  };
}

function prefetchFile(file: RecordFile): AppThunk {
  return async (dispatch, getState) => {
    try {
      await dispatch(loadFile(file));
    } catch (error) {
      // A file that the server does not deliver must not hold up the others.
      if (error instanceof StorageError || !selectIsOnline(getState())) {
        throw error;
      }
    }
  };
}

function evictOldestFiles(prefetchedFiles: readonly RecordFile[]): AppThunk {
  return async (dispatch, getState, { device }) => {
    const localFiles = await dispatch(listLocalFiles());
    const unsentPaths = await dispatch(listUnsentFilePaths());
    const prefetchedPaths = prefetchedFiles.map((file) => selectFilePath(getState(), file));
    const protectedPaths = new Set([...prefetchedPaths, ...unsentPaths]);
    for (const { path } of listEvictedFiles(localFiles, protectedPaths)) {
      await device.fileStorage.deletePath(path);
    }
  };
}

export function requestPrefetch(): AppThunk<Promise<boolean>> {
  return requestTask("prefetch", async (dispatch, getState) => {
    const files = selectRecordFiles(getState());
    const prefetchFiles = listPrefetchFiles(files);
    await dispatch(deleteFilesOfDeletedRecords(files));
    try {
      await processConcurrently(prefetchFiles, MAX_CONCURRENT_DOWNLOADS, (file) =>
        dispatch(prefetchFile(file)),
      );
    } finally {
      await dispatch(evictOldestFiles(prefetchFiles));
    }
  });
}
