"""Keyset pagination for the list endpoints."""

from functools import cache
from typing import Annotated
from uuid import UUID

import pydantic_core
from fastapi import Query, Response
from pydantic import Field
from sqlalchemy import bindparam

from lotwerk.auth.tokens import TokenClaims
from lotwerk.errors import ErrorCode, InvalidInputError
from lotwerk.records.bulk_reads import ItemQuery, load_items, select_visible_items
from lotwerk.records.models import ProjectRecord, Record
from lotwerk.records.schemas import RecordRead
from lotwerk.records.transactions import connect_autocommit, load_viewer
from lotwerk.resources import Resources
from lotwerk.schemas import ApiModel


class PageParameters(ApiModel):
    project_id: UUID | None = None
    cursor: UUID | None = None
    limit: int = Field(default=100, ge=1, le=10_000)


PageQuery = Annotated[PageParameters, Query()]


@cache
def build_page_query(
    model: type[Record],
    schema: type[RecordRead],
    *,
    has_cursor: bool,
    has_project_id: bool,
) -> ItemQuery:
    statement = select_visible_items(model, schema)
    if has_cursor:
        statement = statement.where(model.id > bindparam("cursor"))
    if has_project_id:
        if not issubclass(model, ProjectRecord):
            raise InvalidInputError(
                ErrorCode.VALIDATION_FAILED, f"{model.__name__} has no projectId to filter by"
            )
        statement = statement.where(model.project_id == bindparam("project_id"))
    return statement.order_by(model.id).limit(bindparam("row_limit"))


async def load_page(
    resources: Resources,
    claims: TokenClaims,
    model: type[Record],
    schema: type[RecordRead],
    query: PageParameters,
) -> Response:
    """Return the JSON of a `Page[schema]`."""
    statement = build_page_query(
        model,
        schema,
        has_cursor=query.cursor is not None,
        has_project_id=query.project_id is not None,
    )
    async with connect_autocommit(resources) as connection:
        items = await load_items(
            connection,
            claims,
            model,
            schema,
            statement,
            cursor=query.cursor,
            project_id=query.project_id,
            # The one record beyond the limit tells whether another page follows.
            row_limit=query.limit + 1,
        )
        if not items:
            # An ended session also yields no items, and `load_viewer` raises for it.
            await load_viewer(connection, claims)
    next_cursor = items[query.limit - 1]["id"] if len(items) > query.limit else None
    page = {"items": items[: query.limit], "nextCursor": next_cursor}
    return Response(pydantic_core.to_json(page), media_type="application/json")
