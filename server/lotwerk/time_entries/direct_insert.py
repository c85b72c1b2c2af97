"""Inserts a finished entry within the write's last statement, if nothing else has to change.

Its conditions must imply every check of `insert_checked_entry`, which handles all other cases.
"""

from collections.abc import Awaitable, Callable
from functools import cache

from sqlalchemy import CTE, bindparam, exists, select
from sqlalchemy.dialects.postgresql import insert

from lotwerk.members.models import Member
from lotwerk.projects.models import Project, ProjectStatus
from lotwerk.records.permissions import build_role_visibility, build_viewer_parameters
from lotwerk.records.transactions import DeferredInsert, WriteTransaction
from lotwerk.records.writes import stamp_record
from lotwerk.time_entries.models import TimeEntry

ENTRIES = TimeEntry.get_table()
ENTRY_PARAMETERS = {
    column.key: bindparam(f"entry_{column.key}", type_=column.type)
    for column in ENTRIES.columns
    if column.computed is None
}


@cache
def build_direct_insert(*, is_worker: bool) -> CTE:
    project_id, member_id = ENTRY_PARAMETERS["project_id"], ENTRY_PARAMETERS["member_id"]
    is_active_project = exists().where(
        build_role_visibility(Project, is_worker=is_worker),
        Project.id == project_id,
        Project.status == ProjectStatus.ACTIVE,
    )
    is_company_member = exists().where(
        build_role_visibility(Member, is_worker=is_worker), Member.id == member_id
    )
    # The exclusion constraint finds an overlap with a finished entry, but not with a running timer.
    has_running_timer = exists().where(TimeEntry.member_id == member_id, TimeEntry.end.is_(None))
    row = select(*ENTRY_PARAMETERS.values()).where(
        is_active_project, is_company_member, ~has_running_timer
    )
    statement = insert(ENTRIES).from_select(list(ENTRY_PARAMETERS), row).on_conflict_do_nothing()
    return statement.returning(ENTRIES.c.id).cte()


def defer_direct_insert(
    transaction: WriteTransaction, entry: TimeEntry, *, run_fallback: Callable[[], Awaitable[None]]
) -> None:
    if transaction.deferred_insert is not None:
        raise RuntimeError(f"time_entry_id={entry.id}: a write can defer only one insert")
    stamp_record(transaction, entry)
    values = {bound.key: getattr(entry, name) for name, bound in ENTRY_PARAMETERS.items()}
    transaction.deferred_insert = DeferredInsert(
        inserted_rows=build_direct_insert(is_worker=transaction.member.is_worker),
        parameters=values | build_viewer_parameters(transaction.member),
        run_fallback=run_fallback,
    )
