from uuid import UUID

from fastapi import APIRouter, Response

from lotwerk.catalog_items.models import CatalogItem
from lotwerk.catalog_items.schemas import CatalogItemCreate, CatalogItemRead, CatalogItemUpdate
from lotwerk.catalog_items.service import (
    apply_item_changes,
    delete_and_unlink_item,
    insert_catalog_item,
)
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

router = APIRouter(prefix="/catalog-items", tags=["catalog-items"], route_class=IdempotentRoute)


@router.get("", response_model=Page[CatalogItemRead])
async def list_catalog_items(
    query: PageQuery, resources: AppResources, claims: AccessClaims
) -> Response:
    return await load_page(resources, claims, CatalogItem, CatalogItemRead, query)


@router.get("/{catalog_item_id}")
async def get_catalog_item(catalog_item_id: UUID, transaction: MemberSnapshot) -> CatalogItemRead:
    catalog_item = await get_visible_record(transaction, CatalogItem, catalog_item_id)
    return serialize_record(transaction, CatalogItemRead, catalog_item)


@router.post("", status_code=201)
async def create_catalog_item(
    payload: CatalogItemCreate, transaction: OfficeTransaction
) -> CatalogItemRead:
    catalog_item = await insert_catalog_item(transaction, payload=payload)
    return serialize_record(transaction, CatalogItemRead, catalog_item)


@router.patch("/{catalog_item_id}")
async def update_catalog_item(
    catalog_item_id: UUID, payload: CatalogItemUpdate, transaction: OfficeTransaction
) -> CatalogItemRead:
    catalog_item = await get_visible_record(transaction, CatalogItem, catalog_item_id)
    await apply_item_changes(transaction, catalog_item, changes=payload.get_changes())
    return serialize_record(transaction, CatalogItemRead, catalog_item)


@router.delete("/{catalog_item_id}")
async def delete_catalog_item(
    catalog_item_id: UUID, transaction: OfficeTransaction
) -> DeletedRecord:
    catalog_item = await get_visible_record(transaction, CatalogItem, catalog_item_id)
    return await delete_and_unlink_item(transaction, catalog_item)
