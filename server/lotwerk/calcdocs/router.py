from uuid import UUID

from fastapi import APIRouter

from lotwerk.calcdocs.models import CalcDoc
from lotwerk.calcdocs.schemas import CalcDocRead
from lotwerk.records.dependencies import MemberSnapshot
from lotwerk.records.idempotency import IdempotentRoute
from lotwerk.records.pagination import PageQuery, load_page
from lotwerk.records.queries import get_visible_record
from lotwerk.records.schemas import Page
from lotwerk.records.serialization import serialize_record

router = APIRouter(prefix="/calcdocs", tags=["calcdocs"], route_class=IdempotentRoute)


@router.get("")
async def list_calcdocs(query: PageQuery, transaction: MemberSnapshot) -> Page[CalcDocRead]:
    return await load_page(transaction, CalcDoc, CalcDocRead, query)


@router.get("/{calcdoc_id}")
async def get_calcdoc(calcdoc_id: UUID, transaction: MemberSnapshot) -> CalcDocRead:
    calcdoc = await get_visible_record(transaction, CalcDoc, calcdoc_id)
    return serialize_record(transaction, CalcDocRead, calcdoc)
