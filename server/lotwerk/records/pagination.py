"""Keyset pagination for the list endpoints."""

from typing import Annotated
from uuid import UUID

from fastapi import Query
from pydantic import Field
from sqlalchemy import ColumnElement

from lotwerk.records.models import ProjectRecord, Record
from lotwerk.records.schemas import Page
from lotwerk.records.serialization import SchemaT, load_serialized_records
from lotwerk.records.transactions import Transaction
from lotwerk.schemas import ApiModel


class PageParameters(ApiModel):
    project_id: UUID | None = None
    cursor: UUID | None = None
    limit: int = Field(default=100, ge=1, le=10_000)


PageQuery = Annotated[PageParameters, Query()]


async def load_page(
    transaction: Transaction,
    model: type[Record],
    schema: type[SchemaT],
    query: PageParameters,
    *extra_conditions: ColumnElement[bool],
) -> Page[SchemaT]:
    conditions = list(extra_conditions)
    if query.cursor is not None:
        conditions.append(model.id > query.cursor)
    if query.project_id is not None and issubclass(model, ProjectRecord):
        conditions.append(model.project_id == query.project_id)

    # The one record beyond the limit tells whether another page follows.
    items = await load_serialized_records(
        transaction, model, schema, *conditions, limit=query.limit + 1
    )
    next_cursor = items[query.limit - 1].id if len(items) > query.limit else None
    return Page(items=items[: query.limit], next_cursor=next_cursor)
