from datetime import datetime
from functools import partial
from typing import Any

from lotwerk.members.models import Member
from lotwerk.projects.models import ProjectStatus
from lotwerk.records.permissions import require_office
from lotwerk.records.queries import check_reference, get_writable_project, get_writable_record
from lotwerk.records.transactions import WriteTransaction
from lotwerk.records.writes import DuplicateIdError, delete_record, insert_record, update_record
from lotwerk.time_entries.direct_insert import defer_direct_insert
from lotwerk.time_entries.models import TimeEntry, TimeEntrySource
from lotwerk.time_entries.overlaps import check_overlap
from lotwerk.time_entries.rules import calculate_break_minutes, validate_duration, validate_interval
from lotwerk.time_entries.schemas import TimeEntryCreate
from lotwerk.time_entries.timers import resolve_timer_conflicts, stop_previous_timer


def build_entry(transaction: WriteTransaction, payload: TimeEntryCreate) -> TimeEntry:
    default_source = TimeEntrySource.MANUAL if payload.end else TimeEntrySource.TIMER
    return TimeEntry(
        id=payload.id,
        company_id=transaction.company_id,
        project_id=payload.project_id,
        member_id=payload.member_id or transaction.member.id,
        start=payload.start or transaction.now,
        end=payload.end,
        break_min=payload.break_min,
        source=payload.source or default_source,
        kind=payload.kind,
        note=payload.note,
        long_duration_confirmed=payload.long_duration_confirmed,
        is_end_automatic=False,
    )


async def insert_checked_entry(
    transaction: WriteTransaction, entry: TimeEntry, *, payload: TimeEntryCreate
) -> None:
    """A check that is added here for finished entries needs a condition in `direct_insert.py`."""
    project = await get_writable_project(transaction, entry.project_id)
    if entry.member_id != transaction.member.id:
        await check_reference(transaction, Member, entry.member_id)
    if payload.replaced_entry_id is not None:
        replaced = await get_writable_record(transaction, TimeEntry, payload.replaced_entry_id)
        await delete_record(transaction, replaced)

    if entry.end is None:
        if payload.previous_timer is not None:
            await stop_previous_timer(transaction, entry, previous=payload.previous_timer)
        await resolve_timer_conflicts(transaction, entry)
    else:
        await check_overlap(transaction, entry, start=entry.start, end=entry.end)
    await insert_record(transaction, entry)

    if project.status in (ProjectStatus.DRAFT, ProjectStatus.PLANNED):
        await update_record(transaction, project, {"status": ProjectStatus.ACTIVE})


async def insert_time_entry(
    transaction: WriteTransaction, *, payload: TimeEntryCreate
) -> TimeEntry:
    """A finished entry is inserted, or refused, only by the write's last statement."""
    if payload.id == payload.replaced_entry_id:
        # A feed page could end between the tombstone and the row, which would share a position.
        raise DuplicateIdError
    entry = build_entry(transaction, payload)
    if entry.member_id != transaction.member.id:
        require_office(transaction.member)
    start, end = entry.start, entry.end
    if end is not None:
        validate_interval(start=start, end=end, break_min=entry.break_min)
        validate_duration(start=start, end=end, is_confirmed=entry.long_duration_confirmed)

    insert_with_checks = partial(insert_checked_entry, transaction, entry, payload=payload)
    if end is not None and payload.replaced_entry_id is None:
        defer_direct_insert(transaction, entry, run_fallback=insert_with_checks)
    else:
        await insert_with_checks()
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
