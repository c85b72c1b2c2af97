"""Reads one page of a change feed."""

from collections import defaultdict
from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncConnection

from lotwerk.auth.tokens import TokenClaims
from lotwerk.companies.models import Company
from lotwerk.projects.models import Project
from lotwerk.records.queries import RecordNotFoundError
from lotwerk.records.schemas import RecordRead
from lotwerk.records.serialization import clear_office_fields
from lotwerk.records.transactions import SessionEndedError
from lotwerk.sync.collections import READ_SCHEMAS
from lotwerk.sync.cursor import MAX_UUID, Cursor
from lotwerk.sync.feed_query import build_feed_query
from lotwerk.sync.schemas import FeedDeletion, FeedPage, FeedParameters, FeedRecords

SCHEMAS_BY_TABLE = {model.__tablename__: schema for model, schema in READ_SCHEMAS.items()}


class Change(NamedTuple):
    revision: int
    record_id: UUID
    table_name: str
    # None for a deletion.
    row_json: str | None


class FeedState(NamedTuple):
    """The member, the company's revision and the changes after a cursor, at one instant."""

    epoch: UUID
    is_worker: bool
    latest_revision: int
    changes: list[Change]


async def load_feed_state(
    connection: AsyncConnection,
    claims: TokenClaims,
    *,
    project_id: UUID | None,
    cursor: Cursor | None,
    limit: int,
) -> FeedState:
    scope_model = Project if project_id else Company
    scope_id = project_id or claims.company_id
    parameters = {
        "session_id": claims.session_id,
        "company_id": claims.company_id,
        "scope_id": scope_id,
        "cursor_revision": cursor.revision if cursor else 0,
        "cursor_id": cursor.record_id if cursor else MAX_UUID,
        "row_limit": limit,
    }
    rows = (await connection.execute(build_feed_query(scope_model), parameters)).all()
    if not rows:
        raise SessionEndedError(claims)
    viewer = rows[0]
    if not viewer.has_access:
        raise RecordNotFoundError(scope_model, scope_id)
    changes = [
        Change(row.revision, row.record_id, row.table_name, row.row_json)
        for row in rows
        if row.record_id is not None
    ]
    return FeedState(viewer.epoch, viewer.is_worker, viewer.latest_revision, changes)


def parse_records(changes: Sequence[Change], *, is_worker: bool) -> FeedRecords:
    items_by_table: defaultdict[str, list[RecordRead]] = defaultdict(list)
    for change in changes:
        if change.row_json is not None:
            schema = SCHEMAS_BY_TABLE[change.table_name]
            item = schema.model_validate_json(change.row_json, by_alias=False, by_name=True)
            items_by_table[change.table_name].append(
                clear_office_fields(item) if is_worker else item
            )
    return FeedRecords.model_validate(items_by_table)


def build_page(state: FeedState, *, limit: int, is_reset: bool) -> FeedPage:
    changes = state.changes
    has_more = len(changes) == limit
    next_cursor = Cursor(state.epoch, state.latest_revision)
    if has_more:
        next_cursor = Cursor(state.epoch, changes[-1].revision, changes[-1].record_id)
    return FeedPage(
        cursor=next_cursor.encode_token(),
        revision=next_cursor.revision - 1 if has_more else state.latest_revision,
        has_more=has_more,
        is_reset=is_reset,
        records=parse_records(changes, is_worker=state.is_worker),
        deletions=[
            FeedDeletion.from_table_name(change.table_name, change.record_id)
            for change in changes
            if change.row_json is None
        ],
    )


async def read_feed_page(
    connection: AsyncConnection,
    claims: TokenClaims,
    query: FeedParameters,
    *,
    project_id: UUID | None,
) -> FeedPage:
    """Return the changes after `query.cursor`. A `project_id` of None selects the company feed."""
    cursor = Cursor.parse_token(query.cursor) if query.cursor else None
    state = await load_feed_state(
        connection, claims, project_id=project_id, cursor=cursor, limit=query.limit
    )
    is_reset = cursor is not None and (
        cursor.epoch != state.epoch or cursor.revision > state.latest_revision
    )
    if is_reset:
        state = await load_feed_state(
            connection, claims, project_id=project_id, cursor=None, limit=query.limit
        )
    return build_page(state, limit=query.limit, is_reset=is_reset)
