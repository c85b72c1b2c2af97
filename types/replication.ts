import type { AnyRecord, CollectionName, ErrorResponse, RecordTable } from "./records";

/** The confirmed records of the company or of one project, and the position in their feed. */
export interface ScopeReplica {
  cursor: string;
  /** The scope is complete up to and including this revision. */
  revision: number;
  tables: Partial<Record<CollectionName, RecordTable>>;
}

export interface WriteRequest {
  method: "POST" | "PUT" | "PATCH" | "DELETE";
  path: string;
  body?: object;
}

/** What a queued write does to one record until the feed confirms it. */
export interface RecordChange {
  operation: "create" | "update" | "delete";
  collection: CollectionName;
  /** A project id, or `COMPANY_SCOPE_ID`. */
  scopeId: string;
  recordId: string;
  /** The whole record for a create, the changed fields for an update. */
  fields: object;
}

export interface WriteDraft {
  request: WriteRequest;
  /** The first change names the record that the Sync screen shows for this write. */
  changes: [RecordChange, ...RecordChange[]];
  /** The record before an update, so that the input can be recovered if someone deletes it. */
  baseRecord?: AnyRecord;
  /** Queued once if the server rejects this write: the part that must happen anyway. */
  fallback?: WriteDraft;
}

export type WriteStatus =
  | { name: "saving" }
  | { name: "waiting"; serverErrorCount: number }
  | { name: "acknowledged"; revision: number }
  | { name: "rejected"; error: ErrorResponse }
  /** Refers to a record whose creation was rejected. */
  | { name: "blocked"; rejectedWriteId: string };

export interface QueuedWrite extends WriteDraft {
  /** Also the request's idempotency key. */
  id: string;
  sequence: number;
  status: WriteStatus;
}

export interface QueuedUpload {
  fileRef: string;
  scopeId: string;
  name: string;
  mime: string;
  sizeBytes: number;
  queuedAt: string;
  /** Counts only attempts that the server answered. */
  attemptCount: number;
  /** Set once the upload has failed and waits for the user. */
  error: ErrorResponse | null;
}
