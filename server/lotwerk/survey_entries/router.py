from uuid import UUID

from fastapi import APIRouter, Response

from lotwerk.records.dependencies import (
    AccessClaims,
    MemberSnapshot,
    MemberTransaction,
)
from lotwerk.records.idempotency import IdempotentRoute
from lotwerk.records.pagination import PageQuery, load_page
from lotwerk.records.queries import (
    check_project_reference,
    get_visible_record,
    get_writable_project,
    get_writable_record,
)
from lotwerk.records.schemas import DeletedRecord, Page
from lotwerk.records.serialization import serialize_record
from lotwerk.records.writes import delete_record
from lotwerk.resources import AppResources
from lotwerk.structure_nodes.models import StructureNode
from lotwerk.survey_entries.models import SurveyEntry
from lotwerk.survey_entries.schemas import SurveyEntryCreate, SurveyEntryRead, SurveyEntryUpdate
from lotwerk.survey_entries.service import change_entry, record_assessment

router = APIRouter(prefix="/survey-entries", tags=["survey-entries"], route_class=IdempotentRoute)


@router.get("", response_model=Page[SurveyEntryRead])
async def list_survey_entries(
    query: PageQuery, resources: AppResources, claims: AccessClaims
) -> Response:
    return await load_page(resources, claims, SurveyEntry, SurveyEntryRead, query)


@router.get("/{survey_entry_id}")
async def get_survey_entry(survey_entry_id: UUID, transaction: MemberSnapshot) -> SurveyEntryRead:
    entry = await get_visible_record(transaction, SurveyEntry, survey_entry_id)
    return serialize_record(transaction, SurveyEntryRead, entry)


@router.post("", status_code=201)
async def create_survey_entry(
    payload: SurveyEntryCreate, transaction: MemberTransaction
) -> SurveyEntryRead:
    """A node has one entry. A second one is merged into it, and the worse condition applies."""
    await get_writable_project(transaction, payload.project_id)
    await check_project_reference(
        transaction, StructureNode, payload.node_id, project_id=payload.project_id
    )
    entry = await record_assessment(transaction, payload=payload)
    return serialize_record(transaction, SurveyEntryRead, entry)


@router.patch("/{survey_entry_id}")
async def update_survey_entry(
    survey_entry_id: UUID, payload: SurveyEntryUpdate, transaction: MemberTransaction
) -> SurveyEntryRead:
    entry = await get_writable_record(transaction, SurveyEntry, survey_entry_id)
    await change_entry(transaction, entry, changes=payload.get_changes(), base=payload.base)
    return serialize_record(transaction, SurveyEntryRead, entry)


@router.delete("/{survey_entry_id}")
async def delete_survey_entry(
    survey_entry_id: UUID, transaction: MemberTransaction
) -> DeletedRecord:
    entry = await get_writable_record(transaction, SurveyEntry, survey_entry_id)
    return await delete_record(transaction, entry)
