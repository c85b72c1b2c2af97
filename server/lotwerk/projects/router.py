from uuid import UUID

from fastapi import APIRouter, Response

from lotwerk.projects.models import Project
from lotwerk.projects.schemas import ProjectCreate, ProjectRead, ProjectUpdate
from lotwerk.projects.service import apply_project_changes, delete_project_tree, insert_project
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
from lotwerk.resources import AppResources

router = APIRouter(prefix="/projects", tags=["projects"], route_class=IdempotentRoute)


@router.get("", response_model=Page[ProjectRead])
async def list_projects(
    query: PageQuery, resources: AppResources, claims: AccessClaims
) -> Response:
    return await load_page(resources, claims, Project, ProjectRead, query)


@router.get("/{project_id}")
async def get_project(project_id: UUID, transaction: MemberSnapshot) -> ProjectRead:
    project = await get_visible_record(transaction, Project, project_id)
    return serialize_record(transaction, ProjectRead, project)


@router.post("", status_code=201)
async def create_project(payload: ProjectCreate, transaction: OfficeTransaction) -> ProjectRead:
    project = await insert_project(transaction, payload=payload)
    return serialize_record(transaction, ProjectRead, project)


@router.patch("/{project_id}")
async def update_project(
    project_id: UUID, payload: ProjectUpdate, transaction: OfficeTransaction
) -> ProjectRead:
    project = await get_visible_record(transaction, Project, project_id)
    await apply_project_changes(transaction, project, changes=payload.get_changes())
    return serialize_record(transaction, ProjectRead, project)


@router.delete("/{project_id}")
async def delete_project(project_id: UUID, transaction: OfficeTransaction) -> DeletedRecord:
    project = await get_visible_record(transaction, Project, project_id)
    return await delete_project_tree(transaction, project)
