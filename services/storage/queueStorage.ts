/** Stores the write queue and the upload queue, each entry under its own key. */
import type { JsonStorage } from "./jsonStorage";
import { getUploadsPrefix, getWritesPrefix } from "./keys";
import type { QueuedUpload, QueuedWrite } from "../../types/replication";
import { sortBy } from "../../utils/collections";

export interface StoredQueues {
  writes: QueuedWrite[];
  uploads: QueuedUpload[];
  nextSequence: number;
  /** Entries that could not be parsed. They stay on disk, and the Sync screen reports them. */
  unreadableCount: number;
}

export class QueueStorage {
  constructor(private readonly storage: JsonStorage) {}

  async loadQueues(memberId: string): Promise<StoredQueues> {
    const writesPrefix = getWritesPrefix(memberId);
    const writeKeys = await this.storage.listKeys(writesPrefix);
    const uploadKeys = await this.storage.listKeys(getUploadsPrefix(memberId));
    const writes = await this.readEntries<QueuedWrite>(writeKeys);
    const uploads = await this.readEntries<QueuedUpload>(uploadKeys);
    const sequences = writeKeys.map((key) => Number(key.slice(writesPrefix.length)));
    return {
      writes: sortBy(writes, (write) => write.sequence),
      uploads: sortBy(uploads, (upload) => upload.queuedAt),
      nextSequence: Math.max(0, ...sequences) + 1,
      unreadableCount: writeKeys.length + uploadKeys.length - writes.length - uploads.length,
    };
  }

  /** The key is the sequence, so a corrected write atomically replaces the rejected one. */
  saveWrite(memberId: string, write: QueuedWrite): Promise<void> {
    return this.storage.writeValue(`${getWritesPrefix(memberId)}${write.sequence}`, write);
  }

  removeWrite(memberId: string, write: QueuedWrite): Promise<void> {
    return this.storage.removeValue(`${getWritesPrefix(memberId)}${write.sequence}`);
  }

  saveUpload(memberId: string, upload: QueuedUpload): Promise<void> {
    return this.storage.writeValue(getUploadsPrefix(memberId) + upload.fileRef, upload);
  }

  removeUpload(memberId: string, fileRef: string): Promise<void> {
    return this.storage.removeValue(getUploadsPrefix(memberId) + fileRef);
  }

  private async readEntries<Entry>(keys: string[]): Promise<Entry[]> {
    const entries = await Promise.all(
      keys.map((key) => this.storage.readValue<Entry>(key).catch(() => null)),
    );
    return entries.filter((entry) => entry !== null);
  }
}
