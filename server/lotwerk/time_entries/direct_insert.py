"""Inserts a finished entry with one statement when nothing else has to be checked or changed.

Its conditions must imply every check of `insert_time_entry`, which handles all other cases.
"""

from functools import cache

from sqlalchemy import Executable, bindparam, exists, select
from sqlalchemy.dialects.postgresql import insert

from lotwerk.members.models import Member
from lotwerk.projects.models import Project, ProjectStatus
from lotwerk.records.permissions import build_role_visibility, build_viewer_parameters
from lotwerk.records.transactions import WriteTransaction, execute_plain_query
from lotwerk.records.writes import stamp_record
from lotwerk.time_entries.models import TimeEntry

ENTRIES = TimeEntry.get_table()
COLUMNS = [column for column in ENTRIES.columns if column.computed is None]


@cache
def build_direct_insert(*, is_worker: bool) -> Executable:
    values = {column.key: bindparam(column.key, type_=column.type) for column in COLUMNS}
    is_active_project = exists().where(
        build_role_visibility(Project, is_worker=is_worker),
        Project.id == values["project_id"],
        Project.status == ProjectStatus.ACTIVE,
    )
    is_company_member = exists().where(
        build_role_visibility(Member, is_worker=is_worker), Member.id == values["member_id"]
    )
    # The exclusion constraint finds an overlap with a finished entry, but not with a running timer.
    has_running_timer = exists().where(
        TimeEntry.member_id == values["member_id"], TimeEntry.end.is_(None)
    )
    row = select(*values.values()).where(is_active_project, is_company_member, ~has_running_timer)
    return insert(ENTRIES).from_select(list(values), row).on_conflict_do_nothing()


async def try_direct_insert(transaction: WriteTransaction, entry: TimeEntry) -> bool:
    """Return False if `entry` was not inserted. The caller's own checks then find the reason."""
    stamp_record(transaction, entry)
    values = {column.key: getattr(entry, column.key) for column in COLUMNS}
    statement = build_direct_insert(is_worker=transaction.member.is_worker)
    parameters = values | build_viewer_parameters(transaction.member)
    result = await execute_plain_query(transaction, statement, parameters)
    return result.rowcount == 1
