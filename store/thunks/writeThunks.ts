/** The one way in which screens change records, online and offline. */
import {
  buildCreateWrite,
  buildDeleteWrite,
  buildUpdateWrite,
  type NewRecord,
  type UpdateFields,
} from "../../domain/replication/changes";
import type { CollectionName, RecordOf } from "../../types/records";
import type { WriteDraft } from "../../types/replication";
import type { AppThunk } from "../types";
import { requestPush } from "./pushThunks";
import { insertWrite } from "./queueEntryThunks";

/**
 * Shows the write's changes at once, and resolves when the write is on disk. If it cannot be
 * stored, the changes are withdrawn and the promise rejects with a `StorageError`.
 */
export function enqueueWrite(draft: WriteDraft): AppThunk {
  return async (dispatch) => {
    try {
      await dispatch(insertWrite(draft));
    } finally {
      void dispatch(requestPush());
    }
  };
}

export function createRecord<C extends CollectionName>(
  collection: C,
  record: NewRecord<C>,
): AppThunk {
  return enqueueWrite(buildCreateWrite(collection, record));
}

export function updateRecord<C extends CollectionName>(
  collection: C,
  record: RecordOf<C>,
  fields: Partial<UpdateFields<C>>,
  derivedFields?: Partial<RecordOf<C>>,
): AppThunk {
  return enqueueWrite(buildUpdateWrite(collection, record, fields, derivedFields));
}

export function deleteRecord<C extends CollectionName>(
  collection: C,
  record: RecordOf<C>,
): AppThunk {
  return enqueueWrite(buildDeleteWrite(collection, record));
}
