from uuid import UUID

from fastapi import APIRouter

from lotwerk.assignments.models import Assignment
from lotwerk.assignments.schemas import AssignmentRead
from lotwerk.records.dependencies import MemberSnapshot
from lotwerk.records.idempotency import IdempotentRoute
from lotwerk.records.pagination import PageQuery, load_page
from lotwerk.records.queries import get_visible_record
from lotwerk.records.schemas import Page
from lotwerk.records.serialization import serialize_record

router = APIRouter(prefix="/assignments", tags=["assignments"], route_class=IdempotentRoute)


@router.get("")
async def list_assignments(query: PageQuery, transaction: MemberSnapshot) -> Page[AssignmentRead]:
    return await load_page(transaction, Assignment, AssignmentRead, query)


@router.get("/{assignment_id}")
async def get_assignment(assignment_id: UUID, transaction: MemberSnapshot) -> AssignmentRead:
    assignment = await get_visible_record(transaction, Assignment, assignment_id)
    return serialize_record(transaction, AssignmentRead, assignment)
