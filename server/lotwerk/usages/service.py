from decimal import Decimal
from typing import Any

from lotwerk.catalog_items.models import CatalogItem
from lotwerk.errors import ErrorCode, InvalidInputError
from lotwerk.fields import Unit
from lotwerk.money import round_quantity
from lotwerk.records.permissions import require_office
from lotwerk.records.queries import get_visible_record
from lotwerk.records.transactions import WriteTransaction
from lotwerk.records.writes import insert_record, update_record
from lotwerk.usages.models import Usage, UsageKind
from lotwerk.usages.schemas import UsageCreate


def align_name(usage: Usage) -> None:
    """Require exactly one source of the name. A catalogue item replaces the free name."""
    if usage.item_id is not None:
        usage.free_name = None
    elif usage.free_name is None:
        raise InvalidInputError(ErrorCode.VALIDATION_FAILED, "expected itemId or freeName")


def align_hours(usage: Usage, *, has_new_hours: bool) -> None:
    """Clear the hours of material, and keep `qty` and `hours` equal when the unit is hours."""
    if usage.kind is UsageKind.MATERIAL:
        usage.hours = None
    elif usage.unit is Unit.H:
        if has_new_hours:
            usage.qty = round_quantity(Decimal(str(usage.hours)))
        usage.hours = float(usage.qty)


async def get_catalog_price(transaction: WriteTransaction, usage: Usage) -> Decimal | None:
    """Return None for a free item, and for an item that is priced in another unit."""
    if usage.item_id is None:
        return None
    item = await get_visible_record(transaction, CatalogItem, usage.item_id)
    return item.unit_price if item.unit is usage.unit else None


async def insert_usage(transaction: WriteTransaction, *, payload: UsageCreate) -> Usage:
    usage = Usage(**payload.model_dump(), member_id=transaction.member.id)
    align_name(usage)
    align_hours(usage, has_new_hours=payload.hours is not None)
    catalog_price = await get_catalog_price(transaction, usage)
    if payload.unit_price is None:
        usage.unit_price = catalog_price
    else:
        require_office(transaction.member)
    return await insert_record(transaction, usage)


async def apply_usage_changes(
    transaction: WriteTransaction, usage: Usage, *, changes: dict[str, Any]
) -> None:
    if "unit_price" in changes:
        require_office(transaction.member)
    previous_price_basis = (usage.item_id, usage.unit)
    await update_record(transaction, usage, changes)
    align_name(usage)
    align_hours(usage, has_new_hours=changes.get("hours") is not None)
    if (usage.item_id, usage.unit) != previous_price_basis:
        catalog_price = await get_catalog_price(transaction, usage)
        usage.unit_price = changes.get("unit_price", catalog_price)
