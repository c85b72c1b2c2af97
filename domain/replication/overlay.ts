/** Shows queued changes on top of confirmed records. */
import type { AnyRecord, RecordTable } from "../../types/records";
import type { RecordChange } from "../../types/replication";

export function applyChange(
  record: AnyRecord | undefined,
  change: RecordChange,
): AnyRecord | undefined {
  switch (change.operation) {
    case "create":
      // The feed may deliver the record before its write leaves the queue.
      return record ?? (change.fields as AnyRecord);
    case "update":
      return record && { ...record, ...change.fields };
    case "delete":
      return undefined;
  }
}

export function overlayChanges(table: RecordTable, changes: readonly RecordChange[]): RecordTable {
  const overlaidTable = { ...table };
  for (const change of changes) {
    const record = applyChange(overlaidTable[change.recordId], change);
    if (record) {
      overlaidTable[change.recordId] = record;
    } else {
      delete overlaidTable[change.recordId];
    }
  }
  return overlaidTable;
}
