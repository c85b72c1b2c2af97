from collections import Counter
from collections.abc import Iterable, Sequence
from typing import Any

from sqlalchemy import Text, any_, literal
from sqlalchemy.dialects.postgresql import ARRAY

from lotwerk.catalog_items.models import CatalogItem
from lotwerk.catalog_items.schemas import CatalogItemCreate
from lotwerk.errors import ConflictError, ErrorCode
from lotwerk.formulas import get_default_formula, resolve_formula
from lotwerk.input_limits import MAX_CATALOG_ITEMS
from lotwerk.measurements.models import Measurement
from lotwerk.records.queries import count_visible_records, find_visible_records
from lotwerk.records.schemas import DeletedRecord
from lotwerk.records.transactions import Transaction, WriteTransaction
from lotwerk.records.writes import delete_record, insert_records, update_record
from lotwerk.usages.models import Usage
from lotwerk.validation import require_count_within_limit


async def find_items_by_code(
    transaction: Transaction, *, codes: Iterable[str]
) -> dict[str, CatalogItem]:
    """Return the company's items that have one of `codes`. An empty code identifies no item."""
    # One array parameter, because a statement takes at most 32,767 parameters.
    code_array = literal([code for code in codes if code], ARRAY(Text))
    items = await find_visible_records(
        transaction, CatalogItem, CatalogItem.code != "", CatalogItem.code == any_(code_array)
    )
    return {item.code: item for item in items}


async def require_unique_codes(transaction: Transaction, *, codes: Sequence[str]) -> None:
    existing_items = await find_items_by_code(transaction, codes=codes)
    for code, use_count in Counter([*codes, *existing_items]).items():
        if code and use_count > 1:
            raise ConflictError(
                ErrorCode.CATALOG_CODE_TAKEN,
                f"code={code!r} belongs to another catalog item",
                details={"code": code},
            )


async def require_catalog_capacity(transaction: Transaction, *, added_count: int) -> None:
    item_count = await count_visible_records(transaction, CatalogItem) + added_count
    require_count_within_limit("item_count", item_count, limit=MAX_CATALOG_ITEMS)


async def insert_catalog_items(
    transaction: WriteTransaction, *, payloads: Sequence[CatalogItemCreate]
) -> list[CatalogItem]:
    items = [
        CatalogItem(
            **payload.model_dump(exclude={"formula"}),
            formula=resolve_formula(payload.formula, unit=payload.unit),
        )
        for payload in payloads
    ]
    await require_catalog_capacity(transaction, added_count=len(items))
    await require_unique_codes(transaction, codes=[item.code for item in items])
    await insert_records(transaction, items)
    return items


async def apply_item_changes(
    transaction: WriteTransaction, item: CatalogItem, *, changes: dict[str, Any]
) -> None:
    if changes.get("code", item.code) != item.code:
        await require_unique_codes(transaction, codes=[changes["code"]])
    # A default formula follows a change of the unit; a custom formula stays.
    custom_formula = "" if item.formula == get_default_formula(item.unit) else item.formula
    formula = resolve_formula(
        changes.get("formula", custom_formula), unit=changes.get("unit", item.unit)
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
