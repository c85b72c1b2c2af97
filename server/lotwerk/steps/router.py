from uuid import UUID

from fastapi import APIRouter

from lotwerk.records.dependencies import MemberSnapshot
from lotwerk.records.idempotency import IdempotentRoute
from lotwerk.records.pagination import PageQuery, load_page
from lotwerk.records.queries import get_visible_record
from lotwerk.records.schemas import Page
from lotwerk.records.serialization import serialize_record
from lotwerk.steps.models import Step
from lotwerk.steps.schemas import StepRead

router = APIRouter(prefix="/steps", tags=["steps"], route_class=IdempotentRoute)


@router.get("")
async def list_steps(query: PageQuery, transaction: MemberSnapshot) -> Page[StepRead]:
    return await load_page(transaction, Step, StepRead, query)


@router.get("/{step_id}")
async def get_step(step_id: UUID, transaction: MemberSnapshot) -> StepRead:
    step = await get_visible_record(transaction, Step, step_id)
    return serialize_record(transaction, StepRead, step)
