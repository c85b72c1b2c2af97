from uuid import UUID

from lotwerk.records.queries import find_visible_records
from lotwerk.records.transactions import WriteTransaction
from lotwerk.records.writes import update_record
from lotwerk.time_entries.models import TimeEntry


async def stop_project_timers(transaction: WriteTransaction, *, project_id: UUID) -> None:
    timers = await find_visible_records(
        transaction, TimeEntry, TimeEntry.project_id == project_id, TimeEntry.end.is_(None)
    )
    for timer in timers:
        await update_record(transaction, timer, {"end": max(timer.start, transaction.now)})
