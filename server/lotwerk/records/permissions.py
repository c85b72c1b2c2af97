"""Who may see which records, and which role an action needs."""

from sqlalchemy import ColumnElement, select

from lotwerk.errors import ErrorCode, ForbiddenError
from lotwerk.members.models import Member, Role
from lotwerk.projects.models import Project
from lotwerk.records.models import MemberId, ProjectRecord, Record


def require_office(member: Member) -> None:
    if member.is_worker:
        raise ForbiddenError(ErrorCode.FORBIDDEN, f"role={member.role}, expected owner or office")


def require_owner(member: Member) -> None:
    if member.role is not Role.OWNER:
        raise ForbiddenError(ErrorCode.FORBIDDEN, f"role={member.role}, expected owner")


def build_worker_visibility(model: type[Record], member_id: MemberId) -> ColumnElement[bool]:
    condition = model.build_worker_condition(member_id)
    if issubclass(model, ProjectRecord):
        assigned_project = select(Project.id).where(
            Project.id == model.project_id, Project.build_worker_condition(member_id)
        )
        return condition & assigned_project.correlate(model).exists()
    return condition


def build_visibility(model: type[Record], member: Member) -> ColumnElement[bool]:
    """Return the condition that every query for `model` on behalf of `member` must include."""
    in_company = model.company_id == member.company_id
    if member.is_worker:
        return in_company & build_worker_visibility(model, member.id)
    return in_company
