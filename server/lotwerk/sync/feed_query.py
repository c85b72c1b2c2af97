"""The statement that authenticates a session, checks its access to a scope and reads a page.

Every write makes several phones run it, so it is one statement and needs no transaction: all of
its parts see the same committed revisions.
"""

from functools import cache
from typing import Any

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Integer,
    Select,
    StatementLambdaElement,
    Subquery,
    Text,
    Uuid,
    bindparam,
    cast,
    func,
    lambda_stmt,
    literal_column,
    null,
    select,
    text,
    tuple_,
    union_all,
)

from lotwerk.companies.models import Company
from lotwerk.projects.models import Project
from lotwerk.records.models import ProjectRecord, Record, Tombstone
from lotwerk.records.viewer import IS_WORKER, MEMBER_ID, VIEWER
from lotwerk.sync.collections import READ_SCHEMAS

ScopeModel = type[Company] | type[Project]

SCOPE_ID = bindparam("scope_id", type_=Uuid())
CURSOR_POSITION = tuple_(
    bindparam("cursor_revision", type_=BigInteger()), bindparam("cursor_id", type_=Uuid())
)
ROW_LIMIT = bindparam("row_limit", type_=Integer())


def build_role_condition(model: type[Record]) -> ColumnElement[bool]:
    return ~IS_WORKER | model.build_worker_condition(MEMBER_ID)


def select_records(model: type[Record]) -> Select[*tuple[Any, ...]]:
    """Select each row as JSON, which lets a union combine rows of all tables.

    Access to the scope, such as project membership, is checked by `select_page`.
    """
    table = model.get_table()
    row_json = cast(func.row_to_json(table.table_valued()), Text)
    scope_column = model.project_id if issubclass(model, ProjectRecord) else model.company_id
    return (
        select(model.revision, model.id, literal_column(f"'{table.name}'", Text), row_json)
        .where(scope_column == SCOPE_ID, build_role_condition(model))
        .where(tuple_(model.revision, model.id) > CURSOR_POSITION)
        .order_by(model.revision, model.id)
        .limit(ROW_LIMIT)
    )


def select_deletions() -> Select[*tuple[Any, ...]]:
    row_json = cast(null(), Text).label("row_json")
    return (
        select(Tombstone.revision, Tombstone.record_id, Tombstone.table_name, row_json)
        .where(Tombstone.company_id == bindparam("company_id"), Tombstone.scope_id == SCOPE_ID)
        .where(
            ~IS_WORKER | Tombstone.worker_ids.is_(None) | (Tombstone.worker_ids.any_() == MEMBER_ID)
        )
        .where(tuple_(Tombstone.revision, Tombstone.record_id) > CURSOR_POSITION)
        .order_by(Tombstone.revision, Tombstone.record_id)
        .limit(ROW_LIMIT)
    )


def select_changes(scope_model: ScopeModel) -> Subquery:
    is_project_scope = scope_model is Project
    models = [
        model for model in READ_SCHEMAS if issubclass(model, ProjectRecord) == is_project_scope
    ]
    # The union takes its column names from the deletions.
    changes = union_all(select_deletions(), *(select_records(model) for model in models))
    return changes.order_by(text("revision, record_id")).limit(ROW_LIMIT).subquery("changes")


def select_page(scope_model: ScopeModel) -> Select[*tuple[Any, ...]]:
    """Each row has the viewer's columns and one change. Without changes, there is one null row."""
    is_visible_scope = (
        (scope_model.id == SCOPE_ID)
        & (scope_model.company_id == VIEWER.c.company_id)
        & build_role_condition(scope_model)
    )
    has_access = scope_model.id.is_not(None)
    changes = select_changes(scope_model)
    return (
        select(VIEWER.c.epoch, VIEWER.c.is_worker, VIEWER.c.latest_revision)
        .add_columns(has_access.label("has_access"), changes)
        .select_from(VIEWER)
        .outerjoin(scope_model, is_visible_scope)
        .outerjoin(changes, has_access)
        .order_by(changes.c.revision, changes.c.record_id)
    )


@cache
def build_feed_query(scope_model: ScopeModel) -> StatementLambdaElement:
    """A lambda has a short cache key. The plain statement's is hashed anew for each execution."""
    statement = select_page(scope_model)
    return lambda_stmt(lambda: statement, track_on=[scope_model])
