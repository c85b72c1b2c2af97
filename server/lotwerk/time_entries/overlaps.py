"""Overlaps among one member's entries, including those in projects that the member has left."""

from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import func, select

from lotwerk.errors import ConflictError, ErrorCode
from lotwerk.projects.models import Project
from lotwerk.records.queries import find_visible_records
from lotwerk.records.transactions import Transaction
from lotwerk.time_entries.models import TimeEntry


async def find_running_timer(transaction: Transaction, *, member_id: UUID) -> TimeEntry | None:
    statement = select(TimeEntry).where(TimeEntry.member_id == member_id, TimeEntry.end.is_(None))
    return await transaction.session.scalar(statement)


async def find_overlapping_timer(
    transaction: Transaction, entry: TimeEntry, *, start: datetime, end: datetime
) -> TimeEntry | None:
    """A running timer occupies the time from its start until now."""
    timer = await find_running_timer(transaction, member_id=entry.member_id)
    if timer is None or timer.id == entry.id:
        return None
    return timer if max(start, timer.start) < min(end, transaction.now) else None


async def find_overlapping_entry(
    transaction: Transaction, entry: TimeEntry, *, start: datetime, end: datetime
) -> TimeEntry | None:
    """Return the first other entry that `entry` would overlap if it ran from `start` to `end`."""
    statement = (
        select(TimeEntry)
        .where(
            TimeEntry.member_id == entry.member_id,
            TimeEntry.id != entry.id,
            TimeEntry.end.is_not(None),
            func.tstzrange(TimeEntry.start, TimeEntry.end).bool_op("&&")(
                func.tstzrange(start, end)
            ),
        )
        .order_by(TimeEntry.start)
        .limit(1)
    )
    closed_entry = await transaction.session.scalar(statement)
    return closed_entry or await find_overlapping_timer(transaction, entry, start=start, end=end)


async def reject_overlap(transaction: Transaction, overlapped_entry: TimeEntry | None) -> None:
    """Raise an error that names `overlapped_entry`, if there is one."""
    if overlapped_entry is None:
        return
    time_zone = ZoneInfo(transaction.time_zone)
    visible_projects = await find_visible_records(
        transaction, Project, Project.id == overlapped_entry.project_id
    )
    # `context` selects the app's wording for a project whose name the member may not see.
    project_details = (
        {"projectName": visible_projects[0].name} if visible_projects else {"context": "hidden"}
    )
    raise ConflictError(
        ErrorCode.TIME_ENTRY_OVERLAP,
        f"entry overlaps time_entry_id={overlapped_entry.id}",
        details={
            **project_details,
            "startTime": f"{overlapped_entry.start.astimezone(time_zone):%H:%M}",
            "endTime": f"{(overlapped_entry.end or transaction.now).astimezone(time_zone):%H:%M}",
        },
    )


async def check_overlap(
    transaction: Transaction, entry: TimeEntry, *, start: datetime, end: datetime
) -> None:
    overlapped_entry = await find_overlapping_entry(transaction, entry, start=start, end=end)
    await reject_overlap(transaction, overlapped_entry)
