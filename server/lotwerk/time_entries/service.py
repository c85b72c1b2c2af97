from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, exists
from sqlalchemy.dialects.postgresql import insert

from lotwerk.errors import ConflictError, ErrorCode
from lotwerk.members.models import Member
from lotwerk.projects.models import ProjectStatus
from lotwerk.records.permissions import require_office
from lotwerk.records.queries import check_reference, get_writable_project, get_writable_record
from lotwerk.records.transactions import WriteTransaction
from lotwerk.records.writes import delete_record, stamp_record, update_record
from lotwerk.time_entries.models import TimeEntry, TimeEntrySource
from lotwerk.time_entries.overlaps import check_overlap
from lotwerk.time_entries.rules import calculate_break_minutes, validate_duration, validate_interval
from lotwerk.time_entries.schemas import TimeEntryCreate
from lotwerk.time_entries.timers import resolve_timer_conflicts, stop_previous_timer

RUNNING_TIMER = TimeEntry.__table__.alias("running_timer")
HAS_RUNNING_TIMER = exists().where(
    RUNNING_TIMER.c.member_id == bindparam("timer_member_id"), RUNNING_TIMER.c.end.is_(None)
)
# A conflict returns no row instead of aborting the transaction, so its cause can still be queried.
INSERT_ENTRY = (
    insert(TimeEntry.get_table())
    .on_conflict_do_nothing()
    .returning(HAS_RUNNING_TIMER.label("has_running_timer"))
)


async def resolve_member_id(transaction: WriteTransaction, member_id: UUID | None) -> UUID:
    if member_id is None or member_id == transaction.member.id:
        return transaction.member.id
    require_office(transaction.member)
    await check_reference(transaction, Member, member_id)
    return member_id


async def build_entry(transaction: WriteTransaction, payload: TimeEntryCreate) -> TimeEntry:
    default_source = TimeEntrySource.MANUAL if payload.end else TimeEntrySource.TIMER
    return TimeEntry(
        id=payload.id,
        company_id=transaction.company.id,
        project_id=payload.project_id,
        member_id=await resolve_member_id(transaction, payload.member_id),
        start=payload.start or transaction.now,
        end=payload.end,
        break_min=payload.break_min,
        source=payload.source or default_source,
        kind=payload.kind,
        note=payload.note,
        long_duration_confirmed=payload.long_duration_confirmed,
        is_end_automatic=False,
    )


async def insert_unless_overlapping(transaction: WriteTransaction, entry: TimeEntry) -> None:
    """Insert with one statement, and query for an overlap only when there can be one.

    The exclusion constraint finds overlaps with finished entries, but not with a running timer.
    """
    stamp_record(transaction, entry)
    values = {column.key: getattr(entry, column.key) for column in TimeEntry.__table__.columns}
    result = await transaction.session.execute(
        INSERT_ENTRY, values | {"timer_member_id": entry.member_id}
    )
    inserted_row = result.first()
    if entry.end is not None and (inserted_row is None or inserted_row.has_running_timer):
        await check_overlap(transaction, entry, start=entry.start, end=entry.end)
    if inserted_row is None:
        raise ConflictError(ErrorCode.DUPLICATE_ID, f"a time entry with id={entry.id} exists")


async def insert_time_entry(
    transaction: WriteTransaction, *, payload: TimeEntryCreate
) -> TimeEntry:
    project = await get_writable_project(transaction, payload.project_id)
    entry = await build_entry(transaction, payload)
    if payload.replaced_entry_id is not None:
        replaced = await get_writable_record(transaction, TimeEntry, payload.replaced_entry_id)
        await delete_record(transaction, replaced)

    start, end = entry.start, entry.end
    if end is None:
        if payload.previous_timer is not None:
            await stop_previous_timer(transaction, entry, previous=payload.previous_timer)
        await resolve_timer_conflicts(transaction, entry)
    else:
        validate_interval(start=start, end=end, break_min=entry.break_min)
        validate_duration(start=start, end=end, is_confirmed=entry.long_duration_confirmed)
    await insert_unless_overlapping(transaction, entry)

    if project.status in (ProjectStatus.DRAFT, ProjectStatus.PLANNED):
        await update_record(transaction, project, {"status": ProjectStatus.ACTIVE})
    return entry


async def apply_entry_changes(
    transaction: WriteTransaction, entry: TimeEntry, *, changes: dict[str, Any]
) -> None:
    start: datetime = changes.get("start", entry.start)
    end: datetime | None = changes.get("end", entry.end)
    if end is None:
        if "start" in changes:
            await check_overlap(transaction, entry, start=start, end=max(start, transaction.now))
    elif changes.keys() & {"start", "end", "break_min"}:
        break_min = (
            calculate_break_minutes(entry, until=end) if entry.break_started_at else entry.break_min
        )
        derived = {"break_min": break_min, "break_started_at": None, "is_end_automatic": False}
        changes = derived | changes
        is_confirmed = changes.get("long_duration_confirmed", entry.long_duration_confirmed)
        validate_interval(start=start, end=end, break_min=changes["break_min"])
        validate_duration(start=start, end=end, is_confirmed=is_confirmed)
        await check_overlap(transaction, entry, start=start, end=end)
    await update_record(transaction, entry, changes)
