from collections import defaultdict
from typing import Any
from uuid import UUID

from lotwerk.assignments.models import Assignment
from lotwerk.assignments.schemas import AssignmentCreate
from lotwerk.errors import ErrorCode, InvalidInputError
from lotwerk.members.models import Member
from lotwerk.projects.service import add_project_members
from lotwerk.records.queries import find_visible_records, get_visible_records, get_writable_project
from lotwerk.records.transactions import WriteTransaction
from lotwerk.records.writes import delete_records, insert_records, update_record


def validate_resource(assignment: Assignment) -> None:
    resources = [assignment.member_id, assignment.machine_name, assignment.material_name]
    resource_count = sum(resource is not None for resource in resources)
    if resource_count != 1:
        raise InvalidInputError(
            ErrorCode.VALIDATION_FAILED,
            f"expected one of memberId, machineName and materialName, got {resource_count}",
        )
    if assignment.qty is not None and not (assignment.material_name and assignment.unit):
        raise InvalidInputError(
            ErrorCode.VALIDATION_FAILED, f"qty={assignment.qty} requires materialName and unit"
        )


async def add_planned_members(
    transaction: WriteTransaction, *, project_id: UUID, member_ids: list[UUID]
) -> None:
    """Put the planned members on the project. Raise unless it is open and they are active."""
    project = await get_writable_project(transaction, project_id)
    await get_visible_records(transaction, Member, member_ids, Member.active.is_(True))
    await add_project_members(transaction, project, member_ids=member_ids)


async def insert_assignments(
    transaction: WriteTransaction, *, payloads: list[AssignmentCreate]
) -> list[Assignment]:
    assignments = [Assignment(**payload.model_dump()) for payload in payloads]
    assignments_by_project: dict[UUID, list[Assignment]] = defaultdict(list)
    for assignment in assignments:
        validate_resource(assignment)
        assignments_by_project[assignment.project_id].append(assignment)
    for project_id, project_assignments in assignments_by_project.items():
        member_ids = [item.member_id for item in project_assignments if item.member_id]
        await add_planned_members(transaction, project_id=project_id, member_ids=member_ids)
    await insert_records(transaction, assignments)
    return assignments


async def apply_assignment_changes(
    transaction: WriteTransaction, assignment: Assignment, *, changes: dict[str, Any]
) -> None:
    if member_id := changes.get("member_id"):
        await add_planned_members(
            transaction, project_id=assignment.project_id, member_ids=[member_id]
        )
    await update_record(transaction, assignment, changes)
    validate_resource(assignment)


async def delete_assignments(transaction: WriteTransaction, *, assignment_ids: list[UUID]) -> None:
    assignments = await find_visible_records(
        transaction, Assignment, Assignment.id.in_(assignment_ids)
    )
    for project_id in {assignment.project_id for assignment in assignments}:
        await get_writable_project(transaction, project_id)
    await delete_records(transaction, assignments)
