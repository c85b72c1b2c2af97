from uuid import UUID

from fastapi import APIRouter, Response

from lotwerk.assignments.models import Assignment
from lotwerk.assignments.schemas import (
    AssignmentBatch,
    AssignmentCreate,
    AssignmentRead,
    AssignmentUpdate,
)
from lotwerk.assignments.service import (
    apply_assignment_changes,
    delete_assignments,
    insert_assignments,
)
from lotwerk.records.dependencies import (
    AccessClaims,
    MemberSnapshot,
    OfficeTransaction,
)
from lotwerk.records.idempotency import IdempotentRoute
from lotwerk.records.pagination import PageQuery, load_page
from lotwerk.records.queries import get_visible_record, get_writable_record
from lotwerk.records.schemas import DeletedRecord, Page, WriteResult
from lotwerk.records.serialization import serialize_record
from lotwerk.records.writes import delete_record
from lotwerk.resources import AppResources

router = APIRouter(prefix="/assignments", tags=["assignments"], route_class=IdempotentRoute)


@router.get("", response_model=Page[AssignmentRead])
async def list_assignments(
    query: PageQuery, resources: AppResources, claims: AccessClaims
) -> Response:
    return await load_page(resources, claims, Assignment, AssignmentRead, query)


@router.get("/{assignment_id}")
async def get_assignment(assignment_id: UUID, transaction: MemberSnapshot) -> AssignmentRead:
    assignment = await get_visible_record(transaction, Assignment, assignment_id)
    return serialize_record(transaction, AssignmentRead, assignment)


@router.post("", status_code=201)
async def create_assignment(
    payload: AssignmentCreate, transaction: OfficeTransaction
) -> AssignmentRead:
    [assignment] = await insert_assignments(transaction, payloads=[payload])
    return serialize_record(transaction, AssignmentRead, assignment)


@router.post("/batch")
async def apply_assignment_batch(
    payload: AssignmentBatch, transaction: OfficeTransaction
) -> WriteResult[AssignmentRead]:
    """Delete and create assignments in one transaction, for example to copy a week."""
    await delete_assignments(transaction, assignment_ids=payload.deleted_ids)
    assignments = await insert_assignments(transaction, payloads=payload.created)
    return WriteResult(
        revision=transaction.revision,
        items=[serialize_record(transaction, AssignmentRead, item) for item in assignments],
    )


@router.patch("/{assignment_id}")
async def update_assignment(
    assignment_id: UUID, payload: AssignmentUpdate, transaction: OfficeTransaction
) -> AssignmentRead:
    assignment = await get_writable_record(transaction, Assignment, assignment_id)
    await apply_assignment_changes(transaction, assignment, changes=payload.get_changes())
    return serialize_record(transaction, AssignmentRead, assignment)


@router.delete("/{assignment_id}")
async def delete_assignment(assignment_id: UUID, transaction: OfficeTransaction) -> DeletedRecord:
    assignment = await get_writable_record(transaction, Assignment, assignment_id)
    return await delete_record(transaction, assignment)
