from uuid import UUID

from fastapi import APIRouter

from lotwerk.records.dependencies import MemberSnapshot
from lotwerk.records.idempotency import IdempotentRoute
from lotwerk.records.pagination import PageQuery, load_page
from lotwerk.records.queries import get_visible_record
from lotwerk.records.schemas import Page
from lotwerk.records.serialization import serialize_record
from lotwerk.survey_entries.models import SurveyEntry
from lotwerk.survey_entries.schemas import SurveyEntryRead

router = APIRouter(prefix="/survey-entries", tags=["survey-entries"], route_class=IdempotentRoute)


@router.get("")
async def list_survey_entries(
    query: PageQuery, transaction: MemberSnapshot
) -> Page[SurveyEntryRead]:
    return await load_page(transaction, SurveyEntry, SurveyEntryRead, query)


@router.get("/{survey_entry_id}")
async def get_survey_entry(survey_entry_id: UUID, transaction: MemberSnapshot) -> SurveyEntryRead:
    survey_entry = await get_visible_record(transaction, SurveyEntry, survey_entry_id)
    return serialize_record(transaction, SurveyEntryRead, survey_entry)
