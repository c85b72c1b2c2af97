/** The upload queue. It is separate from the write queue, so a file never delays a record. */
import { v4 as createUuid } from "uuid";

import { MAX_UPLOAD_BYTES } from "../../constants/limits";
import type { WriteFile } from "../../domain/replication/writeFiles";
import { ApiError, ConnectionError, createRefusal, StorageError } from "../../services/apiErrors";
import { checkServerFile, uploadLocalFile } from "../../services/fileTransferService";
import { isRefusal } from "../../services/replicationService";
import { getFilePath, getScopeDirectory } from "../../services/storage/keys";
import type { Schemas } from "../../types/records";
import type { QueuedUpload } from "../../types/replication";
import {
  importEnded,
  importStarted,
  uploadPostponed,
  uploadProgressed,
  uploadRemoved,
  uploadSaved,
} from "../fileQueueSlice";
import { selectUploads } from "../selectors/queueSelectors";
import { selectMemberId } from "../selectors/sessionSelectors";
import type { AppThunk, RootState } from "../types";
import { requestTask } from "./taskThunks";

const MAX_UPLOAD_ATTEMPT_COUNT = 5;

export interface UploadSource extends Pick<QueuedUpload, "scopeId" | "name" | "mime"> {
  /** A temporary file from the camera, a picker or a renderer. */
  uri: string;
}

function saveUpload(upload: QueuedUpload): AppThunk {
  return async (dispatch, getState, { queueStorage }) => {
    await queueStorage.saveUpload(selectMemberId(getState()), upload);
    dispatch(uploadSaved(upload));
  };
}

function dequeueUpload(fileRef: string): AppThunk {
  return async (dispatch, getState, { queueStorage }) => {
    await queueStorage.removeUpload(selectMemberId(getState()), fileRef);
    dispatch(uploadRemoved(fileRef));
  };
}

function transferUpload(upload: QueuedUpload): AppThunk {
  return async (dispatch, getState, services) => {
    const { fileRef, name, mime } = upload;
    const path = getFilePath(selectMemberId(getState()), upload);
    // The native upload fails alike for a missing file and a missing connection.
    if ((await services.device.fileStorage.findUri(path)) === null) {
      throw createRefusal("file_corrupt");
    }
    try {
      const body = await uploadLocalFile<Partial<Schemas["UploadedFile"]>>(services, "/files", {
        path,
        mime,
        fields: { fileRef, name },
        onProgress: (sentBytes) => dispatch(uploadProgressed({ fileRef, sentBytes })),
      });
      // A captive portal can answer with JSON too, and the file would leave the queue unsent.
      if (body.fileRef !== fileRef) {
        throw new ConnectionError(`response to the upload does not name fileRef=${fileRef}`);
      }
    } finally {
      dispatch(uploadProgressed(null));
    }
  };
}

/** Resolves when the upload has left the queue or has failed. Rejects when it should be retried. */
function sendUpload(upload: QueuedUpload): AppThunk {
  return async (dispatch, getState) => {
    try {
      await dispatch(transferUpload(upload));
      await dispatch(dequeueUpload(upload.fileRef));
    } catch (error) {
      if (!(upload.fileRef in getState().fileQueue.uploads)) {
        return;
      }
      if (!(error instanceof ApiError)) {
        // A large file that a weak connection keeps dropping must not hold up the small ones.
        dispatch(uploadPostponed(upload.fileRef));
        throw error;
      }
      const attemptCount = upload.attemptCount + 1;
      const hasFailed = isRefusal(error) || attemptCount >= MAX_UPLOAD_ATTEMPT_COUNT;
      await dispatch(saveUpload({ ...upload, attemptCount, error: hasFailed ? error.body : null }));
      if (!hasFailed) {
        throw error;
      }
    }
  };
}

function selectNextUpload(state: RootState): QueuedUpload | undefined {
  return selectUploads(state).find((upload) => upload.error === null);
}

export function requestUploads(): AppThunk<Promise<boolean>> {
  return requestTask("upload", async (dispatch, getState) => {
    let upload = selectNextUpload(getState());
    while (upload) {
      await dispatch(sendUpload(upload));
      upload = selectNextUpload(getState());
    }
  });
}

function queueLocalFile(file: WriteFile, sizeBytes: number): AppThunk<Promise<QueuedUpload>> {
  return async (dispatch) => {
    const queuedAt = new Date().toISOString();
    const upload = { ...file, sizeBytes, queuedAt, attemptCount: 0, error: null };
    await dispatch(saveUpload(upload));
    void dispatch(requestUploads());
    return upload;
  };
}

/**
 * Copies a file into the app's storage and queues it. Put the returned `fileRef` into the record
 * that owns the file. Rejects for an empty or oversized file, and when the disk is full.
 */
export function enqueueUpload({ uri, ...source }: UploadSource): AppThunk<Promise<QueuedUpload>> {
  return async (dispatch, getState, { device: { fileStorage } }) => {
    const file = { ...source, fileRef: createUuid() };
    const path = getFilePath(selectMemberId(getState()), file);
    dispatch(importStarted(path));
    try {
      const sizeBytes = await fileStorage.importFile(uri, path).catch((cause: unknown) => {
        throw new StorageError("copying the file failed", { cause });
      });
      if (sizeBytes === 0) {
        throw createRefusal("file_empty");
      }
      if (sizeBytes > MAX_UPLOAD_BYTES) {
        throw createRefusal("payload_too_large", { limitMb: String(MAX_UPLOAD_BYTES / 1024 ** 2) });
      }
      return await dispatch(queueLocalFile(file, sizeBytes));
    } catch (error) {
      await fileStorage.deletePath(path);
      throw error;
    } finally {
      dispatch(importEnded(path));
    }
  };
}

/** Queues a file and the write of its record. If the write fails, the file is withdrawn. */
export function enqueueUploadWithRecord(
  source: UploadSource,
  writeRecord: (upload: QueuedUpload) => AppThunk,
): AppThunk {
  return async (dispatch) => {
    const upload = await dispatch(enqueueUpload(source));
    try {
      await dispatch(writeRecord(upload));
    } catch (error) {
      await dispatch(discardUpload(upload.fileRef));
      throw error;
    }
  };
}

/** Queues the phone's copy of a file again if the server may have deleted it as unowned. */
export function requeueMissingFile(file: WriteFile): AppThunk {
  return async (dispatch, getState, { api, device: { fileStorage } }) => {
    if (
      file.fileRef in getState().fileQueue.uploads ||
      (await checkServerFile(api, file.fileRef))
    ) {
      return;
    }
    const memberId = selectMemberId(getState());
    const localFiles = await fileStorage.listFiles(getScopeDirectory(memberId, file.scopeId));
    const localFile = localFiles.find(({ path }) => path === getFilePath(memberId, file));
    if (localFile) {
      await dispatch(queueLocalFile(file, localFile.sizeBytes));
    }
  };
}

export function retryUpload(fileRef: string): AppThunk {
  return async (dispatch, getState) => {
    const upload = getState().fileQueue.uploads[fileRef];
    if (upload?.error) {
      await dispatch(saveUpload({ ...upload, attemptCount: 0, error: null }));
      void dispatch(requestUploads());
    }
  };
}

/** Removes a queued file from the queue and from the phone. Does nothing for any other file. */
export function discardUpload(fileRef: string): AppThunk {
  return async (dispatch, getState, { device }) => {
    const upload = getState().fileQueue.uploads[fileRef];
    if (upload) {
      await dispatch(dequeueUpload(fileRef));
      await device.fileStorage.deletePath(getFilePath(selectMemberId(getState()), upload));
    }
  };
}
