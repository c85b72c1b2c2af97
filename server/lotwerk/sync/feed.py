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
    Uuid,
    bindparam,
    literal,
    select,
    text,
    tuple_,
    union_all,
)

from lotwerk.records.models import ProjectRecord, Record, Tombstone
from lotwerk.records.serialization import load_serialized_records
from lotwerk.records.transactions import Transaction
from lotwerk.sync.collections import READ_SCHEMAS
from lotwerk.sync.cursor import Cursor
from lotwerk.sync.schemas import FeedDeletion, FeedPage, FeedRecords

SCOPE_ID = bindparam("scope_id", type_=Uuid())
CURSOR_POSITION = tuple_(
    bindparam("cursor_revision", type_=BigInteger()), bindparam("cursor_id", type_=Uuid())
)
ROW_LIMIT = bindparam("row_limit", type_=Integer())


class Change(NamedTuple):
    revision: int
    record_id: UUID
    table_name: str
    is_deleted: bool


def select_record_changes(
    model: type[Record], *conditions: ColumnElement[bool]
) -> Select[*tuple[Any, ...]]:
    return (
        select(model.revision, model.id, literal(model.__tablename__), literal(False))
        .where(tuple_(model.revision, model.id) > CURSOR_POSITION, *conditions)
        .order_by(model.revision, model.id)
        .limit(ROW_LIMIT)
    )


def select_deletions() -> Select[*tuple[Any, ...]]:
    return (
        select(Tombstone.revision, Tombstone.record_id, Tombstone.table_name, literal(True))
        .where(Tombstone.company_id == bindparam("company_id"), Tombstone.scope_id == SCOPE_ID)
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
            conditions.append(model.build_worker_condition(bindparam("member_id", type_=Uuid())))
        selects.append(select_record_changes(model, *conditions))
    return union_all(*selects).order_by(text("revision, record_id")).limit(ROW_LIMIT)


async def list_changes(
    transaction: Transaction, *, scope_id: UUID, cursor: Cursor, limit: int
) -> list[Change]:
    statement = build_change_query(
        is_project_scope=scope_id != transaction.company.id, is_worker=transaction.member.is_worker
    )
    parameters = {
        "company_id": transaction.company.id,
        "member_id": transaction.member.id,
        "scope_id": scope_id,
        "cursor_revision": cursor.revision,
        "cursor_id": cursor.record_id,
        "row_limit": limit,
    }
    return [Change(*row) for row in await transaction.session.execute(statement, parameters)]


async def load_changed_records(transaction: Transaction, changes: Sequence[Change]) -> FeedRecords:
    ids_by_table: defaultdict[str, list[UUID]] = defaultdict(list)
    for change in changes:
        if not change.is_deleted:
            ids_by_table[change.table_name].append(change.record_id)
    items_by_table = {
        model.__tablename__: await load_serialized_records(
            transaction, model, schema, model.id.in_(ids_by_table[model.__tablename__])
        )
        for model, schema in READ_SCHEMAS.items()
        if model.__tablename__ in ids_by_table
    }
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
        records=await load_changed_records(transaction, changes),
        deletions=[
            FeedDeletion.from_table_name(change.table_name, change.record_id)
            for change in changes
            if change.is_deleted
        ],
    )
