"""The records that lines were taken from."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import cast
from sqlalchemy.dialects.postgresql import JSONPATH

from lotwerk.calcdocs.models import CalcDoc, InvoiceType
from lotwerk.calcdocs.queries import IS_UNCANCELLED, list_unsettled_invoices
from lotwerk.calcdocs.schemas import CalcDocRead, CalcLine, LineSourceKind
from lotwerk.catalog_items.models import CatalogItem
from lotwerk.errors import ConflictError, ErrorCode
from lotwerk.measurements.models import Measurement
from lotwerk.records.models import ProjectRecord
from lotwerk.records.queries import get_visible_records
from lotwerk.records.transactions import Transaction
from lotwerk.survey_entries.models import SurveyEntry
from lotwerk.time_entries.models import TimeEntry
from lotwerk.usages.models import Usage

SOURCE_MODELS: dict[LineSourceKind, type[ProjectRecord]] = {
    LineSourceKind.MEASUREMENT: Measurement,
    LineSourceKind.USAGE: Usage,
    LineSourceKind.TIME_ENTRY: TimeEntry,
    LineSourceKind.SURVEY_ENTRY: SurveyEntry,
}
HAS_SOURCES = CalcDoc.lines.path_exists(cast("$[*].sources[*]", JSONPATH))


def parse_lines(calcdoc: CalcDoc) -> list[CalcLine]:
    return [CalcLine.model_validate(line) for line in calcdoc.lines]


def collect_source_ids(lines: Sequence[CalcLine], kind: LineSourceKind) -> set[UUID]:
    return {source.id for line in lines for source in line.sources if source.kind is kind}


def collect_item_ids(lines: Sequence[CalcLine]) -> set[UUID]:
    return {line.item_id for line in lines if line.item_id}


async def check_new_references(
    transaction: Transaction, draft: CalcDoc, lines: Sequence[CalcLine]
) -> None:
    """Resolve the ids that `lines` add. Those that `draft` holds may outlive their records."""
    previous_lines = parse_lines(draft)
    item_ids = collect_item_ids(lines) - collect_item_ids(previous_lines)
    await get_visible_records(transaction, CatalogItem, item_ids)
    for kind, model in SOURCE_MODELS.items():
        source_ids = collect_source_ids(lines, kind) - collect_source_ids(previous_lines, kind)
        await get_visible_records(
            transaction, model, source_ids, model.project_id == draft.project_id
        )


async def reject_billed_sources(transaction: Transaction, draft: CalcDocRead) -> None:
    if not any(line.sources for line in draft.lines):
        return
    conditions = [HAS_SOURCES, IS_UNCANCELLED]
    if draft.invoice_type is InvoiceType.FINAL:
        # A final invoice repeats the work of the progress invoices and deducts their payments.
        conditions.append(CalcDoc.invoice_type != InvoiceType.PROGRESS)
    numbers_by_source_id = {
        source.id: invoice.number
        for invoice in await list_unsettled_invoices(transaction, draft.project_id, *conditions)
        for line in parse_lines(invoice)
        for source in line.sources
    }
    for line in draft.lines:
        for source in line.sources:
            if number := numbers_by_source_id.get(source.id):
                raise ConflictError(
                    ErrorCode.SOURCE_ALREADY_BILLED,
                    f"{source.kind} with id={source.id} is billed on number={number}",
                    details={"lineName": line.name, "number": number},
                )
