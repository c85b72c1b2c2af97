import { Directory, File, Paths, UploadType } from "expo-file-system";
import { v4 as createUuid } from "uuid";

import type { FileStorage, LocalFile } from "../../types/device";
import { StorageError } from "../apiErrors";

/** A failed download reports no cause. With less free space than this, it is the full disk. */
const MIN_FREE_BYTES = 20 * 1024 * 1024;

export const SHARING_DIRECTORY_NAME = "shared";
/** The cache also holds files that are in use, such as fonts, so it cannot simply be emptied. */
const TEMPORARY_DIRECTORY_NAMES = [
  "Camera",
  "DocumentPicker",
  "ImageManipulator",
  "ImagePicker",
  "Print",
  SHARING_DIRECTORY_NAME,
];

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function prepareFile(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function listFilesRecursively(directoryPath: string): LocalFile[] {
  const directory = new Directory(Paths.document, directoryPath);
  return (directory.exists ? directory.list() : []).flatMap((entry) => {
    const path = `${directoryPath}/${entry.name}`;
    return entry instanceof File
      ? [{ path, sizeBytes: entry.size, modifiedAtMs: entry.lastModified ?? 0 }]
      : listFilesRecursively(path);
  });
}

export const fileStorage: FileStorage = {
  async importFile(sourceUri, path) {
    const file = prepareFile(path);
    await new File(sourceUri).copy(file, { overwrite: true });
    return file.size;
  },

  async writeText(path, text) {
    prepareFile(path).write(text);
  },

  readBase64: (path) => getFile(path).base64(),

  async findUri(path) {
    const file = getFile(path);
    return file.exists ? file.uri : null;
  },

  listFiles: async (directoryPath) => listFilesRecursively(directoryPath),

  async deletePath(path) {
    [getFile(path), new Directory(Paths.document, path)].find((entry) => entry.exists)?.delete();
  },

  async deleteTemporaryFiles() {
    TEMPORARY_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name))
      .filter((directory) => directory.exists)
      .forEach((directory) => directory.delete());
  },

  uploadFile: ({ path, url, headers, signal, mime, fields, onProgress }) =>
    getFile(path).upload(url, {
      uploadType: UploadType.MULTIPART,
      // A background session would wait for a connection instead of failing, and block the queue.
      sessionType: "foreground",
      fieldName: "file",
      mimeType: mime,
      parameters: fields,
      headers,
      signal,
      onProgress: ({ bytesSent }) => onProgress(bytesSent),
    }),

  async downloadFile({ path, url, headers, signal }) {
    // Android streams into the destination, so an interrupted download leaves a partial file.
    const temporaryFile = new File(Paths.cache, createUuid());
    try {
      await File.downloadFileAsync(url, temporaryFile, { headers, signal });
    } catch (cause) {
      const isDiskFull = Paths.availableDiskSpace < MIN_FREE_BYTES;
      if (temporaryFile.exists) {
        temporaryFile.delete();
      }
      throw isDiskFull ? new StorageError("no space for the download", { cause }) : cause;
    }
    await temporaryFile.move(prepareFile(path), { overwrite: true });
  },
};
