from uuid import UUID

from fastapi import APIRouter, Response

from lotwerk.photos.models import Photo
from lotwerk.photos.schemas import PhotoCreate, PhotoRead, PhotoUpdate
from lotwerk.records.dependencies import (
    AccessClaims,
    MemberSnapshot,
    MemberTransaction,
)
from lotwerk.records.idempotency import IdempotentRoute
from lotwerk.records.pagination import PageQuery, load_page
from lotwerk.records.queries import (
    find_visible_records,
    get_visible_record,
    get_writable_project,
    get_writable_record,
)
from lotwerk.records.schemas import DeletedRecord, Page
from lotwerk.records.serialization import serialize_record
from lotwerk.records.writes import delete_record, insert_record, update_record
from lotwerk.resources import AppResources
from lotwerk.structure_nodes.tags import resolve_node_tag
from lotwerk.survey_entries.models import SurveyEntry

router = APIRouter(prefix="/photos", tags=["photos"], route_class=IdempotentRoute)


@router.get("", response_model=Page[PhotoRead])
async def list_photos(query: PageQuery, resources: AppResources, claims: AccessClaims) -> Response:
    return await load_page(resources, claims, Photo, PhotoRead, query)


@router.get("/{photo_id}")
async def get_photo(photo_id: UUID, transaction: MemberSnapshot) -> PhotoRead:
    photo = await get_visible_record(transaction, Photo, photo_id)
    return serialize_record(transaction, PhotoRead, photo)


@router.post("", status_code=201)
async def create_photo(payload: PhotoCreate, transaction: MemberTransaction) -> PhotoRead:
    project = await get_writable_project(transaction, payload.project_id)
    photo = Photo(**payload.model_dump(), created_by=transaction.member.id)
    photo.node_id = await resolve_node_tag(transaction, payload.node_id, project_id=project.id)
    await insert_record(transaction, photo)
    return serialize_record(transaction, PhotoRead, photo)


@router.patch("/{photo_id}")
async def update_photo(
    photo_id: UUID, payload: PhotoUpdate, transaction: MemberTransaction
) -> PhotoRead:
    photo = await get_writable_record(transaction, Photo, photo_id)
    changes = payload.get_changes()
    if "node_id" in changes:
        changes["node_id"] = await resolve_node_tag(
            transaction, payload.node_id, project_id=photo.project_id
        )
    await update_record(transaction, photo, changes)
    return serialize_record(transaction, PhotoRead, photo)


@router.delete("/{photo_id}")
async def delete_photo(photo_id: UUID, transaction: MemberTransaction) -> DeletedRecord:
    photo = await get_writable_record(transaction, Photo, photo_id)
    survey_entries = await find_visible_records(
        transaction,
        SurveyEntry,
        SurveyEntry.project_id == photo.project_id,
        SurveyEntry.photo_ids.contains([photo_id]),
    )
    for entry in survey_entries:
        photo_ids = [other_id for other_id in entry.photo_ids if other_id != photo_id]
        await update_record(transaction, entry, {"photo_ids": photo_ids})
    return await delete_record(transaction, photo)
