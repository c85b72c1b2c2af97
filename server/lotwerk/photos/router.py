from uuid import UUID

from fastapi import APIRouter

from lotwerk.photos.models import Photo
from lotwerk.photos.schemas import PhotoRead
from lotwerk.records.dependencies import MemberSnapshot
from lotwerk.records.idempotency import IdempotentRoute
from lotwerk.records.pagination import PageQuery, load_page
from lotwerk.records.queries import get_visible_record
from lotwerk.records.schemas import Page
from lotwerk.records.serialization import serialize_record

router = APIRouter(prefix="/photos", tags=["photos"], route_class=IdempotentRoute)


@router.get("")
async def list_photos(query: PageQuery, transaction: MemberSnapshot) -> Page[PhotoRead]:
    return await load_page(transaction, Photo, PhotoRead, query)


@router.get("/{photo_id}")
async def get_photo(photo_id: UUID, transaction: MemberSnapshot) -> PhotoRead:
    photo = await get_visible_record(transaction, Photo, photo_id)
    return serialize_record(transaction, PhotoRead, photo)
