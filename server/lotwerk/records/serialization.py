"""Converts records to their API schemas, without the fields that the member may not see."""

from typing import TypeVar

from lotwerk.records.models import Record
from lotwerk.records.schemas import RecordRead
from lotwerk.records.transactions import Transaction
from lotwerk.records.viewer import Viewer

SchemaT = TypeVar("SchemaT", bound=RecordRead)


def clear_office_fields(item: SchemaT) -> SchemaT:
    return item.model_copy(update=dict.fromkeys(item.OFFICE_ONLY_FIELDS))


def redact_office_fields(member: Viewer, item: SchemaT) -> SchemaT:
    return clear_office_fields(item) if item.OFFICE_ONLY_FIELDS and member.is_worker else item


def serialize_record(transaction: Transaction, schema: type[SchemaT], record: Record) -> SchemaT:
    item = schema.model_validate(record, by_alias=False, by_name=True)
    return redact_office_fields(transaction.member, item)
