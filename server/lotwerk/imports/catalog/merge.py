"""Creates imported catalogue items, or updates the existing items that they are."""

from lotwerk.catalog_items.schemas import CatalogItemCreate
from lotwerk.catalog_items.service import (
    build_item_fields,
    require_catalog_capacity,
    resolve_changed_formula,
)
from lotwerk.imports.problems import RowError, RowProblem
from lotwerk.imports.schemas import ImportReport
from lotwerk.imports.storage import Fields


def get_name_key(item: Fields) -> str:
    return f"{item['name'].casefold()}\n{item['unit']}\n{item['trade']}"


def merge_catalog_items(
    items: list[Fields], payloads: dict[int, CatalogItemCreate], report: ImportReport
) -> list[Fields]:
    """Return the items that `payloads` create or change.

    An item is identified by its code or, in a row without one, by its name, unit and trade.
    """
    # An item that one row identifies by its code cannot be another row's match by name.
    imported_codes = {payload.code for payload in payloads.values() if payload.code}
    name_candidates = [item for item in items if item["code"] not in imported_codes]
    # Items without a code come last, so that they win a name that a coded item has too.
    name_candidates.sort(key=lambda item: not item["code"])
    items_by_key = {get_name_key(item): item for item in name_candidates}
    items_by_key |= {item["code"]: item for item in items if item["code"]}
    changed_items: list[Fields] = []
    previous_keys: set[str] = set()

    for row_number, payload in payloads.items():
        key = payload.code or get_name_key(dict(payload))
        if key in previous_keys:
            report.add_skipped_row(
                row_number, RowError(RowProblem.DUPLICATE, value=payload.code or payload.name)
            )
        elif item := items_by_key.get(key):
            imported = payload.model_dump(exclude_unset=True)
            has_changes = any(value != item[name] for name, value in imported.items())
            report.count_match(has_changes=has_changes)
            if has_changes:
                formula = resolve_changed_formula(
                    imported, previous_formula=item["formula"], previous_unit=item["unit"]
                )
                item.update(imported, formula=formula)
                changed_items.append(item)
        else:
            changed_items.append(build_item_fields(payload))
            report.created_count += 1
        previous_keys.add(key)

    require_catalog_capacity(item_count=len(items) + report.created_count)
    return changed_items
