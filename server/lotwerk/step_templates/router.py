from uuid import UUID

from fastapi import APIRouter, Response

from lotwerk.records.dependencies import (
    AccessClaims,
    MemberSnapshot,
    OfficeTransaction,
)
from lotwerk.records.idempotency import IdempotentRoute
from lotwerk.records.pagination import PageQuery, load_page
from lotwerk.records.queries import get_visible_record
from lotwerk.records.schemas import DeletedRecord, Page
from lotwerk.records.serialization import serialize_record
from lotwerk.records.writes import delete_record, insert_record, update_record
from lotwerk.resources import AppResources
from lotwerk.step_templates.models import StepTemplate
from lotwerk.step_templates.schemas import StepTemplateCreate, StepTemplateRead, StepTemplateUpdate
from lotwerk.step_templates.service import require_trade_without_template

router = APIRouter(prefix="/step-templates", tags=["step-templates"], route_class=IdempotentRoute)


@router.get("", response_model=Page[StepTemplateRead])
async def list_step_templates(
    query: PageQuery, resources: AppResources, claims: AccessClaims
) -> Response:
    return await load_page(resources, claims, StepTemplate, StepTemplateRead, query)


@router.get("/{step_template_id}")
async def get_step_template(
    step_template_id: UUID, transaction: MemberSnapshot
) -> StepTemplateRead:
    step_template = await get_visible_record(transaction, StepTemplate, step_template_id)
    return serialize_record(transaction, StepTemplateRead, step_template)


@router.post("", status_code=201)
async def create_step_template(
    payload: StepTemplateCreate, transaction: OfficeTransaction
) -> StepTemplateRead:
    await require_trade_without_template(transaction, trade=payload.trade)
    step_template = await insert_record(transaction, StepTemplate(**payload.model_dump()))
    return serialize_record(transaction, StepTemplateRead, step_template)


@router.patch("/{step_template_id}")
async def update_step_template(
    step_template_id: UUID, payload: StepTemplateUpdate, transaction: OfficeTransaction
) -> StepTemplateRead:
    step_template = await get_visible_record(transaction, StepTemplate, step_template_id)
    await update_record(transaction, step_template, payload.get_changes())
    return serialize_record(transaction, StepTemplateRead, step_template)


@router.delete("/{step_template_id}")
async def delete_step_template(
    step_template_id: UUID, transaction: OfficeTransaction
) -> DeletedRecord:
    step_template = await get_visible_record(transaction, StepTemplate, step_template_id)
    return await delete_record(transaction, step_template)
