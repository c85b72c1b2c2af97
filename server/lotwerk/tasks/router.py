from uuid import UUID

from fastapi import APIRouter, Response

from lotwerk.members.models import Member
from lotwerk.records.dependencies import (
    AccessClaims,
    MemberSnapshot,
    MemberTransaction,
)
from lotwerk.records.idempotency import IdempotentRoute
from lotwerk.records.pagination import PageQuery, load_page
from lotwerk.records.queries import (
    check_reference,
    get_visible_record,
    get_writable_project,
    get_writable_record,
)
from lotwerk.records.schemas import DeletedRecord, Page
from lotwerk.records.serialization import serialize_record
from lotwerk.records.writes import delete_record, insert_record, update_record
from lotwerk.resources import AppResources
from lotwerk.tasks.models import Task
from lotwerk.tasks.schemas import TaskCreate, TaskRead, TaskUpdate
from lotwerk.tasks.service import align_task_completion

router = APIRouter(prefix="/tasks", tags=["tasks"], route_class=IdempotentRoute)


@router.get("", response_model=Page[TaskRead])
async def list_tasks(query: PageQuery, resources: AppResources, claims: AccessClaims) -> Response:
    return await load_page(resources, claims, Task, TaskRead, query)


@router.get("/{task_id}")
async def get_task(task_id: UUID, transaction: MemberSnapshot) -> TaskRead:
    task = await get_visible_record(transaction, Task, task_id)
    return serialize_record(transaction, TaskRead, task)


@router.post("", status_code=201)
async def create_task(payload: TaskCreate, transaction: MemberTransaction) -> TaskRead:
    await get_writable_project(transaction, payload.project_id)
    await check_reference(transaction, Member, payload.assignee_id)
    task = Task(**payload.model_dump())
    align_task_completion(transaction, task)
    await insert_record(transaction, task)
    return serialize_record(transaction, TaskRead, task)


@router.patch("/{task_id}")
async def update_task(
    task_id: UUID, payload: TaskUpdate, transaction: MemberTransaction
) -> TaskRead:
    task = await get_writable_record(transaction, Task, task_id)
    await check_reference(transaction, Member, payload.assignee_id)
    await update_record(transaction, task, payload.get_changes())
    align_task_completion(transaction, task)
    return serialize_record(transaction, TaskRead, task)


@router.delete("/{task_id}")
async def delete_task(task_id: UUID, transaction: MemberTransaction) -> DeletedRecord:
    task = await get_writable_record(transaction, Task, task_id)
    return await delete_record(transaction, task)
