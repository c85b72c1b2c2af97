from uuid import UUID

from fastapi import APIRouter, Response

from lotwerk.records.dependencies import (
    AccessClaims,
    MemberSnapshot,
    MemberTransaction,
)
from lotwerk.records.idempotency import IdempotentRoute
from lotwerk.records.pagination import PageQuery, load_page
from lotwerk.records.queries import get_visible_record, get_writable_project, get_writable_record
from lotwerk.records.schemas import DeletedRecord, Page, WriteResult
from lotwerk.records.serialization import serialize_record
from lotwerk.records.writes import delete_record, update_record
from lotwerk.resources import AppResources
from lotwerk.steps.models import Step
from lotwerk.steps.schemas import StepCreate, StepRead, StepReorder, StepUpdate
from lotwerk.steps.service import align_step_completion, apply_step_order, insert_step

router = APIRouter(prefix="/steps", tags=["steps"], route_class=IdempotentRoute)


@router.get("", response_model=Page[StepRead])
async def list_steps(query: PageQuery, resources: AppResources, claims: AccessClaims) -> Response:
    return await load_page(resources, claims, Step, StepRead, query)


@router.get("/{step_id}")
async def get_step(step_id: UUID, transaction: MemberSnapshot) -> StepRead:
    step = await get_visible_record(transaction, Step, step_id)
    return serialize_record(transaction, StepRead, step)


@router.post("", status_code=201)
async def create_step(payload: StepCreate, transaction: MemberTransaction) -> StepRead:
    await get_writable_project(transaction, payload.project_id)
    step = await insert_step(transaction, payload=payload)
    return serialize_record(transaction, StepRead, step)


@router.post("/reorder")
async def reorder_steps(
    payload: StepReorder, transaction: MemberTransaction
) -> WriteResult[StepRead]:
    project = await get_writable_project(transaction, payload.project_id)
    steps = await apply_step_order(transaction, project_id=project.id, step_ids=payload.step_ids)
    items = [serialize_record(transaction, StepRead, step) for step in steps]
    return WriteResult(revision=transaction.revision, items=items)


@router.patch("/{step_id}")
async def update_step(
    step_id: UUID, payload: StepUpdate, transaction: MemberTransaction
) -> StepRead:
    step = await get_writable_record(transaction, Step, step_id)
    await update_record(transaction, step, payload.get_changes())
    align_step_completion(transaction, step)
    return serialize_record(transaction, StepRead, step)


@router.delete("/{step_id}")
async def delete_step(step_id: UUID, transaction: MemberTransaction) -> DeletedRecord:
    step = await get_writable_record(transaction, Step, step_id)
    return await delete_record(transaction, step)
