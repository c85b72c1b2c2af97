from uuid import UUID

from fastapi import APIRouter

from lotwerk.absences.models import Absence
from lotwerk.absences.schemas import AbsenceRead
from lotwerk.records.dependencies import MemberSnapshot
from lotwerk.records.idempotency import IdempotentRoute
from lotwerk.records.pagination import PageQuery, load_page
from lotwerk.records.queries import get_visible_record
from lotwerk.records.schemas import Page
from lotwerk.records.serialization import serialize_record

router = APIRouter(prefix="/absences", tags=["absences"], route_class=IdempotentRoute)


@router.get("")
async def list_absences(query: PageQuery, transaction: MemberSnapshot) -> Page[AbsenceRead]:
    return await load_page(transaction, Absence, AbsenceRead, query)


@router.get("/{absence_id}")
async def get_absence(absence_id: UUID, transaction: MemberSnapshot) -> AbsenceRead:
    absence = await get_visible_record(transaction, Absence, absence_id)
    return serialize_record(transaction, AbsenceRead, absence)
