import type { RecordChange, WriteDraft, WriteRequest } from "../../types/replication";

/** Builds a write whose one request changes several records. */
export function buildCompoundWrite(
  request: WriteRequest,
  changes: readonly RecordChange[],
): WriteDraft {
  const [firstChange, ...otherChanges] = changes;
  if (!firstChange) {
    throw new Error(`changes is empty for path=${request.path}`);
  }
  return { request, changes: [firstChange, ...otherChanges] };
}
