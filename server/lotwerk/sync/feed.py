"""Reads one page of a change feed from a REPEATABLE READ snapshot."""

from collections import defaultdict
from collections.abc import Sequence
from functools import cache
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    CompoundSelect,
    Integer,
    Select,
    Text,
    Uuid,
    bindparam,
    cast,
    func,
    literal_column,
    null,
    select,
    text,
    tuple_,
    union_all,
)

from lotwerk.records.models import ProjectRecord, Record, Tombstone
from lotwerk.records.permissions import VIEWER_COMPANY_ID, VIEWER_ID, build_viewer_parameters
from lotwerk.records.schemas import RecordRead
from lotwerk.records.serialization import redact_office_fields
from lotwerk.records.transactions import Transaction
from lotwerk.sync.collections import READ_SCHEMAS
from lotwerk.sync.cursor import Cursor
from lotwerk.sync.schemas import FeedDeletion, FeedPage, FeedRecords

SCOPE_ID = bindparam("scope_id", type_=Uuid())
CURSOR_POSITION = tuple_(
    bindparam("cursor_revision", type_=BigInteger()), bindparam("cursor_id", type_=Uuid())
)
ROW_LIMIT = bindparam("row_limit", type_=Integer())
SCHEMAS_BY_TABLE = {model.__tablename__: schema for model, schema in READ_SCHEMAS.items()}


class Change(NamedTuple):
    revision: int
    record_id: UUID
    table_name: str
    # The row as JSON, which lets one query return rows of all tables. None for a deletion.
    row_json: str | None


def select_record_changes(
    model: type[Record], *conditions: ColumnElement[bool]
) -> Select[*tuple[Any, ...]]:
    table = model.metadata.tables[model.__tablename__]
    row_json = cast(func.row_to_json(table.table_valued()), Text)
    # Not a bound parameter, which each execution would have to process for each table.
    table_name = literal_column(f"'{table.name}'", Text)
    return (
        select(model.revision, model.id, table_name, row_json)
        .where(tuple_(model.revision, model.id) > CURSOR_POSITION, *conditions)
        .order_by(model.revision, model.id)
        .limit(ROW_LIMIT)
    )


def select_deletions() -> Select[*tuple[Any, ...]]:
    return (
        select(Tombstone.revision, Tombstone.record_id, Tombstone.table_name, cast(null(), Text))
        .where(Tombstone.company_id == VIEWER_COMPANY_ID, Tombstone.scope_id == SCOPE_ID)
        .where(tuple_(Tombstone.revision, Tombstone.record_id) > CURSOR_POSITION)
        .order_by(Tombstone.revision, Tombstone.record_id)
        .limit(ROW_LIMIT)
    )


@cache
def build_change_query(
    *, is_project_scope: bool, is_worker: bool
) -> CompoundSelect[*tuple[Any, ...]]:
    """Build the query for the next changes in all tables of a scope, ordered like the cursor."""
    selects = [select_deletions()]
    for model in READ_SCHEMAS:
        if issubclass(model, ProjectRecord) != is_project_scope:
            continue
        scope_column = model.project_id if issubclass(model, ProjectRecord) else model.company_id
        conditions = [scope_column == SCOPE_ID]
        if is_worker:
            conditions.append(model.build_worker_condition(VIEWER_ID))
        selects.append(select_record_changes(model, *conditions))
    return union_all(*selects).order_by(text("revision, record_id")).limit(ROW_LIMIT)


async def list_changes(
    transaction: Transaction, *, scope_id: UUID, cursor: Cursor, limit: int
) -> list[Change]:
    statement = build_change_query(
        is_project_scope=scope_id != transaction.company.id, is_worker=transaction.member.is_worker
    )
    parameters = build_viewer_parameters(transaction.member) | {
        "scope_id": scope_id,
        "cursor_revision": cursor.revision,
        "cursor_id": cursor.record_id,
        "row_limit": limit,
    }
    return [Change(*row) for row in await transaction.session.execute(statement, parameters)]


def parse_changed_records(transaction: Transaction, changes: Sequence[Change]) -> FeedRecords:
    items_by_table: defaultdict[str, list[RecordRead]] = defaultdict(list)
    for change in changes:
        if change.row_json is not None:
            schema = SCHEMAS_BY_TABLE[change.table_name]
            item = schema.model_validate_json(change.row_json, by_alias=False, by_name=True)
            items_by_table[change.table_name].append(redact_office_fields(transaction.member, item))
    return FeedRecords.model_validate(items_by_table)


async def read_feed_page(
    transaction: Transaction,
    *,
    scope_id: UUID,
    scope_revision: int,
    cursor_token: str | None,
    limit: int,
) -> FeedPage:
    """Return the changes after `cursor_token`. `scope_revision` is the scope's latest write."""
    epoch = transaction.member.epoch
    latest_revision = transaction.company.latest_revision
    cursor = Cursor.parse_token(cursor_token) if cursor_token else Cursor(epoch, revision=0)
    is_reset = cursor.epoch != epoch or not 0 <= cursor.revision <= latest_revision
    if is_reset:
        cursor = Cursor(epoch, revision=0)

    changes: list[Change] = []
    is_up_to_date = cursor == Cursor(epoch, cursor.revision) and cursor.revision >= scope_revision
    if not is_up_to_date:
        changes = await list_changes(transaction, scope_id=scope_id, cursor=cursor, limit=limit)

    has_more = len(changes) == limit
    next_cursor = Cursor(epoch, latest_revision)
    if has_more:
        next_cursor = Cursor(epoch, changes[-1].revision, changes[-1].record_id)
    return FeedPage(
        cursor=next_cursor.encode_token(),
        revision=next_cursor.revision - 1 if has_more else latest_revision,
        has_more=has_more,
        is_reset=is_reset,
        records=parse_changed_records(transaction, changes),
        deletions=[
            FeedDeletion.from_table_name(change.table_name, change.record_id)
            for change in changes
            if change.row_json is None
        ],
    )
