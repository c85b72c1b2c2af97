"""Timers. A phone that was offline may report on a timer that the server has already stopped."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select

from lotwerk.records.queries import find_visible_records
from lotwerk.records.transactions import WriteTransaction
from lotwerk.records.writes import update_record
from lotwerk.time_entries.models import TimeEntry, TimeEntrySource
from lotwerk.time_entries.overlaps import (
    check_overlap,
    find_overlapping_entry,
    find_running_timer,
    reject_overlap,
)
from lotwerk.time_entries.rules import calculate_break_minutes, validate_interval
from lotwerk.time_entries.schemas import PreviousTimer


async def stop_timer(transaction: WriteTransaction, timer: TimeEntry, *, end: datetime) -> None:
    """Stop without the member's input, so never fail.

    The timer ends early where another entry starts. Above 14 hours it is saved unconfirmed, which
    the app shows as a request for confirmation.
    """
    end = max(end, timer.start)
    next_entry = await find_overlapping_entry(transaction, timer, start=timer.start, end=end)
    if next_entry is not None:
        end = max(next_entry.start, timer.start)
    changes = {
        "end": end,
        "break_min": calculate_break_minutes(timer, until=end),
        "break_started_at": None,
        "long_duration_confirmed": False,
        "is_end_automatic": True,
    }
    await update_record(transaction, timer, changes)


async def stop_project_timers(transaction: WriteTransaction, *, project_id: UUID) -> None:
    timers = await find_visible_records(
        transaction, TimeEntry, TimeEntry.project_id == project_id, TimeEntry.end.is_(None)
    )
    for timer in timers:
        await stop_timer(transaction, timer, end=transaction.now)


async def stop_previous_timer(
    transaction: WriteTransaction, new_timer: TimeEntry, *, previous: PreviousTimer
) -> None:
    """End the phone's previous timer at the switch, even if the server has stopped it meanwhile.

    This also applies in a closed project, because refusing it would refuse the new timer.
    """
    statement = select(TimeEntry).where(
        TimeEntry.company_id == transaction.company_id,
        TimeEntry.member_id == new_timer.member_id,
        TimeEntry.end.is_(None) | TimeEntry.is_end_automatic,
        TimeEntry.start == previous.start,
        TimeEntry.start < new_timer.start,
    )
    timer = await transaction.session.scalar(statement)
    if timer is None:
        return
    if not await find_overlapping_entry(transaction, timer, start=timer.start, end=new_timer.start):
        changes = {"break_min": previous.break_min, "break_started_at": None}
        await update_record(transaction, timer, changes)
        await stop_timer(transaction, timer, end=new_timer.start)


async def find_later_timer_start(
    transaction: WriteTransaction, timer: TimeEntry
) -> datetime | None:
    has_run = (TimeEntry.source == TimeEntrySource.TIMER) & (TimeEntry.start <= transaction.now)
    statement = select(func.min(TimeEntry.start)).where(
        TimeEntry.company_id == transaction.company_id,
        TimeEntry.member_id == timer.member_id,
        TimeEntry.start > timer.start,
        TimeEntry.end.is_(None) | has_run,
    )
    return await transaction.session.scalar(statement)


async def resolve_timer_conflicts(transaction: WriteTransaction, new_timer: TimeEntry) -> None:
    """Of two timers, end the earlier where the later starts, whichever of them arrived first."""
    start = new_timer.start
    running_timer = await find_running_timer(transaction, member_id=new_timer.member_id)
    if running_timer is not None and running_timer.start <= start:
        await stop_timer(transaction, running_timer, end=start)

    entry_at_start = await find_overlapping_entry(
        transaction, new_timer, start=start, end=start + datetime.resolution
    )
    if entry_at_start is not None and entry_at_start.is_end_automatic:
        await stop_timer(transaction, entry_at_start, end=start)
    else:
        await reject_overlap(transaction, entry_at_start)

    later_start = await find_later_timer_start(transaction, new_timer)
    if later_start is not None:
        await stop_timer(transaction, new_timer, end=later_start)


async def extend_stopped_timer(
    transaction: WriteTransaction, timer: TimeEntry, *, end: datetime, break_min: int
) -> None:
    """Keep the hours for which the timer ran on the phone after the server had stopped it."""
    validate_interval(start=timer.start, end=end, break_min=break_min)
    await check_overlap(transaction, timer, start=timer.start, end=end)
    await update_record(transaction, timer, {"end": end, "break_min": break_min})


async def start_break(
    transaction: WriteTransaction, timer: TimeEntry, *, paused_at: datetime
) -> None:
    if timer.end is None:
        break_started_at = timer.break_started_at or max(paused_at, timer.start)
        await update_record(transaction, timer, {"break_started_at": break_started_at})
    else:
        end = max(timer.end, paused_at)
        await extend_stopped_timer(transaction, timer, end=end, break_min=timer.break_min)


async def end_break(
    transaction: WriteTransaction, timer: TimeEntry, *, resumed_at: datetime, break_min: int
) -> None:
    if timer.end is None:
        await update_record(transaction, timer, {"break_started_at": None, "break_min": break_min})
    else:
        end = max(timer.end, resumed_at)
        await extend_stopped_timer(transaction, timer, end=end, break_min=break_min)
