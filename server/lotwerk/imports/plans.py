"""The two jobs that a worker process runs for a table: parsing it, and planning its changes."""

import pickle
from collections.abc import Callable
from dataclasses import dataclass
from pathlib import Path
from typing import TypeVar

from lotwerk.imports.schemas import ImportReport
from lotwerk.imports.storage import Fields, StoredRows, serialize_batches
from lotwerk.records.schemas import RecordCreate

PayloadT = TypeVar("PayloadT", bound=RecordCreate)

# Takes the file's content, and returns the payloads by row number.
RowReader = Callable[[bytes, ImportReport], dict[int, PayloadT]]
# Takes the stored rows and the payloads by row number, and returns the new and the changed rows.
RowMerger = Callable[[list[Fields], dict[int, PayloadT], ImportReport], list[Fields]]


@dataclass(frozen=True)
class ImportPlan:
    report: ImportReport
    # The new and the changed rows.
    json_batches: list[str]


def parse_file(read_rows: RowReader[PayloadT], path: Path) -> bytes:
    """Return the input of `build_plan` pickled, so that the event loop passes it on unread."""
    report = ImportReport()
    payloads = read_rows(path.read_bytes(), report)
    return pickle.dumps((report, payloads))


def build_plan(
    merge_rows: RowMerger[PayloadT], parsed_file: bytes, stored_rows: StoredRows
) -> ImportPlan:
    report, payloads = pickle.loads(parsed_file)
    changed_rows = merge_rows(stored_rows.unpickle_rows(), payloads, report)
    return ImportPlan(report, serialize_batches(changed_rows))
