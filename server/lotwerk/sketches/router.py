from uuid import UUID

from fastapi import APIRouter

from lotwerk.records.dependencies import MemberSnapshot
from lotwerk.records.idempotency import IdempotentRoute
from lotwerk.records.pagination import PageQuery, load_page
from lotwerk.records.queries import get_visible_record
from lotwerk.records.schemas import Page
from lotwerk.records.serialization import serialize_record
from lotwerk.sketches.models import Sketch
from lotwerk.sketches.schemas import SketchRead

router = APIRouter(prefix="/sketches", tags=["sketches"], route_class=IdempotentRoute)


@router.get("")
async def list_sketches(query: PageQuery, transaction: MemberSnapshot) -> Page[SketchRead]:
    return await load_page(transaction, Sketch, SketchRead, query)


@router.get("/{sketch_id}")
async def get_sketch(sketch_id: UUID, transaction: MemberSnapshot) -> SketchRead:
    sketch = await get_visible_record(transaction, Sketch, sketch_id)
    return serialize_record(transaction, SketchRead, sketch)
