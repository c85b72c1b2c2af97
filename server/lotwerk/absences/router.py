from uuid import UUID

from fastapi import APIRouter, Response

from lotwerk.absences.models import Absence
from lotwerk.absences.schemas import AbsenceCreate, AbsenceRead, AbsenceUpdate
from lotwerk.members.models import Member
from lotwerk.records.dependencies import (
    AccessClaims,
    MemberSnapshot,
    OfficeTransaction,
)
from lotwerk.records.idempotency import IdempotentRoute
from lotwerk.records.pagination import PageQuery, load_page
from lotwerk.records.queries import check_reference, get_visible_record
from lotwerk.records.schemas import DeletedRecord, Page
from lotwerk.records.serialization import serialize_record
from lotwerk.records.writes import delete_record, insert_record, update_record
from lotwerk.resources import AppResources
from lotwerk.validation import require_ordered_dates

router = APIRouter(prefix="/absences", tags=["absences"], route_class=IdempotentRoute)


@router.get("", response_model=Page[AbsenceRead])
async def list_absences(
    query: PageQuery, resources: AppResources, claims: AccessClaims
) -> Response:
    return await load_page(resources, claims, Absence, AbsenceRead, query)


@router.get("/{absence_id}")
async def get_absence(absence_id: UUID, transaction: MemberSnapshot) -> AbsenceRead:
    absence = await get_visible_record(transaction, Absence, absence_id)
    return serialize_record(transaction, AbsenceRead, absence)


@router.post("", status_code=201)
async def create_absence(payload: AbsenceCreate, transaction: OfficeTransaction) -> AbsenceRead:
    await check_reference(transaction, Member, payload.member_id)
    absence = Absence(**payload.model_dump())
    require_ordered_dates(start=absence.start, end=absence.end)
    await insert_record(transaction, absence)
    return serialize_record(transaction, AbsenceRead, absence)


@router.patch("/{absence_id}")
async def update_absence(
    absence_id: UUID, payload: AbsenceUpdate, transaction: OfficeTransaction
) -> AbsenceRead:
    absence = await get_visible_record(transaction, Absence, absence_id)
    await update_record(transaction, absence, payload.get_changes())
    require_ordered_dates(start=absence.start, end=absence.end)
    return serialize_record(transaction, AbsenceRead, absence)


@router.delete("/{absence_id}")
async def delete_absence(absence_id: UUID, transaction: OfficeTransaction) -> DeletedRecord:
    absence = await get_visible_record(transaction, Absence, absence_id)
    return await delete_record(transaction, absence)
