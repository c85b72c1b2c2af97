/** Deletes photos and documents together with their files on the phone. */
import { buildPhotoDeleteWrite } from "../../domain/photos";
import type { Photo, ProjectDocument } from "../../types/records";
import type { QueuedUpload } from "../../types/replication";
import { selectFilePath, selectIsFileInUse, type StoredFile } from "../selectors/fileSelectors";
import { selectProjectRecords } from "../selectors/recordSelectors";
import type { AppThunk } from "../types";
import { discardUpload } from "./uploadThunks";
import { deleteRecord, enqueueWrite } from "./writeThunks";

/** Deletes both variants from the phone, unless the file still has to be uploaded. */
export function deleteCachedFile(file: StoredFile): AppThunk {
  return async (_dispatch, getState, { device }) => {
    if (!(file.fileRef in getState().fileQueue.uploads)) {
      for (const variant of ["thumbnail", "full"] as const) {
        await device.fileStorage.deletePath(selectFilePath(getState(), { ...file, variant }));
      }
    }
  };
}

/** Removes a file from the upload queue and the phone, unless it is still in use. */
export function releaseFile(file: StoredFile): AppThunk {
  return async (dispatch, getState) => {
    if (!selectIsFileInUse(getState(), file)) {
      await dispatch(discardUpload(file.fileRef));
      await dispatch(deleteCachedFile(file));
    }
  };
}

export function deletePhoto(photo: Photo): AppThunk {
  return async (dispatch, getState) => {
    const surveyEntries = selectProjectRecords(getState(), "surveyEntries", photo.projectId);
    await dispatch(enqueueWrite(buildPhotoDeleteWrite(photo, surveyEntries)));
    await dispatch(releaseFile({ scopeId: photo.projectId, fileRef: photo.fileRef }));
  };
}

export function deleteDocument(document: ProjectDocument): AppThunk {
  return async (dispatch) => {
    await dispatch(deleteRecord("documents", document));
    await dispatch(releaseFile({ scopeId: document.projectId, fileRef: document.fileRef }));
  };
}

/** Gives up a file, and deletes the photo or document that would otherwise wait for it for ever. */
export function discardFailedUpload({ scopeId, fileRef }: QueuedUpload): AppThunk {
  return async (dispatch, getState) => {
    const isOwner = (record: { fileRef: string }): boolean => record.fileRef === fileRef;
    const photo = selectProjectRecords(getState(), "photos", scopeId).find(isOwner);
    const document = selectProjectRecords(getState(), "documents", scopeId).find(isOwner);
    if (photo) {
      await dispatch(deletePhoto(photo));
    }
    if (document) {
      await dispatch(deleteDocument(document));
    }
    await dispatch(discardUpload(fileRef));
  };
}
