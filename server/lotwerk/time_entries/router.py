from uuid import UUID

from fastapi import APIRouter

from lotwerk.records.dependencies import MemberSnapshot
from lotwerk.records.idempotency import IdempotentRoute
from lotwerk.records.pagination import PageQuery, load_page
from lotwerk.records.queries import get_visible_record
from lotwerk.records.schemas import Page
from lotwerk.records.serialization import serialize_record
from lotwerk.time_entries.models import TimeEntry
from lotwerk.time_entries.schemas import TimeEntryRead

router = APIRouter(prefix="/time-entries", tags=["time-entries"], route_class=IdempotentRoute)


@router.get("")
async def list_time_entries(query: PageQuery, transaction: MemberSnapshot) -> Page[TimeEntryRead]:
    return await load_page(transaction, TimeEntry, TimeEntryRead, query)


@router.get("/{time_entry_id}")
async def get_time_entry(time_entry_id: UUID, transaction: MemberSnapshot) -> TimeEntryRead:
    time_entry = await get_visible_record(transaction, TimeEntry, time_entry_id)
    return serialize_record(transaction, TimeEntryRead, time_entry)
