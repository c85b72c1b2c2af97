/** Applies pages of a change feed to a replica. */
import { COLLECTION_NAMES } from "../../constants/collections";
import type { CollectionName, FeedPage, Project, RecordTable } from "../../types/records";
import type { ScopeReplica } from "../../types/replication";

const RECENTLY_CLOSED_MS = 60 * 24 * 60 * 60 * 1000;

export interface ReplicaUpdate {
  replica: ScopeReplica;
  /** The ids that were added, changed or removed. */
  changedIds: Map<CollectionName, Set<string>>;
}

function listRemovedIds(collection: CollectionName, table: RecordTable, page: FeedPage): string[] {
  if (page.isReset) {
    return Object.keys(table);
  }
  const deletedIds = page.deletions
    .filter((deletion) => deletion.collection === collection)
    .map((deletion) => deletion.id);
  const visibleIdsByCollection: Partial<Record<CollectionName, string[] | null>> = {
    projects: page.visibleProjectIds,
    contacts: page.visibleContactIds,
  };
  if (!visibleIdsByCollection[collection]) {
    return deletedIds;
  }
  const visibleIds = new Set(visibleIdsByCollection[collection]);
  return [...deletedIds, ...Object.keys(table).filter((id) => !visibleIds.has(id))];
}

export function applyFeedPage(replica: ScopeReplica | undefined, page: FeedPage): ReplicaUpdate {
  const tables = { ...replica?.tables };
  const changedIds = new Map<CollectionName, Set<string>>();

  for (const collection of COLLECTION_NAMES) {
    const removedIds = listRemovedIds(collection, tables[collection] ?? {}, page);
    const records = page.records[collection];
    if (removedIds.length === 0 && records.length === 0) {
      continue;
    }
    const table = { ...tables[collection] };
    for (const id of removedIds) {
      delete table[id];
    }
    for (const record of records) {
      table[record.id] = record;
    }
    tables[collection] = table;
    changedIds.set(collection, new Set([...removedIds, ...records.map((record) => record.id)]));
  }

  return { replica: { cursor: page.cursor, revision: page.revision, tables }, changedIds };
}

/**
 * Whether the phone replicates a project that the user has not opened. Recently closed projects
 * are included, because their hours belong to the weeks that a member still looks at.
 */
export function isReplicatedByDefault(project: Project, nowMs: number): boolean {
  return project.closedAt === null || nowMs - Date.parse(project.closedAt) < RECENTLY_CLOSED_MS;
}
