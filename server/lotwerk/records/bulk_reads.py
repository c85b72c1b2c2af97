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
    Label,
    Numeric,
    Select,
    Text,
    Uuid,
    bindparam,
    case,
    cast,
    select,
    type_coerce,
)
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlalchemy.types import NullType

from lotwerk.auth.tokens import TokenClaims
from lotwerk.database import JsonObject
from lotwerk.records.models import Record
from lotwerk.records.permissions import build_worker_visibility
from lotwerk.records.schemas import RecordRead
from lotwerk.records.viewer import HAS_SESSION, IS_WORKER, MEMBER_ID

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


def select_field(model: type[Record], schema: type[RecordRead], name: str) -> Label[Any]:
    column = convert_column(model.get_table().c[name])
    if name in schema.OFFICE_ONLY_FIELDS:
        column = case((~IS_WORKER, column))
    return column.label(schema.model_fields[name].alias)


@cache
def select_visible_items(model: type[Record], schema: type[RecordRead]) -> ItemQuery:
    return select(*(select_field(model, schema, name) for name in schema.model_fields)).where(
        HAS_SESSION,
        model.company_id == bindparam("company_id"),
        ~IS_WORKER | build_worker_visibility(model, MEMBER_ID),
    )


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
    connection: AsyncConnection,
    claims: TokenClaims,
    model: type[Record],
    schema: type[RecordRead],
    statement: ItemQuery,
    **parameters: object,
) -> list[JsonObject]:
    """Run a `statement` that was derived from `select_visible_items(model, schema)`.

    The result is empty if the session has ended.
    """
    parameters |= {"session_id": claims.session_id, "company_id": claims.company_id}
    result = await connection.execute(statement, parameters)
    aliases = [str(alias) for alias in result.keys()]  # noqa: SIM118 (Result is not a mapping)
    items = [dict(zip(aliases, row, strict=True)) for row in result.all()]
    for alias, adapter in build_field_adapters(model, schema).items():
        for item in items:
            value = adapter.validate_python(item[alias])
            item[alias] = adapter.dump_python(value, mode="json", by_alias=True)
    return items
