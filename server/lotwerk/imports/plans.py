"""Works out what a table file changes in the stored rows. All of it runs in a worker process."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path

from lotwerk.imports.catalog.merge import merge_catalog_items
from lotwerk.imports.catalog.reader import read_catalog_items
from lotwerk.imports.contacts.merge import merge_contacts
from lotwerk.imports.contacts.reader import read_contacts
from lotwerk.imports.schemas import ImportReport, TableOptions
from lotwerk.imports.storage import StoredRows, serialize_batches


@dataclass(frozen=True)
class ImportPlan:
    report: ImportReport
    # The new and the changed rows.
    json_batches: list[str]


PlanBuilder = Callable[[Path, StoredRows], ImportPlan]


def build_contact_plan(
    path: Path,
    stored_rows: StoredRows,
    *,
    options: TableOptions,
    default_country_code: str,
    now: datetime,
) -> ImportPlan:
    report = ImportReport()
    payloads = read_contacts(
        path.read_bytes(), report, options=options, default_country_code=default_country_code
    )
    changed_rows = merge_contacts(
        stored_rows.unpickle_rows(),
        report=report,
        payloads=payloads,
        default_country_code=default_country_code,
        now=now,
    )
    return ImportPlan(report, serialize_batches(changed_rows))


def build_catalog_plan(path: Path, stored_rows: StoredRows, *, options: TableOptions) -> ImportPlan:
    report = ImportReport()
    payloads = read_catalog_items(path.read_bytes(), report, options=options)
    changed_rows = merge_catalog_items(
        stored_rows.unpickle_rows(), report=report, payloads=payloads
    )
    return ImportPlan(report, serialize_batches(changed_rows))
