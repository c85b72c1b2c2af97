from uuid import UUID

from fastapi import APIRouter, Response

from lotwerk.records.dependencies import (
    AccessClaims,
    MemberSnapshot,
    MemberTransaction,
)
from lotwerk.records.idempotency import IdempotentRoute
from lotwerk.records.pagination import PageQuery, load_page
from lotwerk.records.queries import get_visible_record, get_writable_record
from lotwerk.records.schemas import DeletedRecord, Page
from lotwerk.records.serialization import serialize_record
from lotwerk.records.writes import delete_record
from lotwerk.resources import AppResources
from lotwerk.time_entries.models import TimeEntry
from lotwerk.time_entries.schemas import (
    TimeEntryCreate,
    TimeEntryRead,
    TimeEntryUpdate,
    TimerPause,
    TimerResumption,
)
from lotwerk.time_entries.service import apply_entry_changes, insert_time_entry
from lotwerk.time_entries.timers import end_break, start_break

router = APIRouter(prefix="/time-entries", tags=["time-entries"], route_class=IdempotentRoute)


@router.get("", response_model=Page[TimeEntryRead])
async def list_time_entries(
    query: PageQuery, resources: AppResources, claims: AccessClaims
) -> Response:
    return await load_page(resources, claims, TimeEntry, TimeEntryRead, query)


@router.get("/{time_entry_id}")
async def get_time_entry(time_entry_id: UUID, transaction: MemberSnapshot) -> TimeEntryRead:
    time_entry = await get_visible_record(transaction, TimeEntry, time_entry_id)
    return serialize_record(transaction, TimeEntryRead, time_entry)


@router.post("", status_code=201)
async def create_time_entry(
    payload: TimeEntryCreate, transaction: MemberTransaction
) -> TimeEntryRead:
    time_entry = await insert_time_entry(transaction, payload=payload)
    return serialize_record(transaction, TimeEntryRead, time_entry)


@router.patch("/{time_entry_id}")
async def update_time_entry(
    time_entry_id: UUID, payload: TimeEntryUpdate, transaction: MemberTransaction
) -> TimeEntryRead:
    time_entry = await get_writable_record(transaction, TimeEntry, time_entry_id)
    await apply_entry_changes(transaction, time_entry, changes=payload.get_changes())
    return serialize_record(transaction, TimeEntryRead, time_entry)


@router.post("/{time_entry_id}/pause")
async def pause_timer(
    time_entry_id: UUID, payload: TimerPause, transaction: MemberTransaction
) -> TimeEntryRead:
    timer = await get_writable_record(transaction, TimeEntry, time_entry_id)
    await start_break(transaction, timer, paused_at=payload.paused_at)
    return serialize_record(transaction, TimeEntryRead, timer)


@router.post("/{time_entry_id}/resume")
async def resume_timer(
    time_entry_id: UUID, payload: TimerResumption, transaction: MemberTransaction
) -> TimeEntryRead:
    timer = await get_writable_record(transaction, TimeEntry, time_entry_id)
    await end_break(transaction, timer, resumed_at=payload.resumed_at, break_min=payload.break_min)
    return serialize_record(transaction, TimeEntryRead, timer)


@router.delete("/{time_entry_id}")
async def delete_time_entry(time_entry_id: UUID, transaction: MemberTransaction) -> DeletedRecord:
    time_entry = await get_writable_record(transaction, TimeEntry, time_entry_id)
    return await delete_record(transaction, time_entry)
