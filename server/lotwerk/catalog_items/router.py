from uuid import UUID

from fastapi import APIRouter

from lotwerk.catalog_items.models import CatalogItem
from lotwerk.catalog_items.schemas import CatalogItemRead
from lotwerk.records.dependencies import MemberSnapshot
from lotwerk.records.idempotency import IdempotentRoute
from lotwerk.records.pagination import PageQuery, load_page
from lotwerk.records.queries import get_visible_record
from lotwerk.records.schemas import Page
from lotwerk.records.serialization import serialize_record

router = APIRouter(prefix="/catalog-items", tags=["catalog-items"], route_class=IdempotentRoute)


@router.get("")
async def list_catalog_items(
    query: PageQuery, transaction: MemberSnapshot
) -> Page[CatalogItemRead]:
    return await load_page(transaction, CatalogItem, CatalogItemRead, query)


@router.get("/{catalog_item_id}")
async def get_catalog_item(catalog_item_id: UUID, transaction: MemberSnapshot) -> CatalogItemRead:
    catalog_item = await get_visible_record(transaction, CatalogItem, catalog_item_id)
    return serialize_record(transaction, CatalogItemRead, catalog_item)
