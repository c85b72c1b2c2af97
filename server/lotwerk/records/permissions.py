"""Who may see which records, and which role an action needs."""

from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, Uuid, bindparam, select

from lotwerk.errors import ErrorCode, ForbiddenError
from lotwerk.members.models import Role
from lotwerk.projects.models import Project
from lotwerk.records.models import MemberId, ProjectRecord, Record
from lotwerk.records.viewer import Viewer

# Placeholders for the member on whose behalf a prebuilt statement runs.
VIEWER_ID = bindparam("viewer_id", type_=Uuid())
VIEWER_COMPANY_ID = bindparam("viewer_company_id", type_=Uuid())


def require_office(member: Viewer) -> None:
    if member.is_worker:
        raise ForbiddenError(ErrorCode.FORBIDDEN, f"role={member.role}, expected owner or office")


def require_owner(member: Viewer) -> None:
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


def build_role_visibility(
    model: type[Record],
    *,
    is_worker: bool,
    member_id: MemberId = VIEWER_ID,
    company_id: UUID | BindParameter[UUID] = VIEWER_COMPANY_ID,
) -> ColumnElement[bool]:
    """Without ids, the statement must be executed with `build_viewer_parameters`."""
    in_company = model.company_id == company_id
    return in_company & build_worker_visibility(model, member_id) if is_worker else in_company


def build_viewer_parameters(member: Viewer) -> dict[str, object]:
    return {VIEWER_ID.key: member.id, VIEWER_COMPANY_ID.key: member.company_id}


def build_visibility(model: type[Record], member: Viewer) -> ColumnElement[bool]:
    """Return the condition that every query for `model` on behalf of `member` must include."""
    return build_role_visibility(
        model, is_worker=member.is_worker, member_id=member.id, company_id=member.company_id
    )
