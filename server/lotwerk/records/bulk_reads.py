"""Reads many records as dictionaries in the shape of their API schema.

Building neither ORM nor Pydantic instances is more than three times as fast as `serialize_record`.
"""

from functools import cache
from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import (
    ARRAY,
    JSON,
    ColumnElement,
    Enum,
    Numeric,
    Select,
    Text,
    Uuid,
    cast,
    null,
    select,
    type_coerce,
)
from sqlalchemy.types import NullType

from lotwerk.database import JsonObject
from lotwerk.records.models import Record
from lotwerk.records.permissions import build_role_visibility, build_viewer_parameters
from lotwerk.records.schemas import RecordRead
from lotwerk.records.transactions import Transaction, execute_plain_query

ItemQuery = Select[*tuple[Any, ...]]


def convert_column(column: ColumnElement[Any]) -> ColumnElement[Any]:
    """Select ids and enum values as the strings that JSON needs."""
    match column.type:
        case Uuid():
            return cast(column, Text)
        case Enum():
            return type_coerce(column, Text)
        case ARRAY():
            # NullType keeps SQLAlchemy from copying the driver's list item by item.
            return type_coerce(cast(column, ARRAY(Text)), NullType)
    return column


@cache
def select_visible_items(
    model: type[Record], schema: type[RecordRead], *, is_worker: bool
) -> ItemQuery:
    table = model.get_table()
    hidden_names = schema.OFFICE_ONLY_FIELDS if is_worker else ()
    columns = [
        (null() if name in hidden_names else convert_column(table.c[name])).label(field.alias)
        for name, field in schema.model_fields.items()
    ]
    return select(*columns).where(build_role_visibility(model, is_worker=is_worker))


@cache
def build_field_adapters(
    model: type[Record], schema: type[RecordRead]
) -> dict[str, TypeAdapter[Any]]:
    """Return, by alias, the fields that the schema formats: decimals and nested objects."""
    return {
        field.alias or name: TypeAdapter(field.rebuild_annotation())
        for name, field in schema.model_fields.items()
        if isinstance(model.get_table().c[name].type, Numeric | JSON)
    }


async def load_items(
    transaction: Transaction,
    model: type[Record],
    schema: type[RecordRead],
    statement: ItemQuery,
    **parameters: object,
) -> list[JsonObject]:
    """Run a `statement` that was derived from `select_visible_items(model, schema)`."""
    parameters |= build_viewer_parameters(transaction.member)
    result = await execute_plain_query(transaction, statement, parameters)
    aliases = [str(alias) for alias in result.keys()]  # noqa: SIM118 (Result is not a mapping)
    items = [dict(zip(aliases, row, strict=True)) for row in result.all()]
    for alias, adapter in build_field_adapters(model, schema).items():
        for item in items:
            value = adapter.validate_python(item[alias])
            item[alias] = adapter.dump_python(value, mode="json", by_alias=True)
    return items
