/** Rules of the write queue. */
import type { QueuedWrite, RecordChange } from "../../types/replication";

export function isUnsent(write: QueuedWrite): boolean {
  return write.status.name === "saving" || write.status.name === "waiting";
}

/** A write that was not accepted is kept for the user, but no longer shows in the records. */
export function isNotAccepted(write: QueuedWrite): boolean {
  return write.status.name === "rejected" || write.status.name === "blocked";
}

/** Returns undefined for a write that changes several scopes. */
export function getSharedScopeId({ changes }: QueuedWrite): string | undefined {
  const [{ scopeId }] = changes;
  return changes.every((change) => change.scopeId === scopeId) ? scopeId : undefined;
}

export function listBlockedWrites(
  writes: readonly QueuedWrite[],
  rejectedWriteId: string,
): QueuedWrite[] {
  return writes.filter(
    ({ status }) => status.name === "blocked" && status.rejectedWriteId === rejectedWriteId,
  );
}

/** Returns the ids that exist only once the change is accepted: a new record's or version's. */
function listIntroducedIds({ operation, recordId, fields }: RecordChange): string[] {
  if (operation === "create") {
    return [recordId];
  }
  return "versionId" in fields && typeof fields.versionId === "string" ? [fields.versionId] : [];
}

/**
 * Returns the id of the rejected write without which `write` would refer to a missing record. A
 * record with a derived id, such as a survey entry, can exist although one creation was rejected.
 */
export function findRejectedDependencyId(
  writes: readonly QueuedWrite[],
  write: QueuedWrite,
  hasRecord: (change: RecordChange) => boolean,
): string | undefined {
  const requestJson = JSON.stringify(write.request);
  const dependency = writes.find(
    (earlier) =>
      earlier.sequence < write.sequence &&
      isNotAccepted(earlier) &&
      earlier.changes
        .filter((change) => change.operation !== "create" || !hasRecord(change))
        .flatMap(listIntroducedIds)
        .some((id) => requestJson.includes(id)),
  );
  return dependency?.status.name === "blocked" ? dependency.status.rejectedWriteId : dependency?.id;
}

/**
 * Returns the acknowledged writes that the feeds have confirmed. They leave the queue in revision
 * order, so that an older write never overlays the confirmed result of a newer one.
 */
export function listConfirmedWrites(
  writes: readonly QueuedWrite[],
  getScopeRevision: (scopeId: string) => number,
): QueuedWrite[] {
  const acknowledged = writes.flatMap((write) =>
    write.status.name === "acknowledged" ? [{ write, revision: write.status.revision }] : [],
  );
  const unconfirmedRevisions = acknowledged
    .filter(({ write, revision }) =>
      write.changes.some((change) => getScopeRevision(change.scopeId) < revision),
    )
    .map(({ revision }) => revision);
  const firstUnconfirmedRevision = Math.min(...unconfirmedRevisions);
  return acknowledged
    .filter(({ revision }) => revision < firstUnconfirmedRevision)
    .map(({ write }) => write);
}
