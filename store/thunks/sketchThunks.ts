import { buildSharedFileName, JPEG_MIME } from "../../domain/files";
import { buildCreateWrite, buildUpdateWrite } from "../../domain/replication/changes";
import { isNotAccepted } from "../../domain/replication/writeQueue";
import type { Sketch } from "../../types/records";
import type { WriteDraft } from "../../types/replication";
import { pickChangedFields } from "../../utils/collections";
import { filterReferencedUploads, selectUploads, selectWrites } from "../selectors/queueSelectors";
import { selectProjectRecords } from "../selectors/recordSelectors";
import type { AppThunk } from "../types";
import { loadFile } from "./fileThunks";
import { shareLocalFile } from "./shareThunks";
import { discardUpload, enqueueUpload } from "./uploadThunks";
import { deleteRecord } from "./writeThunks";

const PNG_MIME = "image/png";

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

/** Removes those of `fileRefs` that are still queued, unless a record or rejected input uses them. */
function discardUnusedUploads(
  projectId: string,
  fileRefs: readonly (string | null | undefined)[],
): AppThunk {
  return async (dispatch, getState) => {
    const state = getState();
    const keptWrites = selectWrites(state).filter(isNotAccepted);
    const usedRefs = new Set([
      ...filterReferencedUploads(selectUploads(state), keptWrites).map(({ fileRef }) => fileRef),
      ...selectProjectRecords(state, "photos", projectId).map(({ fileRef }) => fileRef),
      ...selectProjectRecords(state, "sketches", projectId).flatMap((sketch) => [
        sketch.baseFileRef,
        sketch.pngRef,
      ]),
    ]);
    for (const fileRef of fileRefs) {
      if (fileRef && !usedRefs.has(fileRef)) {
        await dispatch(discardUpload(fileRef));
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
    const affectedRefs = [savedRecord?.pngRef, initialRecord?.pngRef];

    async function enqueueImage(uri: string, mime: string): Promise<string> {
      const name = buildSharedFileName(editedFields.name, mime);
      const { fileRef } = await dispatch(enqueueUpload({ scopeId: projectId, uri, name, mime }));
      affectedRefs.push(fileRef);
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
        const changedFields = { ...pickChangedFields(savedRecord, details), ...drawing };
        await saveWrite(buildUpdateWrite("sketches", savedRecord, changedFields, derivedFields));
      } else {
        const sketch = { id, projectId, ...details, ...drawing, ...derivedFields };
        await saveWrite(buildCreateWrite("sketches", sketch));
      }
    } finally {
      // These are the previous files after a success, and the new ones after a failure.
      await dispatch(discardUnusedUploads(projectId, affectedRefs));
    }
  };
}

export function deleteSketch(sketch: Sketch): AppThunk {
  return async (dispatch) => {
    await dispatch(deleteRecord("sketches", sketch));
    await dispatch(discardUnusedUploads(sketch.projectId, [sketch.pngRef, sketch.baseFileRef]));
  };
}

export function shareSketch({ projectId, pngRef, name }: Sketch): AppThunk {
  return async (dispatch) => {
    const { path } = await dispatch(loadFile({ scopeId: projectId, fileRef: pngRef }));
    const fileName = buildSharedFileName(name, PNG_MIME);
    await dispatch(shareLocalFile({ path, name: fileName, mime: PNG_MIME }));
  };
}
