import type { KeyValueStore } from "../../services/storage/jsonStorage";

/** Android's limit for reading one value back. */
const MAX_READABLE_BYTES = 2 * 1024 * 1024;

export class FakeKeyValueStore implements KeyValueStore {
  readonly values = new Map<string, string>();
  /** Writes fail, as on a full disk, once this many more have succeeded. */
  remainingWriteCount = Infinity;

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async getItem(key: string) {
    const value = this.values.get(key) ?? null;
    if (value !== null && Buffer.byteLength(value) > MAX_READABLE_BYTES) {
      throw new Error("Row too big to fit into CursorWindow");
    }
    return value;
  }

  async setItem(key: string, value: string) {
    if (this.remainingWriteCount <= 0) {
      throw new Error("database or disk is full");
    }
    this.remainingWriteCount -= 1;
    // Native stores encode as UTF-8, which replaces an unpaired surrogate.
    this.values.set(key, Buffer.from(value).toString());
  }

  async multiRemove(keys: readonly string[]) {
    keys.forEach((key) => this.values.delete(key));
  }
}
