/** Decides which files the phone fetches ahead, and which it evicts. */
import type { LocalFile } from "../types/device";
import type { Photo, ProjectDocument, Sketch } from "../types/records";
import { sortBy, sumBy } from "../utils/collections";

const MEGABYTE = 1024 * 1024;
export const MAX_CACHE_BYTES = 500 * MEGABYTE;
/** Below the cache's limit, so that a prefetched file is never evicted and then fetched again. */
const MAX_PREFETCH_BYTES = 300 * MEGABYTE;
/** Estimates, because only a document's record states the size of its file. */
const THUMBNAIL_BYTES = 80 * 1024;
const SKETCH_IMAGE_BYTES = MEGABYTE;

/** A file that a record owns, in the variant that is needed offline. */
export interface RecordFile {
  scopeId: string;
  fileRef: string;
  variant: "thumbnail" | "full";
  sizeBytes: number;
  isPrefetchable: boolean;
}

interface FileOwners {
  photos: readonly Photo[];
  sketches: readonly Sketch[];
  documents: readonly ProjectDocument[];
}

export function listProjectFiles(owners: FileOwners, isProjectOpen: boolean): RecordFile[] {
  function describeFile(
    owner: Photo | Sketch | ProjectDocument,
    file: Pick<RecordFile, "fileRef" | "variant" | "sizeBytes">,
  ): RecordFile {
    const isPrefetchable = isProjectOpen && owner.uploadState === "uploaded";
    return { ...file, scopeId: owner.projectId, isPrefetchable };
  }

  const thumbnails = owners.photos.map((photo) =>
    describeFile(photo, {
      fileRef: photo.fileRef,
      variant: "thumbnail",
      sizeBytes: THUMBNAIL_BYTES,
    }),
  );
  const sketchImages = owners.sketches.flatMap((sketch) =>
    [sketch.pngRef, sketch.baseFileRef]
      .filter((fileRef) => fileRef !== null)
      .map((fileRef) =>
        describeFile(sketch, { fileRef, variant: "full", sizeBytes: SKETCH_IMAGE_BYTES }),
      ),
  );
  const documentFiles = owners.documents.map((owner) =>
    describeFile(owner, { fileRef: owner.fileRef, variant: "full", sizeBytes: owner.sizeBytes }),
  );
  return [...thumbnails, ...sketchImages, ...documentFiles];
}

/** Returns the prefetchable files that fit the limit, preferring those that come first. */
export function listPrefetchFiles(files: readonly RecordFile[]): RecordFile[] {
  const selectedFiles: RecordFile[] = [];
  let totalBytes = 0;
  for (const file of files) {
    if (file.isPrefetchable && totalBytes + file.sizeBytes <= MAX_PREFETCH_BYTES) {
      selectedFiles.push(file);
      totalBytes += file.sizeBytes;
    }
  }
  return selectedFiles;
}

/** Returns the oldest unprotected files whose removal brings the cache within its limit. */
export function listEvictedFiles(
  files: readonly LocalFile[],
  protectedPaths: ReadonlySet<string>,
): LocalFile[] {
  const evictedFiles: LocalFile[] = [];
  let totalBytes = sumBy(files, (file) => file.sizeBytes);
  for (const file of sortBy(files, ({ modifiedAtMs }) => modifiedAtMs)) {
    if (totalBytes > MAX_CACHE_BYTES && !protectedPaths.has(file.path)) {
      evictedFiles.push(file);
      totalBytes -= file.sizeBytes;
    }
  }
  return evictedFiles;
}
