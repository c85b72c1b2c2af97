import { buildSharedFileName, JPEG_MIME, PNG_MIME } from "../../domain/files";
import { buildCreateWrite, buildUpdateWrite } from "../../domain/replication/changes";
import type { Sketch } from "../../types/records";
import type { WriteDraft } from "../../types/replication";
import { pickChangedFields } from "../../utils/collections";
import type { AppThunk } from "../types";
import { releaseFile } from "./fileDeletionThunks";
import { shareStoredFile } from "./shareThunks";
import { enqueueUpload } from "./uploadThunks";
import { deleteRecord } from "./writeThunks";

interface EditedSketch extends Omit<Sketch, "revision" | "pngRef" | "uploadState" | "updatedAt"> {
  /** A temporary file. */
  pngUri: string;
  /** A temporary file from the photo library, which becomes the base file. */
  importedPhotoUri: string | undefined;
}

/** The part of a record editor that saving needs. */
interface SketchTarget {
  savedRecord: Sketch | undefined;
  initialRecord: Sketch | undefined;
  saveWrite(write: WriteDraft): Promise<void>;
}

function releaseFiles(scopeId: string, fileRefs: readonly (string | null | undefined)[]): AppThunk {
  return async (dispatch) => {
    for (const fileRef of fileRefs) {
      if (fileRef) {
        await dispatch(releaseFile({ scopeId, fileRef }));
      }
    }
  };
}

/** A stored file never changes, so each save queues a new PNG and releases the previous one. */
export function saveSketch(
  { id, projectId, pngUri, importedPhotoUri, ...editedFields }: EditedSketch,
  { savedRecord, initialRecord, saveWrite }: SketchTarget,
): AppThunk {
  return async (dispatch) => {
    const queuedRefs: string[] = [];

    async function enqueueImage(uri: string, mime: string): Promise<string> {
      const name = buildSharedFileName(editedFields.name, mime);
      const { fileRef } = await dispatch(enqueueUpload({ scopeId: projectId, uri, name, mime }));
      queuedRefs.push(fileRef);
      return fileRef;
    }

    try {
      const { vectorJson, ...details } = editedFields;
      if (importedPhotoUri) {
        details.baseFileRef = await enqueueImage(importedPhotoUri, JPEG_MIME);
      }
      const pngRef = await enqueueImage(pngUri, PNG_MIME);
      const drawing = { vectorJson, pngRef, updatedAt: new Date().toISOString() };
      const derivedFields = { uploadState: "pending" } as const;
      if (savedRecord) {
        // If the server holds another drawing than the one that was edited, it keeps that as a copy.
        const previousPngRef = initialRecord?.pngRef;
        const changedFields = {
          ...pickChangedFields(savedRecord, details),
          ...drawing,
          previousPngRef,
        };
        await saveWrite(buildUpdateWrite("sketches", savedRecord, changedFields, derivedFields));
      } else {
        const sketch = { id, projectId, ...details, ...drawing, ...derivedFields };
        await saveWrite(buildCreateWrite("sketches", sketch));
      }
    } catch (error) {
      await dispatch(releaseFiles(projectId, queuedRefs));
      throw error;
    }
    await dispatch(releaseFiles(projectId, [savedRecord?.pngRef, initialRecord?.pngRef]));
  };
}

export function deleteSketch(sketch: Sketch): AppThunk {
  return async (dispatch) => {
    await dispatch(deleteRecord("sketches", sketch));
    await dispatch(releaseFiles(sketch.projectId, [sketch.pngRef, sketch.baseFileRef]));
  };
}

export function shareSketch({ projectId, pngRef, name }: Sketch): AppThunk {
  return shareStoredFile({ scopeId: projectId, fileRef: pngRef, name, mime: PNG_MIME });
}
