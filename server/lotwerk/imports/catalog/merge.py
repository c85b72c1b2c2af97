"""Creates imported catalogue items, or updates the existing items that they are."""

from lotwerk.catalog_items.models import CatalogItem
from lotwerk.catalog_items.schemas import CatalogItemCreate
from lotwerk.catalog_items.service import apply_item_changes, insert_catalog_items
from lotwerk.imports.problems import RowError, RowProblem
from lotwerk.imports.schemas import ImportReport
from lotwerk.records.queries import find_visible_records
from lotwerk.records.transactions import WriteTransaction


def get_name_key(item: CatalogItem | CatalogItemCreate) -> str:
    return f"{item.name.casefold()}\n{item.unit}\n{item.trade}"


async def merge_catalog_items(
    transaction: WriteTransaction, report: ImportReport, *, payloads: dict[int, CatalogItemCreate]
) -> None:
    """An item is identified by its code or, in a row without one, by its name, unit and trade."""
    items = await find_visible_records(transaction, CatalogItem)
    # Items without a code come last, so that they win a name that a coded item has too.
    items_by_key = {
        get_name_key(item): item for item in sorted(items, key=lambda item: not item.code)
    }
    items_by_key |= {item.code: item for item in items if item.code}
    new_payloads: list[CatalogItemCreate] = []
    previous_keys: set[str] = set()

    for row_number, payload in payloads.items():
        key = payload.code or get_name_key(payload)
        if key in previous_keys:
            report.add_skipped_row(
                row_number, RowError(RowProblem.DUPLICATE, value=payload.code or payload.name)
            )
        elif item := items_by_key.get(key):
            imported = payload.model_dump(exclude_unset=True)
            changes = {
                name: value for name, value in imported.items() if value != getattr(item, name)
            }
            report.count_match(has_changes=bool(changes))
            if changes:
                await apply_item_changes(transaction, item, changes=imported)
        else:
            new_payloads.append(payload)
        previous_keys.add(key)

    report.created_count = len(await insert_catalog_items(transaction, payloads=new_payloads))
