/** Shows queued changes on top of a sorted list, without sorting that list again. */
import { applyChange } from "./overlay";
import type { AnyRecord, RecordTable } from "../../types/records";
import type { RecordChange } from "../../types/replication";
import { groupBy } from "../../utils/collections";

/** A stable sort that returns a copy. */
export type SortRecords<R> = (records: readonly R[]) => readonly R[];

/** `list` holds the records of `table` in the order of `sortRecords`, and so does the result. */
export function overlaySortedList<R extends AnyRecord>(
  { table, list }: { table: RecordTable<R>; list: readonly R[] },
  changes: readonly RecordChange[],
  sortRecords: SortRecords<R>,
): readonly R[] {
  const records = list.slice();

  /** True for equal records too, because the sort is stable. */
  function isInOrder(first: R, second: R): boolean {
    return sortRecords([first, second])[0] === first;
  }

  /** A binary search for the index behind the records that sort before `record` or equal to it. */
  function findInsertionIndex(record: R): number {
    let start = 0;
    let end = records.length;
    while (start < end) {
      const middle = Math.floor((start + end) / 2);
      if (isInOrder(records[middle] as R, record)) {
        start = middle + 1;
      } else {
        end = middle;
      }
    }
    return start;
  }

  for (const [recordId, recordChanges] of groupBy(changes, (change) => change.recordId)) {
    const confirmed = table[recordId];
    const changed = recordChanges.reduce<AnyRecord | undefined>(applyChange, confirmed) as
      R | undefined;
    if (confirmed && changed && isInOrder(confirmed, changed) && isInOrder(changed, confirmed)) {
      // An edit of other fields keeps the record's position among equal records.
      records[records.indexOf(confirmed)] = changed;
      continue;
    }
    if (confirmed) {
      records.splice(records.indexOf(confirmed), 1);
    }
    if (changed) {
      records.splice(findInsertionIndex(changed), 0, changed);
    }
  }
  return records;
}
