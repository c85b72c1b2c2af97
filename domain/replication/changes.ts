/** Builds queued writes: a request for the server, and its effect on the replica meanwhile. */
import { COLLECTION_PATHS, COMPANY_SCOPE_ID } from "../../constants/collections";
import type { paths } from "../../types/api";
import type { CollectionName, RecordOf } from "../../types/records";
import type { RecordChange, WriteDraft } from "../../types/replication";

type CollectionPath<C extends CollectionName> = (typeof COLLECTION_PATHS)[C];
type RecordPath<C extends CollectionName> = C extends "companies"
  ? CollectionPath<C>
  : Extract<keyof paths, `${CollectionPath<C>}/{${string}_id}`>;
type PatchBody<PathItem> = PathItem extends {
  patch: { requestBody: { content: { "application/json": infer Body extends object } } };
}
  ? Body
  : never;

/** The fields that the collection's PATCH route accepts. */
export type UpdateFields<C extends CollectionName> = PatchBody<paths[RecordPath<C>]>;
/** A complete record, as the screens show it until the server has assigned a revision. */
export type NewRecord<C extends CollectionName> = Omit<RecordOf<C>, "revision"> & RecordKey;

type RecordKey = { id: string; projectId?: string };

function locateRecord(
  collection: CollectionName,
  record: RecordKey,
): Pick<RecordChange, "collection" | "scopeId" | "recordId"> {
  return { collection, scopeId: record.projectId ?? COMPANY_SCOPE_ID, recordId: record.id };
}

function getRecordPath(collection: CollectionName, record: RecordKey): string {
  const path = COLLECTION_PATHS[collection];
  return collection === "companies" ? path : `${path}/${record.id}`;
}

export function buildCreateChange<C extends CollectionName>(
  collection: C,
  record: NewRecord<C>,
): RecordChange {
  const fields = { ...record, revision: 0 };
  return { operation: "create", ...locateRecord(collection, record), fields };
}

export function buildUpdateChange<C extends CollectionName>(
  collection: C,
  record: RecordOf<C>,
  fields: Partial<RecordOf<C>> | UpdateFields<C>,
): RecordChange {
  return { operation: "update", ...locateRecord(collection, record), fields };
}

export function buildDeleteChange<C extends CollectionName>(
  collection: C,
  record: RecordOf<C>,
): RecordChange {
  return { operation: "delete", ...locateRecord(collection, record), fields: {} };
}

/** The server ignores the fields of `record` that it derives itself. */
export function buildCreateWrite<C extends CollectionName>(
  collection: C,
  record: NewRecord<C>,
): WriteDraft {
  return {
    request: { method: "POST", path: COLLECTION_PATHS[collection], body: record },
    changes: [buildCreateChange(collection, record)],
  };
}

/** `derivedFields` are shown but not sent, because the server computes them from `fields`. */
export function buildUpdateWrite<C extends CollectionName>(
  collection: C,
  record: RecordOf<C>,
  fields: Partial<UpdateFields<C>>,
  derivedFields: Partial<RecordOf<C>> = {},
): WriteDraft {
  return {
    request: { method: "PATCH", path: getRecordPath(collection, record), body: fields },
    changes: [buildUpdateChange(collection, record, { ...fields, ...derivedFields })],
    baseRecord: record,
  };
}

/** `cascadeChanges` show what the server does to the records that depend on `record`. */
export function buildDeleteWrite<C extends CollectionName>(
  collection: C,
  record: RecordOf<C>,
  cascadeChanges: RecordChange[] = [],
): WriteDraft {
  return {
    request: { method: "DELETE", path: getRecordPath(collection, record) },
    changes: [buildDeleteChange(collection, record), ...cascadeChanges],
  };
}
