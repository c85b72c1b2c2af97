import { type StoredFileSource, useStoredFile } from "./useStoredFile";

/** Returns undefined while the image loads, and null while it is unavailable. */
export function useStoredImageUri(source: StoredFileSource): string | null | undefined {
  const { file } = useStoredFile(source);
  return file && file.uri;
}
