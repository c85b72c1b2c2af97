import { v4 as createUuid } from "uuid";

import { StorageError } from "../apiErrors";

/** Android cannot read back a value above about 2 MB. A character takes up to 3 bytes. */
const MAX_VALUE_LENGTH = 300_000;
const PART_SEPARATOR = "#";
/** No JSON text starts with this, so it marks a value that lists the keys of its parts. */
const PARTS_MARKER = "parts:";

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

function splitText(text: string): string[] {
  const parts: string[] = [];
  let start = 0;
  while (start < text.length) {
    let end = start + MAX_VALUE_LENGTH;
    // Half of a surrogate pair would not survive the native store's UTF-8 encoding.
    if (/[\ud800-\udbff]/.test(text.charAt(end - 1))) {
      end -= 1;
    }
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

function listPartKeys(storedText: string | null): string[] {
  return storedText?.startsWith(PARTS_MARKER)
    ? storedText.slice(PARTS_MARKER.length).split("\n")
    : [];
}

/** Stores JSON values of any size. A write takes effect completely or not at all. */
export class JsonStorage {
  constructor(private readonly store: KeyValueStore) {}

  async listKeys(prefix: string): Promise<string[]> {
    const keys = await this.store.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix) && !key.includes(PART_SEPARATOR));
  }

  /** Returns each `segment` for which a key starts with `<prefix><segment>/`. */
  async listSegments(prefix: string): Promise<string[]> {
    const keys = await this.listKeys(prefix);
    const segments = keys.map((key) => key.slice(prefix.length, key.indexOf("/", prefix.length)));
    return [...new Set(segments)];
  }

  /** Returns null for a missing key, and rejects when the stored value is corrupt. */
  async readValue<Value>(key: string): Promise<Value | null> {
    const storedText = await this.store.getItem(key);
    const parts = await Promise.all(
      listPartKeys(storedText).map((partKey) => this.store.getItem(partKey)),
    );
    if (parts.includes(null)) {
      throw new StorageError("a part of the value is missing");
    }
    return JSON.parse(parts.length > 0 ? parts.join("") : (storedText ?? "null")) as Value | null;
  }

  writeValue(key: string, value: unknown): Promise<void> {
    return this.writeJson(key, JSON.stringify(value));
  }

  async writeJson(key: string, json: string): Promise<void> {
    try {
      const previousPartKeys = listPartKeys(await this.store.getItem(key));
      const storedText = json.length > MAX_VALUE_LENGTH ? await this.writeParts(key, json) : json;
      await this.store.setItem(key, storedText);
      await this.removeKeys(previousPartKeys);
    } catch (cause) {
      throw new StorageError(`writing a value of length=${json.length} failed`, { cause });
    }
  }

  async removeValue(key: string): Promise<void> {
    await this.removeKeys([key, ...listPartKeys(await this.store.getItem(key))]);
  }

  async removePrefix(prefix: string): Promise<void> {
    const keys = await this.store.getAllKeys();
    await this.removeKeys(keys.filter((key) => key.startsWith(prefix)));
  }

  private async writeParts(key: string, json: string): Promise<string> {
    const partKeys: string[] = [];
    for (const part of splitText(json)) {
      const partKey = key + PART_SEPARATOR + createUuid();
      await this.store.setItem(partKey, part);
      partKeys.push(partKey);
    }
    return PARTS_MARKER + partKeys.join("\n");
  }

  private async removeKeys(keys: readonly string[]): Promise<void> {
    if (keys.length > 0) {
      await this.store.multiRemove(keys);
    }
  }
}
