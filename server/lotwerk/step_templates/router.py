from uuid import UUID

from fastapi import APIRouter

from lotwerk.records.dependencies import MemberSnapshot
from lotwerk.records.idempotency import IdempotentRoute
from lotwerk.records.pagination import PageQuery, load_page
from lotwerk.records.queries import get_visible_record
from lotwerk.records.schemas import Page
from lotwerk.records.serialization import serialize_record
from lotwerk.step_templates.models import StepTemplate
from lotwerk.step_templates.schemas import StepTemplateRead

router = APIRouter(prefix="/step-templates", tags=["step-templates"], route_class=IdempotentRoute)


@router.get("")
async def list_step_templates(
    query: PageQuery, transaction: MemberSnapshot
) -> Page[StepTemplateRead]:
    return await load_page(transaction, StepTemplate, StepTemplateRead, query)


@router.get("/{step_template_id}")
async def get_step_template(
    step_template_id: UUID, transaction: MemberSnapshot
) -> StepTemplateRead:
    step_template = await get_visible_record(transaction, StepTemplate, step_template_id)
    return serialize_record(transaction, StepTemplateRead, step_template)
