from typing import Any

from lotwerk.catalog_items.models import CatalogItem
from lotwerk.catalog_items.schemas import CatalogItemCreate
from lotwerk.errors import ConflictError, ErrorCode
from lotwerk.fields import Unit
from lotwerk.formulas import get_default_formula, resolve_formula
from lotwerk.input_limits import MAX_CATALOG_ITEMS
from lotwerk.measurements.models import Measurement
from lotwerk.records.queries import count_visible_records, find_visible_records
from lotwerk.records.schemas import DeletedRecord
from lotwerk.records.transactions import Transaction, WriteTransaction
from lotwerk.records.writes import delete_record, insert_record, update_record
from lotwerk.usages.models import Usage
from lotwerk.validation import require_count_within_limit


async def require_unused_code(transaction: Transaction, *, code: str) -> None:
    """An empty code identifies no item, so several items may have it."""
    if code and await count_visible_records(transaction, CatalogItem, CatalogItem.code == code):
        raise ConflictError(
            ErrorCode.CATALOG_CODE_TAKEN,
            f"code={code!r} belongs to another catalog item",
            details={"code": code},
        )


def require_catalog_capacity(*, item_count: int) -> None:
    require_count_within_limit("item_count", item_count, limit=MAX_CATALOG_ITEMS)


def build_item_fields(payload: CatalogItemCreate) -> dict[str, Any]:
    return payload.model_dump() | {"formula": resolve_formula(payload.formula, unit=payload.unit)}


def resolve_changed_formula(
    changes: dict[str, Any], *, previous_formula: str, previous_unit: Unit
) -> str:
    """A default formula follows a change of the unit; a custom formula stays."""
    is_default = previous_formula == get_default_formula(previous_unit)
    formula = changes.get("formula", "" if is_default else previous_formula)
    return resolve_formula(formula, unit=changes.get("unit", previous_unit))


async def insert_catalog_item(
    transaction: WriteTransaction, *, payload: CatalogItemCreate
) -> CatalogItem:
    item = CatalogItem(**build_item_fields(payload))
    require_catalog_capacity(item_count=await count_visible_records(transaction, CatalogItem) + 1)
    await require_unused_code(transaction, code=item.code)
    return await insert_record(transaction, item)


async def apply_item_changes(
    transaction: WriteTransaction, item: CatalogItem, *, changes: dict[str, Any]
) -> None:
    if changes.get("code", item.code) != item.code:
        await require_unused_code(transaction, code=changes["code"])
    formula = resolve_changed_formula(
        changes, previous_formula=item.formula, previous_unit=item.unit
    )
    await update_record(transaction, item, changes | {"formula": formula})


async def delete_and_unlink_item(transaction: WriteTransaction, item: CatalogItem) -> DeletedRecord:
    """Delete `item`. Its measurements and usages become free items that keep its name."""
    measurements = await find_visible_records(
        transaction, Measurement, Measurement.item_id == item.id
    )
    usages = await find_visible_records(transaction, Usage, Usage.item_id == item.id)
    for record in (*measurements, *usages):
        await update_record(transaction, record, {"item_id": None, "free_name": item.name})
    return await delete_record(transaction, item)
