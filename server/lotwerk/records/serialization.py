"""Converts records to their API schemas, without the fields that the member may not see."""

from functools import cache
from typing import Any, TypeVar

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, select

from lotwerk.members.models import Member
from lotwerk.records.models import Record
from lotwerk.records.permissions import build_visibility
from lotwerk.records.schemas import RecordRead
from lotwerk.records.transactions import Transaction, execute_plain_query

SchemaT = TypeVar("SchemaT", bound=RecordRead)


def clear_office_fields(item: SchemaT) -> SchemaT:
    return item.model_copy(update=dict.fromkeys(item.OFFICE_ONLY_FIELDS))


def redact_office_fields(member: Member, item: SchemaT) -> SchemaT:
    return clear_office_fields(item) if item.OFFICE_ONLY_FIELDS and member.is_worker else item


def serialize_record(transaction: Transaction, schema: type[SchemaT], record: Record) -> SchemaT:
    return redact_office_fields(
        transaction.member, schema.model_validate(record, by_alias=False, by_name=True)
    )


@cache
def build_list_adapter(schema: type[RecordRead]) -> TypeAdapter[Any]:
    return TypeAdapter(list[schema])  # type: ignore[valid-type]  # the type is built at runtime


async def load_serialized_records(
    transaction: Transaction,
    model: type[Record],
    schema: type[SchemaT],
    *conditions: ColumnElement[bool],
    limit: int | None = None,
) -> list[SchemaT]:
    """Load visible records in id order as plain rows, which skips the cost of ORM instances."""
    statement = (
        select(model.__table__)
        .where(build_visibility(model, transaction.member), *conditions)
        .order_by(model.id)
        .limit(limit)
    )
    result = await execute_plain_query(transaction, statement)
    column_names = [str(name) for name in result.keys()]  # noqa: SIM118 (Result is not a mapping)
    rows = [dict(zip(column_names, row, strict=True)) for row in result.all()]
    items: list[SchemaT] = build_list_adapter(schema).validate_python(
        rows, by_alias=False, by_name=True
    )
    return [clear_office_fields(item) for item in items] if transaction.member.is_worker else items
