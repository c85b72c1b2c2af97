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
from lotwerk.records.schemas import DeletedRecord, Page
from lotwerk.records.serialization import serialize_record
from lotwerk.records.writes import delete_record, insert_record
from lotwerk.resources import AppResources
from lotwerk.sketches.models import Sketch
from lotwerk.sketches.schemas import SketchCreate, SketchRead, SketchUpdate
from lotwerk.sketches.service import apply_sketch_update, complete_fields

router = APIRouter(prefix="/sketches", tags=["sketches"], route_class=IdempotentRoute)


@router.get("", response_model=Page[SketchRead])
async def list_sketches(
    query: PageQuery, resources: AppResources, claims: AccessClaims
) -> Response:
    return await load_page(resources, claims, Sketch, SketchRead, query)


@router.get("/{sketch_id}")
async def get_sketch(sketch_id: UUID, transaction: MemberSnapshot) -> SketchRead:
    sketch = await get_visible_record(transaction, Sketch, sketch_id)
    return serialize_record(transaction, SketchRead, sketch)


@router.post("", status_code=201)
async def create_sketch(payload: SketchCreate, transaction: MemberTransaction) -> SketchRead:
    await get_writable_project(transaction, payload.project_id)
    fields = await complete_fields(transaction, payload.model_dump(), project_id=payload.project_id)
    sketch = await insert_record(transaction, Sketch(**fields))
    return serialize_record(transaction, SketchRead, sketch)


@router.patch("/{sketch_id}")
async def update_sketch(
    sketch_id: UUID, payload: SketchUpdate, transaction: MemberTransaction
) -> SketchRead:
    sketch = await get_writable_record(transaction, Sketch, sketch_id)
    await apply_sketch_update(transaction, sketch, payload=payload)
    return serialize_record(transaction, SketchRead, sketch)


@router.delete("/{sketch_id}")
async def delete_sketch(sketch_id: UUID, transaction: MemberTransaction) -> DeletedRecord:
    sketch = await get_writable_record(transaction, Sketch, sketch_id)
    return await delete_record(transaction, sketch)
