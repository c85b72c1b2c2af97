/** The files that queued writes refer to. */
import type { CollectionName } from "../../types/records";
import type { QueuedUpload, QueuedWrite, RecordChange } from "../../types/replication";
import { buildSharedFileName, JPEG_MIME, OPAQUE_MIME, PNG_MIME } from "../files";

export type WriteFile = Pick<QueuedUpload, "scopeId" | "fileRef" | "name" | "mime">;

/** The fields that hold a file ref, each with the type of its file. */
const FILE_FIELDS: Partial<Record<CollectionName, Record<string, string>>> = {
  companies: { logoRef: PNG_MIME },
  documents: { fileRef: OPAQUE_MIME },
  photos: { fileRef: JPEG_MIME },
  sketches: { pngRef: PNG_MIME, baseFileRef: JPEG_MIME },
};

function listChangeFiles({ collection, scopeId, fields }: RecordChange): WriteFile[] {
  const values: Record<string, unknown> = { ...fields };
  const recordName = typeof values.name === "string" ? values.name : "";
  return Object.entries(FILE_FIELDS[collection] ?? {}).flatMap(([fieldName, mime]) => {
    const fileRef = values[fieldName];
    return typeof fileRef === "string"
      ? [{ scopeId, fileRef, name: buildSharedFileName(recordName, mime), mime }]
      : [];
  });
}

/** If someone deletes a sketch, its rejected update becomes a new one, which needs the photo. */
function listBaseFiles({ changes: [change], baseRecord }: QueuedWrite): WriteFile[] {
  return baseRecord && "baseFileRef" in baseRecord
    ? listChangeFiles({ ...change, fields: { baseFileRef: baseRecord.baseFileRef } })
    : [];
}

export function listWriteFiles(writes: readonly QueuedWrite[]): WriteFile[] {
  return writes.flatMap((write) => [
    ...write.changes.flatMap(listChangeFiles),
    ...listBaseFiles(write),
  ]);
}
