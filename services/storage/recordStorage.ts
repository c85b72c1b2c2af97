/**
 * Stores each scope's replica as immutable chunks and a manifest that lists them.
 *
 * A save writes only the chunks that changed, under new keys, and then the manifest with the
 * cursor. After a crash at any point, the manifest describes either the old or the new state.
 */
import { v4 as createUuid } from "uuid";

import type { JsonStorage } from "./jsonStorage";
import { getScopePrefix, getScopesPrefix } from "./keys";
import type { ReplicaUpdate } from "../../domain/replication/feed";
import type { CollectionName, RecordTable } from "../../types/records";
import type { ScopeReplica } from "../../types/replication";

const TARGET_CHUNK_LENGTH = 64_000;

interface ChunkEntry {
  name: string;
  collection: CollectionName;
}

interface Chunk extends ChunkEntry {
  recordIds: string[];
}

interface Manifest extends Omit<ScopeReplica, "tables"> {
  chunks: ChunkEntry[];
}

/** Serializes records into JSON objects, keyed by id, of about `TARGET_CHUNK_LENGTH` each. */
function packRecords(
  table: RecordTable,
  recordIds: Iterable<string>,
): { recordIds: string[]; json: string }[] {
  const batches: { recordIds: string[]; properties: string[]; length: number }[] = [];
  for (const id of [...recordIds].filter((recordId) => recordId in table)) {
    const property = `${JSON.stringify(id)}:${JSON.stringify(table[id])}`;
    let batch = batches.at(-1);
    if (!batch || batch.length + property.length > TARGET_CHUNK_LENGTH) {
      batch = { recordIds: [], properties: [], length: 0 };
      batches.push(batch);
    }
    batch.recordIds.push(id);
    batch.properties.push(property);
    batch.length += property.length;
  }
  return batches.map((batch) => ({
    recordIds: batch.recordIds,
    json: `{${batch.properties.join(",")}}`,
  }));
}

export class RecordStorage {
  private readonly chunksByScopePrefix = new Map<string, Chunk[]>();

  constructor(private readonly storage: JsonStorage) {}

  listScopeIds(memberId: string): Promise<string[]> {
    return this.storage.listSegments(getScopesPrefix(memberId));
  }

  /** Returns null when the scope is not stored. A corrupt one is removed, so that it reloads. */
  async loadScope(memberId: string, scopeId: string): Promise<ScopeReplica | null> {
    try {
      return await this.readScope(getScopePrefix(memberId, scopeId));
    } catch {
      await this.removeScope(memberId, scopeId);
      return null;
    }
  }

  async saveScope(memberId: string, scopeId: string, update: ReplicaUpdate): Promise<void> {
    const prefix = getScopePrefix(memberId, scopeId);
    const { tables, ...position } = update.replica;
    const previousChunks = this.chunksByScopePrefix.get(prefix) ?? [];
    const chunks = new Set(previousChunks);

    for (const [collection, changedIds] of update.changedIds) {
      const collectionChunks = previousChunks.filter((chunk) => chunk.collection === collection);
      // The last chunk is always repacked, so that new records fill it up.
      const outdatedChunks = collectionChunks.filter(
        (chunk) =>
          chunk === collectionChunks.at(-1) || chunk.recordIds.some((id) => changedIds.has(id)),
      );
      const ids = new Set([...outdatedChunks.flatMap((chunk) => chunk.recordIds), ...changedIds]);
      for (const { recordIds, json } of packRecords(tables[collection] ?? {}, ids)) {
        const name = `chunks/${createUuid()}`;
        await this.storage.writeJson(prefix + name, json);
        chunks.add({ name, collection, recordIds });
      }
      outdatedChunks.forEach((chunk) => chunks.delete(chunk));
    }

    const entries = [...chunks].map(({ name, collection }) => ({ name, collection }));
    await this.storage.writeValue(`${prefix}manifest`, { ...position, chunks: entries });
    this.chunksByScopePrefix.set(prefix, [...chunks]);
    for (const chunk of previousChunks.filter((previous) => !chunks.has(previous))) {
      await this.storage.removeValue(prefix + chunk.name);
    }
  }

  async removeScope(memberId: string, scopeId: string): Promise<void> {
    const prefix = getScopePrefix(memberId, scopeId);
    await this.storage.removePrefix(prefix);
    this.chunksByScopePrefix.delete(prefix);
  }

  async removeAllScopes(memberId: string): Promise<void> {
    await this.storage.removePrefix(getScopesPrefix(memberId));
    this.chunksByScopePrefix.clear();
  }

  /** Removes the chunks that an interrupted save left behind. Call it once all scopes are loaded. */
  async removeUnlistedChunks(memberId: string): Promise<void> {
    const listedKeys = new Set(
      [...this.chunksByScopePrefix].flatMap(([prefix, chunks]) =>
        chunks.map((chunk) => prefix + chunk.name),
      ),
    );
    for (const key of await this.storage.listKeys(getScopesPrefix(memberId))) {
      if (key.includes("/chunks/") && !listedKeys.has(key)) {
        await this.storage.removeValue(key);
      }
    }
  }

  private async readScope(prefix: string): Promise<ScopeReplica | null> {
    const manifest = await this.storage.readValue<Manifest>(`${prefix}manifest`);
    if (!manifest) {
      return null;
    }
    const tables: ScopeReplica["tables"] = {};
    const chunks = await Promise.all(
      manifest.chunks.map(async (entry) => {
        const records = await this.storage.readValue<RecordTable>(prefix + entry.name);
        if (!records) {
          throw new Error(`chunk of collection=${entry.collection} is missing`);
        }
        tables[entry.collection] = Object.assign(tables[entry.collection] ?? {}, records);
        return { ...entry, recordIds: Object.keys(records) };
      }),
    );
    this.chunksByScopePrefix.set(prefix, chunks);
    return { cursor: manifest.cursor, revision: manifest.revision, tables };
  }
}
