/** Keeps files in IndexedDB, so that they survive a reload as they survive a restart on a phone. */
import { delMany, entries, get, keys, set } from "idb-keyval";

import type { FileStorage } from "../../types/device";

async function writeBlob(path: string, blob: Blob): Promise<number> {
  await set(path, new File([await blob.arrayBuffer()], "file", { type: blob.type }));
  return blob.size;
}

export async function readBlob(path: string): Promise<Blob> {
  const file = await get<File>(path);
  if (!file) {
    throw new Error(`no file at path=${path}`);
  }
  return file;
}

export const fileStorage: FileStorage = {
  importFile: async (sourceUri, path) => writeBlob(path, await (await fetch(sourceUri)).blob()),

  async writeText(path, text) {
    await writeBlob(path, new Blob([text]));
  },

  async readBase64(path) {
    const bytes = new Uint8Array(await (await readBlob(path)).arrayBuffer());
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""));
  },

  async findUri(path) {
    const file = await get<File>(path);
    return file ? URL.createObjectURL(file) : null;
  },

  async listFiles(directoryPath) {
    return (await entries<string, File>())
      .filter(([path]) => path.startsWith(`${directoryPath}/`))
      .map(([path, file]) => ({ path, sizeBytes: file.size, modifiedAtMs: file.lastModified }));
  },

  async deletePath(path) {
    const paths = await keys<string>();
    await delMany(paths.filter((other) => other === path || other.startsWith(`${path}/`)));
  },

  // Temporary files are object URLs here, which end with the page.
  deleteTemporaryFiles: () => Promise.resolve(),

  async uploadFile({ path, url, headers, signal, mime, fields, onProgress }) {
    const form = new FormData();
    Object.entries(fields).forEach(([name, value]) => form.append(name, value));
    form.append("file", new Blob([await readBlob(path)], { type: mime }));

    // Unlike fetch, XMLHttpRequest reports the progress of an upload.
    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open("POST", url);
      Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
      request.upload.onprogress = (event): void => onProgress(event.loaded);
      request.onload = (): void => resolve({ status: request.status, body: request.responseText });
      request.onloadend = (): void => reject(new Error("upload got no response"));
      signal.addEventListener("abort", () => request.abort());
      request.send(form);
    });
  },

  async downloadFile({ path, url, headers, signal }) {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) {
      throw new Error(`download failed with status=${response.status}`);
    }
    await writeBlob(path, await response.blob());
  },
};
